import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoredPlan, SyncState } from '@/services/plans';
import { useSession } from '@/services/session';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import type { ColorName } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';

const APPEARANCES = {
  Local: { text: 'On this phone only', icon: 'smartphone', color: 'textSecondary' },
  Synced: { text: 'Synced', icon: 'cloud', color: 'textSecondary' },
  Pending: { text: 'Sync pending', icon: 'upload-cloud', color: 'textSecondary' },
  Conflict: { text: 'Two versions to compare', icon: 'copy', color: 'caution' },
  Refused: { text: 'Couldn’t sync', icon: 'cloud-off', color: 'caution' },
} satisfies Record<SyncState | 'Refused', { text: string; icon: IconName; color: ColorName }>;

/** A plan's sync state. A guest sees none for a local plan, because all of theirs are local. */
export function PlanSyncLabel({ storedPlan }: { storedPlan: StoredPlan }): ReactElement | null {
  const { syncState, refusal } = storedPlan;
  const { status } = useSession();
  if (status === 'guest' && syncState === 'Local') return null;
  const { text, icon, color } = APPEARANCES[refusal ? 'Refused' : syncState];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
