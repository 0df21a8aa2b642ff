import * as Apple from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import type { AuthProvider, SignInButtonProps } from '../../ports/auth-provider';
import { SIGN_IN_BUTTON_HEIGHT } from './custom-sign-in-button';

const CancellationSchema = v.object({ code: v.literal('ERR_REQUEST_CANCELED') });

function NativeSignInButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={Apple.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={SIGN_IN_BUTTON_HEIGHT / 2}
      style={styles.button}
      onPress={onPress}
    />
  );
}

/** A failed lookup rejects or resolves NOT_FOUND, so neither counts as a revocation. */
function isCredentialRevoked(userId: string): Promise<boolean> {
  return Apple.getCredentialStateAsync(userId).then(
    (state) => state === Apple.AppleAuthenticationCredentialState.REVOKED,
    () => false,
  );
}

/** Sign in with Apple on iOS. It requests no scope, as the app uses neither name nor email. */
export const nativeAuthProvider: AuthProvider = {
  SignInButton: NativeSignInButton,
  async requestCredential(server) {
    const nonce = await server.createNonce();
    try {
      const { identityToken, authorizationCode } = await Apple.signInAsync({ nonce });
      if (identityToken === null) throw new Error('signInAsync resolved without identityToken');
      return { flow: 'native', identityToken, authorizationCode, nonce };
    } catch (error) {
      if (v.is(CancellationSchema, error)) return null;
      throw error;
    }
  },
  // The native flow has no redirect.
  subscribeToRedirect: () => () => undefined,
  subscribeToRevocation(userId, listener) {
    let isSubscribed = true;
    const subscription = Apple.addRevokeListener(listener);
    void isCredentialRevoked(userId).then((isRevoked) => {
      if (isRevoked && isSubscribed) listener();
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};

const styles = StyleSheet.create({
  button: { width: '100%', height: SIGN_IN_BUTTON_HEIGHT },
});
