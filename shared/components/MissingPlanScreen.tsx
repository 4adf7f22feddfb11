import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { LIMITS } from '../generated/reference';

/** Replaces a screen whose `planId` names no live plan of the current account. */
export function MissingPlanScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="file-text"
        title="This plan isn’t here"
        message={`It may have been deleted, or belong to another account. Deleted plans are kept for ${LIMITS.deletedPlanRetentionDays} days.`}
      >
        <Button
          label="Go to your plans"
          onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
        />
        <Button
          label="Recently deleted"
          variant="text"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </EmptyState>
    </Screen>
  );
}
