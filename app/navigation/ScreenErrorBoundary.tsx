import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useServices } from '@/services/services-context';
import { Button } from '@/shared/components/Button';

import { ErrorScreen } from '../ErrorScreen';

/** Confines a rendering error to its screen, so that every other screen still opens. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={ScreenErrorFallback}
      onError={(error) => crashReporter?.reportError(error, 'render')}
    >
      {children}
    </ErrorBoundary>
  );
}

function ScreenErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ErrorScreen title="This screen couldn’t open" message="Your plans are still saved.">
      <Button label="Try again" onPress={resetErrorBoundary} />
      {navigation.canGoBack() && (
        <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
      )}
    </ErrorScreen>
  );
}
