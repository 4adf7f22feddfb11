export { useArticles, useContentUpdates, useReminders } from './useContent';
export { useDoneReminderIds, useSetReminderDone } from './useDoneReminders';
export { useRefreshContentOnFocus } from './useRefreshContentOnFocus';
