/** iOS signs in natively, under the bundle ID. Android uses the web flow, under the Services ID. */
export type SignInFlow = 'native' | 'web';

interface Identity {
  userId: string;
  nonce: string;
}

/** What revoking the app's access to the user's identity requires. */
export interface Grant {
  clientId: string;
  refreshToken: string;
}

export interface IdentityEvent {
  type: 'consentRevoked' | 'accountDeleted' | 'other';
  userId: string;
}

/** Each asynchronous method rejects when the provider is unreachable or refuses the request. */
export interface IdentityProvider {
  /** Resolves null for an invalid token. The caller checks the nonce. */
  verifyIdentityToken(identityToken: string, flow: SignInFlow): Promise<Identity | null>;
  /** Resolves null for an invalid payload. */
  verifyNotification(payload: string): Promise<IdentityEvent | null>;
  createAuthorizeUrl(parameters: { state: string; nonce: string }): string;
  exchangeCode(code: string, flow: SignInFlow): Promise<{ identityToken: string; grant: Grant }>;
  revokeGrant(grant: Grant): Promise<void>;
}
