import { useEffect, useState } from 'react';
import { useAccountSelector } from './account-context';
import type { RequestResult } from './send-request';

export type Request<Data = void> = () => Promise<RequestResult<Data>>;

/**
 * Runs request when its identity changes, on foreground and when sync recovers, so request must be
 * memoized and safe to repeat. Returns undefined until it has settled once.
 */
export function useRequest<Data>(request: Request<Data> | null): RequestResult<Data> | undefined {
  const recoveryCount = useAccountSelector((_, state) => (request ? state.recoveryCount : 0));
  const [settled, setSettled] = useState<{ request: Request<Data>; result: RequestResult<Data> }>();

  useEffect(() => {
    let isCurrent = true;
    void request?.().then((result) => {
      if (isCurrent) setSettled({ request, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [request, recoveryCount]);

  return settled?.request === request ? settled.result : undefined;
}
