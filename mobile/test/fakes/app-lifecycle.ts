import type { LifecycleState } from '../../src/ports/app-lifecycle';

export function createFakeAppLifecycle() {
  const listeners = new Set<(state: LifecycleState) => void>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribeToState(listener: (state: LifecycleState) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setState(state: LifecycleState) {
      currentState = state;
      for (const listener of [...listeners]) listener(state);
    },
  };
}
