import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { OfficialSiteBanner } from '@/features/official-links';
import { useSession } from '@/services/session';
import { useUpdateSettings } from '@/services/settings';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { NOTICES } from '@/shared/generated/reference';

export function DisclaimerStage({ onBack }: { onBack: () => void }): ReactElement {
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const isFocused = useIsFocused();
  const isSignedIn = useSession().status === 'signedIn';
  // A link can open sign-in before onboarding, and that user has yet to read the disclaimer.
  const [wasSignedInOnMount] = useState(isSignedIn);
  const hasJustSignedIn = isFocused && isSignedIn && !wasSignedInOnMount;

  function completeOnboarding(): void {
    void updateSettings({ hasCompletedOnboarding: true });
  }

  const handleSignIn = useEffectEvent(completeOnboarding);
  useEffect(() => {
    if (hasJustSignedIn) handleSignIn();
  }, [hasJustSignedIn]);

  const footer = wasSignedInOnMount ? (
    <Button label="Continue" onPress={completeOnboarding} />
  ) : (
    <>
      <Button label="Continue as a guest" onPress={completeOnboarding} />
      <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
    </>
  );

  return (
    <Screen header={<ScreenHeader onBack={onBack} />} footer={footer}>
      <ScreenTitle title="A plan, not a warning" description={NOTICES.disclaimer} />
      <OfficialSiteBanner />
      <RowGroup>
        <ListRow
          icon="sunset"
          title="You decide when to go"
          subtitle="Check tomorrow’s fire danger rating every evening in fire season."
        />
        <ListRow icon="phone" title="In an emergency, call 000" subtitle="Texts can’t reach 000." />
        <ListRow
          icon="smartphone"
          title="You don’t need an account"
          subtitle="Sign in only to email your plan, or to open it on other devices."
        />
      </RowGroup>
    </Screen>
  );
}
