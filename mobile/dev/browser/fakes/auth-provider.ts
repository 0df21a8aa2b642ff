import { CustomSignInButton } from '../../../src/adapters/sign-in/custom-sign-in-button';
import type { AuthProvider } from '../../../src/ports/auth-provider';
import { requestFakeCredential } from '../../api/fake-credential';
import { deviceStore } from '../device-store';

export function createFakeAuthProvider(apiUrl: string): AuthProvider {
  return {
    SignInButton: CustomSignInButton,
    async requestCredential(server) {
      const { userId, isSignInCancelled } = deviceStore.getState();
      return isSignInCancelled ? null : requestFakeCredential(server, apiUrl, userId);
    },
    subscribeToRedirect: () => () => undefined,
    subscribeToRevocation(userId, listener) {
      if (deviceStore.getState().userId !== userId) queueMicrotask(listener);
      return deviceStore.subscribe((state, previousState) => {
        if (previousState.userId === userId && state.userId !== userId) listener();
      });
    },
  };
}
