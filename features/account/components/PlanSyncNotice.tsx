import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { StoredPlan } from '@/services/plans';
import { useSession } from '@/services/session';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { LIMITS } from '@/shared/generated/reference';

import { useConflict } from '../hooks/useConflict';
import { useSaveToAccount } from '../hooks/useGuestPlans';

function describeRefusal({ code, message }: NonNullable<StoredPlan['refusal']>): string {
  return code === 'plan_limit_reached'
    ? `Your account already has ${LIMITS.count.plans} plans. This one stays on this device only, and will sync when you delete another.`
    : `${message} The plan is still saved on this device.`;
}

/** What the user should know or do about one plan's sync. Usually it renders nothing. */
export function PlanSyncNotice({ storedPlan }: { storedPlan: StoredPlan }): ReactElement {
  const navigation = useNavigation();
  const { status } = useSession();
  const conflict = useConflict(storedPlan.id);
  const saveToAccount = useSaveToAccount();

  return (
    <>
      {conflict && (
        <Banner
          tone="caution"
          icon="copy"
          title="Changed on two devices"
          message="Both versions are saved. Compare them and choose."
          onPress={() => navigation.navigate('ConflictReview', { planId: conflict.copy.id })}
        />
      )}
      {storedPlan.refusal && (
        <Banner
          tone="caution"
          icon="cloud-off"
          title="Not saved to your account"
          message={describeRefusal(storedPlan.refusal)}
        />
      )}
      {storedPlan.ownerId === null && status === 'signedIn' && (
        <Button
          label="Save to my account"
          icon="upload-cloud"
          variant="tonal"
          onPress={() => saveToAccount([storedPlan])}
        />
      )}
    </>
  );
}
