import { useEffect, useEffectEvent } from 'react';

import type { Article } from '@/domain/articles';
import type { Reminder } from '@/domain/reminders';
import { useSettings } from '@/services/settings';
import { useLiveEvent } from '@/services/sync';
import { useIsOnline } from '@/services/useIsOnline';
import { useOnForeground } from '@/shared/hooks/useOnForeground';

import { ARTICLE_LIST, getReminderList } from './content-lists';
import { useContentList, useRefreshContentList } from './useContentList';

export function useArticles(): Article[] | undefined {
  return useContentList(ARTICLE_LIST);
}

/** The reminders of the user's region. */
export function useReminders(): Reminder[] | undefined {
  const { region } = useSettings();
  return useContentList(region && getReminderList(region));
}

export function useRefreshContent(): () => void {
  const { region } = useSettings();
  const refreshArticles = useRefreshContentList<Article>('articles');
  const refreshReminders = useRefreshContentList<Reminder>('reminders');

  return () => {
    if (region) refreshReminders(getReminderList(region));
    refreshArticles(ARTICLE_LIST);
  };
}

/** Call once. Refreshes on launch, foreground, socket event, and a change of region or network. */
export function useContentUpdates(): void {
  const { region } = useSettings();
  const isOnline = useIsOnline();
  const refreshContent = useRefreshContent();
  const handleChange = useEffectEvent(refreshContent);

  useEffect(() => handleChange(), [region, isOnline]);
  useOnForeground(refreshContent);
  useLiveEvent('content.changed', refreshContent);
}
