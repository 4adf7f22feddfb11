import type { Article } from '@/domain/articles';
import type { Region } from '@/domain/regions';
import type { Reminder } from '@/domain/reminders';
import type { ContentRequest } from '@/services/api/content-api';
// Metro inlines the require of a named import, but evaluates a default import at start-up.
import { articles as articleSnapshot } from '@/shared/generated/articles.json';
import { reminders as reminderSnapshot } from '@/shared/generated/reminders.json';

export interface ContentList<Item> {
  key: string;
  request: ContentRequest;
  /** The bundled starter content. A function, so that inline requires load it on first use. */
  getSnapshot(): Item[];
}

export const ARTICLE_LIST: ContentList<Article> = {
  key: 'articles',
  request: { resource: 'articles' },
  getSnapshot: () => articleSnapshot as Article[],
};

export function getReminderList(region: Region): ContentList<Reminder> {
  return {
    key: `reminders.${region}`,
    request: { resource: 'reminders', params: { region } },
    getSnapshot: () =>
      (reminderSnapshot as Reminder[]).filter((reminder) => reminder.region === region),
  };
}
