import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NotificationSetting } from '@/features/reminders';
import { useDeletedPlans } from '@/services/plans';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { LIMITS } from '@/shared/generated/reference';
import { formatCount } from '@/shared/utils/text';

import { AppearanceRow } from './AppearanceRow';
import { RegionRow } from './RegionRow';

export function SettingsSection(): ReactElement {
  const navigation = useNavigation();
  const deletedCount = useDeletedPlans().length;
  return (
    <>
      <SectionHeader title="Settings" />
      <RowGroup>
        <RegionRow />
        <AppearanceRow />
        <ListRow
          icon="rotate-ccw"
          title="Recently deleted"
          subtitle={
            deletedCount > 0
              ? `${formatCount(deletedCount, 'plan')} you can restore`
              : `Plans stay here for ${LIMITS.deletedPlanRetentionDays} days`
          }
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </RowGroup>
      <NotificationSetting />
    </>
  );
}
