import { createEmitter } from './emitter';

export function createFakeAccessibility() {
  const changes = createEmitter<boolean>();
  let isReduceMotionEnabled = false;
  return {
    announceMessage: jest.fn(),
    subscribeToReduceMotion(listener: (isEnabled: boolean) => void) {
      listener(isReduceMotionEnabled);
      return changes.subscribe(listener);
    },
    setReduceMotion(isEnabled: boolean) {
      isReduceMotionEnabled = isEnabled;
      changes.emit(isEnabled);
    },
  };
}
