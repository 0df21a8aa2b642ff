import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Session, SessionState, SignInStatus } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store, (state) => state.sessionState);
}

export function useSignInStatus(): SignInStatus {
  return useStore(useSession().store, (state) => state.signInStatus);
}
