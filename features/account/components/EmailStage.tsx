import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { getEmailError, parseEmailInput } from '@/domain/email';
import { useSessionCommands } from '@/services/session';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';

import { describeError } from '../error-messages';
import { SignInStage } from './SignInStage';

interface EmailStageProps {
  initialEmail: string;
  /** Receives the normalised address, once a code has been sent or the user already has one. */
  onContinue: (email: string) => void;
}

export function EmailStage({ initialEmail, onContinue }: EmailStageProps): ReactElement {
  const navigation = useNavigation();
  const [text, setText] = useState(initialEmail);
  const [error, setError] = useState<string>();
  const codeRequest = useMutation({
    mutationFn: useSessionCommands().requestCode,
    onSuccess: (_result, email) => onContinue(email),
    onError: (requestError) => setError(describeError(requestError)),
  });

  function submitEmail(onValidEmail: (email: string) => void): void {
    const mailbox = parseEmailInput(text);
    setError(getEmailError(text));
    if (mailbox && !codeRequest.isPending) onValidEmail(mailbox.address);
  }

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  return (
    <SignInStage
      title="Sign in or sign up"
      description="We’ll email you a code, so there’s no password to remember."
      field={{
        label: 'Email address',
        icon: 'mail',
        value: text,
        error,
        onChangeText: handleChangeText,
        autoCapitalize: 'none',
        autoComplete: 'email',
        autoCorrect: false,
        enterKeyHint: 'send',
        inputMode: 'email',
      }}
      submitLabel="Email me a code"
      isBusy={codeRequest.isPending}
      onSubmit={() => submitEmail(codeRequest.mutate)}
    >
      <RowGroup>
        {/* The system may close the app while the user is away reading the email. */}
        <ListRow
          icon="hash"
          title="I already have a code"
          onPress={() => submitEmail(onContinue)}
        />
        <ListRow
          icon="lock"
          title="How we use your details"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </SignInStage>
  );
}
