import type { ReactElement } from 'react';

import type { StoredPlan } from '@/services/plans';
import { useSession } from '@/services/session';
import { useIsOnline } from '@/services/useIsOnline';
import { Banner } from '@/shared/components/Banner';
import { NOTICES } from '@/shared/generated/reference';

/** Says what stands between this plan and an email, most pressing first. */
export function SendNotice({ storedPlan }: { storedPlan: StoredPlan }): ReactElement | null {
  const isOnline = useIsOnline();
  const session = useSession();
  const { ownerId, plan, refusal } = storedPlan;

  if (!isOnline) {
    return (
      <Banner
        role="alert"
        icon="wifi-off"
        title="Connect to send by email"
        message="You can still share the PDF."
      />
    );
  }
  if (session.status !== 'signedIn') {
    return (
      <Banner
        icon="user"
        title="Sign in to send by email"
        message="You’ll come straight back here. Sharing the PDF needs no account."
      />
    );
  }
  if (refusal) {
    return (
      <Banner
        role="alert"
        tone="caution"
        icon="cloud-off"
        title="This plan can’t be emailed until it syncs"
        message={refusal.message}
      />
    );
  }
  return (
    <>
      {ownerId === null && (
        <Banner icon="upload-cloud" message="Sending also saves this plan to your account." />
      )}
      {plan.status !== 'Ready' && (
        <Banner
          tone="caution"
          icon="edit-3"
          message={`${NOTICES.unconfirmedPlan[plan.status]} The email will say so.`}
        />
      )}
    </>
  );
}
