import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { formatCount } from '@/shared/utils/text';

import { useGuestPlans } from '../hooks/useGuestPlans';

export function AccountDeleted(): ReactElement {
  const goBack = useGoBack();
  const planCount = useGuestPlans().length;
  return (
    <Screen>
      <EmptyState
        icon="check"
        title="Your account is deleted"
        message={
          planCount > 0
            ? `You still have ${formatCount(planCount, 'plan')} on this device. Saltbush works without an account.`
            : 'You can still use Saltbush without an account.'
        }
      >
        <Button label="Done" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
