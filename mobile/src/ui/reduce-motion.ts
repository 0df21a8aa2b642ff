import { createContext, useContext } from 'react';

/** Duration of the fade that replaces every other animation under reduce motion. */
export const FADE_DURATION_MS = 200;

export const ReduceMotionContext = createContext<boolean | null>(null);

/** Follows the system setting live, unlike Reanimated's useReducedMotion. */
export function useReduceMotion(): boolean {
  const isReduceMotionEnabled = useContext(ReduceMotionContext);
  if (isReduceMotionEnabled === null) {
    throw new Error('useReduceMotion requires a ReduceMotionContext provider');
  }
  return isReduceMotionEnabled;
}
