import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { StoredPlan } from '@/services/plans';
import { useSession, useSessionCommands } from '@/services/session';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { formatCount } from '@/shared/utils/text';

import { showError } from '../error-messages';
import { PlanNameList } from './PlanNameList';

/** Asks what to do with a deleted account's plans. Dismissing it keeps them, which loses nothing. */
export function KeepCopiesSheet({ copies }: { copies: StoredPlan[] }): ReactElement {
  const { status } = useSession();
  const { keepLocalCopies, discardLocalCopies } = useSessionCommands();
  const keep = useMutation({ mutationFn: keepLocalCopies, onError: showError });
  const discard = useMutation({ mutationFn: discardLocalCopies, onError: showError });
  const hasCopies = copies.length > 0;

  return (
    <Sheet
      isOpen
      onClose={keep.mutate}
      title={
        status === 'accountDeleted' ? 'Your account was deleted' : 'Plans from your old account'
      }
      message={
        hasCopies
          ? `This device still has ${formatCount(copies.length, 'plan')} from that account. If you remove a plan here, you can’t get it back.`
          : 'You can keep using Saltbush without an account.'
      }
    >
      {hasCopies && <PlanNameList storedPlans={copies} />}
      <Button label={hasCopies ? 'Keep on this device' : 'Continue'} onPress={keep.mutate} />
      {hasCopies && (
        <Button label="Remove from this device" variant="danger" onPress={discard.mutate} />
      )}
    </Sheet>
  );
}
