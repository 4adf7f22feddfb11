import type { ReactElement, ReactNode } from 'react';

import { useLinks } from '@/features/official-links';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { NOTICES } from '@/shared/generated/reference';

interface ErrorScreenProps {
  title: string;
  message: string;
  /** The buttons that lead on. */
  children: ReactNode;
}

/** A failure may come on the worst day, so this screen can always call for help. */
export function ErrorScreen({ title, message, children }: ErrorScreenProps): ReactElement {
  const { callNumber } = useLinks();
  const callButton = (
    <Button
      label="In danger? Call 000"
      icon="phone"
      variant="secondary"
      onPress={() => callNumber(NOTICES.emergencyNumber)}
    />
  );
  return (
    <Screen footer={callButton}>
      <EmptyState icon="tool" title={title} message={message}>
        {children}
      </EmptyState>
    </Screen>
  );
}
