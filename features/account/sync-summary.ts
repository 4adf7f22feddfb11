import type { SyncStatus } from '@/services/sync';
import type { IconName } from '@/shared/components/Icon';
import type { Tone } from '@/shared/constants/colors';
import { formatCount } from '@/shared/utils/text';

import { formatDayAndTime } from './format-day-and-time';

interface SyncSummary {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

export function getSyncSummary({ phase, pendingCount, lastSyncedAt }: SyncStatus): SyncSummary {
  const pendingText = pendingCount > 0 && `${formatCount(pendingCount, 'plan')} waiting to sync`;
  const lastSyncText = lastSyncedAt && `Last synced ${formatDayAndTime(lastSyncedAt)}`;
  const subtitle = pendingText || lastSyncText || 'Your plans are saved on this device';

  if (phase === 'unreachable') {
    return { title: 'Offline. We’ll sync later', subtitle, icon: 'cloud-off', tone: 'neutral' };
  }
  if (phase === 'failed') {
    return {
      title: 'Couldn’t sync. We’ll try again',
      subtitle,
      icon: 'cloud-off',
      tone: 'caution',
    };
  }
  if (phase === 'syncing' || lastSyncedAt === null) {
    return { title: 'Syncing…', subtitle, icon: 'cloud', tone: 'accent' };
  }
  if (pendingText)
    return { title: 'Not all synced', subtitle, icon: 'upload-cloud', tone: 'caution' };
  return { title: 'All plans synced', subtitle, icon: 'cloud', tone: 'accent' };
}
