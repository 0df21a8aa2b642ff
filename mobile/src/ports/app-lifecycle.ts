import type { Unsubscribe } from './subscription';

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe;
}
