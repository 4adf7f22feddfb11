import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useSessionCommands } from '@/services/session';
import { Button } from '@/shared/components/Button';
import { showMessage } from '@/shared/utils/messages';

import { showError } from '../error-messages';
import { useCountdown } from '../hooks/useCountdown';

/** A new code cancels one that is still on its way, and an address gets only five an hour. */
const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const codeRequest = useMutation({
    mutationFn: useSessionCommands().requestCode,
    onSuccess() {
      restart();
      onSent();
      showMessage('New code sent. Only the latest one works.');
    },
    onError: showError,
  });

  return (
    <Button
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      variant="secondary"
      isDisabled={remainingSeconds > 0}
      isBusy={codeRequest.isPending}
      onPress={() => codeRequest.mutate(email)}
    />
  );
}
