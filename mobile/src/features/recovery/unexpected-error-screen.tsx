import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { RecoveryScreen } from './recovery-screen';

export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="Your journal is safe, and so is anything you were writing. If this keeps happening, look for an update to the app."
      onRetry={resetErrorBoundary}
    />
  );
}
