import { useEffect, useState } from 'react';

/** Becomes true durationMs after the calling component mounts. */
export function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs]);
  return hasElapsed;
}
