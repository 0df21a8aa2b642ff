import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { FADE_DURATION_MS, useReduceMotion } from '../ui/reduce-motion';

export function useStackOptions(): NativeStackNavigationOptions {
  return useReduceMotion()
    ? { headerShown: false, animation: 'fade', animationDuration: FADE_DURATION_MS }
    : { headerShown: false };
}
