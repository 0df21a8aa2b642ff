import { AccessibilityInfo } from 'react-native';
import type { Accessibility } from '../ports/accessibility';

export const accessibility: Accessibility = {
  subscribeToReduceMotion(listener) {
    let needsInitialValue = true;
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) => {
      needsInitialValue = false;
      listener(isEnabled);
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (needsInitialValue) listener(isEnabled);
    });
    return () => {
      needsInitialValue = false;
      subscription.remove();
    };
  },
  announceMessage(message) {
    // Without queue, VoiceOver interrupts the label of the control that was just pressed.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  },
};
