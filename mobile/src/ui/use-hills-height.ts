import { useSmallWindow } from './use-small-window';

/** Returns the height of the hills in a full-screen landscape. */
export function useHillsHeight(): number {
  return useSmallWindow() ? 60 : 112;
}
