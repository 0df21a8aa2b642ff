import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { UnexpectedErrorScreen } from '../features/recovery/unexpected-error-screen';
import { UnreadableStoreScreen } from '../features/recovery/unreadable-store-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { AccountContext } from '../state/account-context';
import { useSessionState } from '../state/session-context';
import { Screen } from '../ui/screen';
import { AccountRouter } from './account-router';

function SessionScreen(): ReactElement {
  const sessionState = useSessionState();
  switch (sessionState.status) {
    case 'loading':
      return <Screen />;
    case 'signedOut':
      return <SignInScreen reason={sessionState.isAccountDeleted ? 'accountDeleted' : null} />;
    case 'expired':
      return <SignInScreen reason="sessionExpired" />;
    case 'unreadable':
      return <UnreadableStoreScreen requiresAppUpdate={sessionState.requiresAppUpdate} />;
    case 'signedIn':
      return (
        <AccountContext key={sessionState.account.initialUser.id} value={sessionState.account}>
          <AccountRouter />
        </AccountContext>
      );
  }
}

export function SessionRouter(): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
      <SessionScreen />
    </ErrorBoundary>
  );
}
