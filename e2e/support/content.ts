import type { Page } from '@playwright/test';

import type { Article } from '@/domain/articles';
import type { Reminder } from '@/domain/reminders';

import { API_URL, PREVIEW_URL } from './environment';

/** Answers the content routes for this page only, so that other tests keep the starter content. */
export async function serveContent(
  page: Page,
  content: { articles?: Article[]; reminders?: Reminder[] },
): Promise<void> {
  for (const [resource, items] of Object.entries(content)) {
    const body = JSON.stringify({ [resource]: items });
    const etag = `"${body.length}"`;
    const headers = {
      etag,
      'access-control-allow-origin': PREVIEW_URL,
      'access-control-expose-headers': 'etag',
    };
    await page.route(`${API_URL}/${resource}*`, (route) =>
      route.request().headers()['if-none-match'] === etag
        ? route.fulfill({ status: 304, headers })
        : route.fulfill({ body, contentType: 'application/json', headers }),
    );
  }
}
