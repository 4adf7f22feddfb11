import type { ReactElement } from 'react';

import { useSyncNow, useSyncStatus } from '@/services/sync';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';

import { getSyncSummary } from '../sync-summary';

export function SyncStatusRow(): ReactElement {
  const syncNow = useSyncNow();
  const summary = getSyncSummary(useSyncStatus());
  return (
    <ListRow
      {...summary}
      aria-label={`${summary.title}. ${summary.subtitle}. Sync now`}
      trailing={<Icon name="refresh-cw" size={18} color="textSecondary" />}
      onPress={() => void syncNow()}
    />
  );
}
