import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useDeletedPlans } from '@/services/plans';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen, screenStyles } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { LIMITS } from '@/shared/generated/reference';
import type { RootScreenProps } from '@/shared/types/navigation';

import { DeletedPlanCard } from '../components/DeletedPlanCard';

export function RecentlyDeletedScreen({
  navigation,
}: RootScreenProps<'RecentlyDeleted'>): ReactElement {
  const deletedPlans = useDeletedPlans();
  return (
    <Screen header={<ScreenHeader />} isScrollable={false}>
      <FlatList
        data={deletedPlans}
        renderItem={({ item }) => <DeletedPlanCard storedPlan={item} />}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={
          <ScreenTitle
            title="Recently deleted"
            description={`You can restore a plan for ${LIMITS.deletedPlanRetentionDays} days. After that it’s gone for good.`}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="trash-2"
            title="No deleted plans"
            message="Plans you delete will show here."
          >
            <Button
              label="Go to your plans"
              variant="tonal"
              onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
