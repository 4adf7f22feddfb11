import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useSession } from '@/services/session';
import { Mark } from '@/shared/components/artwork/Mark';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { SwitchRow } from '@/shared/components/SelectionRows';

import { AccountDeleted } from '../components/AccountDeleted';
import { DeletionSummary } from '../components/DeletionSummary';
import { OfflineBanner } from '../components/OfflineBanner';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

/** Also the web account's public deletion page, so it must make sense to a signed-out visitor. */
export function DeleteAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const { status, user } = useSession();
  const deletion = useDeleteAccount();
  const [keepLocalCopies, setKeepLocalCopies] = useState(true);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSignedIn = status === 'signedIn';

  function deleteAccount(): void {
    deletion.mutate({ keepLocalCopies }, { onSettled: () => setIsSheetOpen(false) });
  }

  if (deletion.isSuccess) return <AccountDeleted />;
  return (
    <Screen
      header={<ScreenHeader trailing={<Mark />} />}
      footer={
        isSignedIn ? (
          <Button label="Delete account" variant="danger" onPress={() => setIsSheetOpen(true)} />
        ) : (
          <Button label="Sign in to continue" onPress={() => navigation.navigate('SignIn')} />
        )
      }
    >
      <ScreenTitle
        title="Delete your account"
        description={
          isSignedIn
            ? `This deletes the Saltbush account for ${user.email}.`
            : 'To delete your Saltbush account, first sign in with its email address so we know it’s yours.'
        }
      />
      <OfflineBanner message="Connect to delete your account." />
      {isSignedIn && (
        <RowGroup>
          <SwitchRow
            icon="smartphone"
            title="Keep local copies"
            subtitle="Your plans stay on this device"
            isChecked={keepLocalCopies}
            onPress={() => setKeepLocalCopies(!keepLocalCopies)}
          />
        </RowGroup>
      )}
      <DeletionSummary />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Delete for good?"
        message={`This can’t be undone. Your plans will ${keepLocalCopies ? 'stay on' : 'also be removed from'} this device.`}
        confirmLabel="Delete my account"
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={deleteAccount}
      />
    </Screen>
  );
}
