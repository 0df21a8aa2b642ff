import type { ComponentType } from 'react';
import type { Unsubscribe } from './subscription';

export type AppleCredential =
  | { flow: 'native'; identityToken: string; authorizationCode: string | null; nonce: string }
  | { flow: 'web'; code: string; codeVerifier: string };

/** Server calls that a sign-in flow makes before it shows Apple's dialog. */
export interface SignInServer {
  createNonce(): Promise<string>;
  /** Resolves the URL of Apple's authorization page. */
  startWebSignIn(codeChallenge: string): Promise<string>;
}

export interface SignInButtonProps {
  onPress: () => void;
}

export interface AuthProvider {
  SignInButton: ComponentType<SignInButtonProps>;
  /** Resolves null when the user cancels. */
  requestCredential(server: SignInServer): Promise<AppleCredential | null>;
  /** Emits a web credential whose redirect arrives outside requestCredential (cold start). */
  subscribeToRedirect(listener: (credential: AppleCredential) => void): Unsubscribe;
  /** Calls listener when userId's credential is already revoked, or becomes revoked. */
  subscribeToRevocation(userId: string, listener: () => void): Unsubscribe;
}
