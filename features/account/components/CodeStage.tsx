import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getSignInCodeError, parseSignInCode } from '@/domain/sign-in-code';
import { useSessionCommands } from '@/services/session';
import { useSettings } from '@/services/settings';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { LIMITS } from '@/shared/generated/reference';
import { useTextStyle } from '@/shared/hooks/useTextStyle';

import { describeError } from '../error-messages';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInStage } from './SignInStage';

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
    <SignInStage
      title="Check your email"
      description={`Enter the code we sent to ${email}.`}
      // No maxLength: it would cut a pasted code that has spaces.
      field={{
        label: `${LIMITS.length.signInCode}-digit code`,
        value: code,
        error,
        onChangeText: handleChangeText,
        autoComplete: 'one-time-code',
        inputMode: 'numeric',
        style: [styles.code, { fontFamily, fontSize }],
      }}
      submitLabel="Sign in"
      isBusy={verification.isPending}
      onSubmit={() => submitCode(code)}
      onBack={onChangeEmail}
    >
      <AppText variant="caption" color="textSecondary">
        The code lasts 10 minutes. If you can’t see it, check your junk mail.
      </AppText>
      <ResendCodeButton email={email} onSent={() => handleChangeText('')} />
      <Button label="Use a different email" variant="text" onPress={onChangeEmail} />
    </SignInStage>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4, textAlign: 'center' },
});
