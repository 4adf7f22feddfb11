import type { Article } from '@/domain/articles';
import type { Reminder } from '@/domain/reminders';

/** Due on 16 October, with a push at 9 am in Melbourne. */
export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 'gutters',
    title: 'Clear the gutters',
    body: 'Dry leaves catch embers.',
    dueDate: '2025-10-16',
    region: 'VIC',
    pushAt: '2025-10-15T22:00:00Z',
    repeatsYearly: true,
    ...overrides,
  };
}

export function buildArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: 'kit',
    topic: 'Prepare',
    title: 'Pack an emergency kit',
    summary: 'What to keep by the door.',
    body: 'Pack water, a radio and spare batteries.',
    icon: 'briefcase',
    graphic: null,
    sources: [{ title: 'Example Fire Service', url: 'https://fire.example/kit' }],
    updatedAt: '2027-01-10T02:00:00Z',
    ...overrides,
  };
}
