import type { ReactElement } from 'react';

import { useSession, type User } from '@/services/session';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { formatCount } from '@/shared/utils/text';

import { NameRow } from './NameRow';
import { SyncStatusRow } from './SyncStatusRow';
import { useGuestPlans, useSaveToAccount } from '../hooks/useGuestPlans';

export function ProfileGroup({ user }: { user: User }): ReactElement {
  const isSignedIn = useSession().status === 'signedIn';
  const guestPlans = useGuestPlans();
  const saveToAccount = useSaveToAccount();

  return (
    <RowGroup>
      {isSignedIn ? (
        <NameRow user={user} />
      ) : (
        <ListRow icon="user" title={user.displayName ?? 'Your account'} subtitle={user.email} />
      )}
      {isSignedIn && <SyncStatusRow />}
      {isSignedIn && guestPlans.length > 0 && (
        <ListRow
          icon="upload-cloud"
          title="Save to my account"
          subtitle={`${formatCount(guestPlans.length, 'plan is', 'plans are')} on this phone only`}
          onPress={() => saveToAccount(guestPlans)}
        />
      )}
    </RowGroup>
  );
}
