import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useGoBack } from '@/shared/hooks/useGoBack';

export function AccountDeleted({ hasLocalCopies }: { hasLocalCopies: boolean }): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState
        icon="check"
        title="Your account is deleted"
        message={
          hasLocalCopies
            ? 'Your plans are still on this device, and work without an account.'
            : 'You can still use Saltbush without an account.'
        }
      />
    </Screen>
  );
}
