import { buildArticle } from '@/test/content-factories';

import { openApp } from '../support/app';
import { serveContent } from '../support/content';
import { test } from '../support/screens';

const EVERY_ELEMENT = `# A heading

> A key message, with [a number to call](tel:000).

A paragraph with **bold**, *emphasis* and a [link](https://fire.example).\\
A second line, with <b>markup</b> that stays text.

### A smaller heading

9. A step that is long enough to wrap onto a second line
10. A step with detail
    - One point
    - Another point

---

https://fire.example/a/very/long/address/that/has/no/spaces/anywhere/in/it`;

test('learn', async ({ page, captureScreen }) => {
  await openApp(page, { path: '/learn', api: 'inMemory' });
  await captureScreen('learn');
  await page.getByRole('radio', { name: 'After a fire' }).click();
  await captureScreen('learn-topic', { isFullHeight: true });
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('searchbox').fill('pets');
  await captureScreen('learn-search');
  await page.getByRole('searchbox').fill('wombat');
  await captureScreen('learn-no-results');
});

test('no articles', async ({ page, captureScreen }) => {
  await serveContent(page, { articles: [] });
  await openApp(page, { path: '/learn' });
  await page.getByText('No articles yet').waitFor();
  await captureScreen('learn-empty');
});

for (const articleId of ['fire-danger-ratings', 'warning-levels', 'caught-in-a-car', 'missing']) {
  test(`article ${articleId}`, async ({ page, captureScreen }) => {
    await openApp(page, { path: `/learn/${articleId}` });
    await captureScreen(`article-${articleId}`, { isFullHeight: true });
  });
}

test('article with every Markdown element', async ({ page, captureScreen }) => {
  const title = 'Understanding responsibilities for neighbourhood preparedness before next summer';
  await serveContent(page, { articles: [buildArticle({ title, body: EVERY_ELEMENT })] });
  await openApp(page, { path: '/learn/kit' });
  await page.getByText(title).waitFor();
  await captureScreen('article-every-element', { isFullHeight: true });
});
