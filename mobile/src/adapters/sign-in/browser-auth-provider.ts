import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { AppleCredential, AuthProvider } from '../../ports/auth-provider';
import type { SecretStore } from '../../ports/secret-store';
import { CustomSignInButton } from './custom-sign-in-button';
import { createCodeVerifier, deriveCodeChallenge } from './pkce';

const REDIRECT_URL = 'faithmoodjournal://sign-in';
const VERIFIER_SECRET_NAME = 'signInCodeVerifier';

function getRedirectParameter(url: string | null, name: 'code' | 'error'): string | null {
  return url?.startsWith(`${REDIRECT_URL}?`) ? new URL(url).searchParams.get(name) : null;
}

/** Sign in with Apple on Android: Apple's page in a Custom Tab, bound to this app by PKCE. */
export function createBrowserAuthProvider(secretStore: SecretStore): AuthProvider {
  // One redirect can arrive as the session's result, as a Linking event and as the initial URL.
  const consumedCodes = new Set<string>();
  let isSessionOpen = false;

  function consumeCode(code: string, codeVerifier: string): AppleCredential {
    consumedCodes.add(code);
    void secretStore.deleteSecret(VERIFIER_SECRET_NAME);
    return { flow: 'web', code, codeVerifier };
  }

  async function requestCode(authorizeUrl: string): Promise<string | null> {
    isSessionOpen = true;
    const result = await openAuthSessionAsync(authorizeUrl, REDIRECT_URL).finally(() => {
      isSessionOpen = false;
    });
    // A dismissal can precede its redirect, which subscribeToRedirect then emits.
    if (result.type !== 'success') return null;
    const code = getRedirectParameter(result.url, 'code');
    const error = getRedirectParameter(result.url, 'error');
    if (code === null && error !== 'cancelled') {
      throw new Error(`sign-in redirect has no code parameter, received error=${error}`);
    }
    return code;
  }

  return {
    SignInButton: CustomSignInButton,
    async requestCredential(server) {
      const codeVerifier = await createCodeVerifier();
      // Android may end the process while the browser is in the foreground.
      await secretStore.setSecret(VERIFIER_SECRET_NAME, codeVerifier);
      const authorizeUrl = await server.startWebSignIn(await deriveCodeChallenge(codeVerifier));
      const code = await requestCode(authorizeUrl);
      return code === null ? null : consumeCode(code, codeVerifier);
    },
    subscribeToRedirect(listener) {
      let isSubscribed = true;

      async function handleUrl(url: string | null): Promise<void> {
        const code = getRedirectParameter(url, 'code');
        if (code === null || isSessionOpen) return;
        const codeVerifier = await secretStore.getSecret(VERIFIER_SECRET_NAME);
        if (codeVerifier === null || !isSubscribed || consumedCodes.has(code)) return;
        listener(consumeCode(code, codeVerifier));
      }

      const subscription = Linking.addEventListener('url', ({ url }) => void handleUrl(url));
      void Linking.getInitialURL().then(handleUrl);
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
    // Apple reports a revocation to the server, which ends the session.
    subscribeToRevocation: () => () => undefined,
  };
}
