import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useServices } from '@/services/services-context';
import { Button } from '@/shared/components/Button';
import { DatabaseInUseError } from '@/shared/types/database';

import { ErrorScreen } from './ErrorScreen';

const DATABASE_IN_USE_TEXT = {
  title: 'Open in another tab',
  message: 'Carry on there, or close that tab and try again here.',
};

const FAILURE_TEXT = {
  title: 'Saltbush couldn’t open',
  message: 'Nothing has been deleted. If it happens again, check that your device has free space.',
};

export function StartupErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { hideSplashScreen, restartApp } = useServices();

  useEffect(() => hideSplashScreen?.(), [hideSplashScreen]);

  return (
    <ErrorScreen {...(error instanceof DatabaseInUseError ? DATABASE_IN_USE_TEXT : FAILURE_TEXT)}>
      <Button label="Try again" onPress={restartApp ?? resetErrorBoundary} />
    </ErrorScreen>
  );
}
