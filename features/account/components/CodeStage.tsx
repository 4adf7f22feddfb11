import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getSignInCodeError, parseSignInCode } from '@/domain/sign-in-code';
import { useSessionCommands } from '@/services/session';
import { useSettings } from '@/services/settings';
import { AppText } from '@/shared/components/AppText';
import { Mark } from '@/shared/components/artwork/Mark';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { TextField } from '@/shared/components/TextField';
import { LIMITS } from '@/shared/generated/reference';
import { useTextStyle } from '@/shared/hooks/useTextStyle';

import { describeError } from '../error-messages';
import { OfflineBanner } from './OfflineBanner';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStageProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStage({ email, onChangeEmail }: CodeStageProps): ReactElement {
  const { region } = useSettings();
  const { fontFamily, fontSize } = useTextStyle('title', 'semibold');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const verification = useMutation({
    mutationFn: useSessionCommands().verifyCode,
    onError: (verificationError) => setError(describeError(verificationError)),
  });

  function submitCode(submittedCode: string): void {
    const codeError = getSignInCodeError(submittedCode);
    setError(codeError);
    if (codeError || verification.isPending) return;
    verification.mutate({ email, code: submittedCode, region });
  }

  function handleChangeText(text: string): void {
    const nextCode = parseSignInCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length >= LIMITS.length.signInCode) submitCode(nextCode);
  }

  return (
    <Screen
      header={<ScreenHeader onBack={onChangeEmail} trailing={<Mark />} />}
      footer={
        <Button label="Sign in" isBusy={verification.isPending} onPress={() => submitCode(code)} />
      }
    >
      <ScreenTitle title="Check your email" description={`Enter the code we sent to ${email}.`} />
      <OfflineBanner message="Connect to finish signing in." />
      {/* No maxLength: it would cut a pasted code that has spaces. */}
      <TextField
        label={`${LIMITS.length.signInCode}-digit code`}
        value={code}
        error={error}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitCode(code)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[styles.code, { fontFamily, fontSize }]}
      />
      <AppText variant="caption" color="textSecondary">
        The code lasts 10 minutes. If you can’t see it, check your junk mail.
      </AppText>
      <ResendCodeButton email={email} onSent={() => handleChangeText('')} />
      <Button label="Use a different email" variant="text" onPress={onChangeEmail} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4, textAlign: 'center' },
});
