import type { Accessibility } from '../../../src/ports/accessibility';

export const fakeAccessibility: Accessibility = {
  subscribeToReduceMotion(listener) {
    const mediaQuery = matchMedia('(prefers-reduced-motion: reduce)');
    const emitSetting = (): void => listener(mediaQuery.matches);
    emitSetting();
    mediaQuery.addEventListener('change', emitSetting);
    return () => mediaQuery.removeEventListener('change', emitSetting);
  },
  announceMessage: (message) => console.debug(`Screen reader announcement: ${message}`),
};
