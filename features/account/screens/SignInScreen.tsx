import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useSession } from '@/services/session';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { CodeStage } from '../components/CodeStage';
import { EmailStage } from '../components/EmailStage';

/** Closes itself once the session is signed in, which returns the user to what they were doing. */
export function SignInScreen(): ReactElement {
  const { status, user } = useSession();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const closeScreen = useEffectEvent(goBack);
  const [email, setEmail] = useState(user?.email ?? '');
  const [stage, setStage] = useState<'email' | 'code'>('email');

  // Going back closes the top screen, which an earlier sign-in screen on the stack must not do.
  useEffect(() => {
    if (isFocused && status === 'signedIn') closeScreen();
  }, [isFocused, status]);

  useAndroidBack(() => {
    setStage('email');
    return stage === 'code';
  });

  function showCodeStage(nextEmail: string): void {
    setEmail(nextEmail);
    setStage('code');
  }

  return stage === 'email' ? (
    <EmailStage initialEmail={email} onContinue={showCodeStage} />
  ) : (
    <CodeStage email={email} onChangeEmail={() => setStage('email')} />
  );
}
