import { useEffect } from 'react';
import { useDependencies } from './dependencies-context';

/** Has a screen reader speak message each time it changes to a non-null value. */
export function useAnnouncement(message: string | null): void {
  const { accessibility } = useDependencies();
  useEffect(() => {
    if (message !== null) accessibility.announceMessage(message);
  }, [accessibility, message]);
}
