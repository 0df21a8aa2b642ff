import type { Unsubscribe } from './subscription';

export interface Accessibility {
  /** Emits the current reduce-motion setting, and each later change. */
  subscribeToReduceMotion(listener: (isEnabled: boolean) => void): Unsubscribe;
  /** Speaks message when a screen reader is running. */
  announceMessage(message: string): void;
}
