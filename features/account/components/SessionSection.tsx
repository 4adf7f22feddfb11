import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSession } from '@/services/session';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';

import { SignOutOthersRow } from './SignOutOthersRow';
import { SignOutRow } from './SignOutRow';

export function SessionSection(): ReactElement {
  const navigation = useNavigation();
  const { status } = useSession();
  return (
    <>
      <SectionHeader title="Your account" />
      <RowGroup>
        <SignOutRow />
        {status === 'signedIn' && <SignOutOthersRow />}
        <ListRow
          icon="trash-2"
          tone="danger"
          title="Delete account"
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
