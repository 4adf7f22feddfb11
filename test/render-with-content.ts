import type { Article } from '@/domain/articles';
import type { Reminder } from '@/domain/reminders';

import { createTestPhone, launchApp } from './render-app';

type PhoneOptions = NonNullable<Parameters<typeof createTestPhone>[0]>;

interface ContentOptions extends PhoneOptions {
  path?: string;
  articles?: Article[];
  reminders?: Reminder[];
  permission?: 'granted' | 'denied';
}

/** Midday UTC is Tuesday 12 October on a test machine in any zone from UTC-12 to UTC+11. */
const SPRING_TIME = '2027-10-12T12:00:00Z';

/** Starts the app against an API that publishes exactly `articles` and `reminders`. */
export async function renderWithContent({
  path,
  articles = [],
  reminders = [],
  permission,
  ...options
}: ContentOptions) {
  const phone = await createTestPhone({ time: SPRING_TIME, ...options });
  phone.api.publishContent({ articles, reminders });
  if (permission) phone.services.pushGateway.setPermission(permission);
  await launchApp(phone.services, path);
  return phone;
}
