import { useEffect, useEffectEvent, useState } from 'react';
import { useDependencies } from './dependencies-context';

/**
 * Reads a value that the user can change in system settings: on mount, and on each return to the
 * app. The value is undefined until the first read resolves.
 */
export function useSystemSetting<Value>(
  readValue: () => Promise<Value>,
): [Value | undefined, (value: Value) => void] {
  const { appLifecycle } = useDependencies();
  const [value, setValue] = useState<Value>();
  const refreshValue = useEffectEvent(() => void readValue().then(setValue));

  useEffect(() => {
    refreshValue();
    return appLifecycle.subscribeToState((state) => {
      if (state === 'active') refreshValue();
    });
  }, [appLifecycle]);

  return [value, setValue];
}
