import { useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { logError } from '../data/error-log';
import { useDeviceStore } from '../data/hooks/app-context';
import { MessageScreen } from './message-screen';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <MessageScreen
      title="Something went wrong"
      message="Everything you saved is safe, and so is any page you were writing. The details are in the error log in Settings, on this device only."
      actionLabel="Back to the journal"
      onAction={resetErrorBoundary}
    />
  );
}

/** `children` learn of an earlier crash, so that they do not reopen the screen that caused it. */
export function CrashBoundary({ children }: { children: (hasCrashed: boolean) => ReactNode }): ReactElement {
  const deviceStore = useDeviceStore();
  const [hasCrashed, setHasCrashed] = useState(false);

  function handleError(error: unknown): void {
    logError(deviceStore, 'Render', error);
    setHasCrashed(true);
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
      {children(hasCrashed)}
    </ErrorBoundary>
  );
}
