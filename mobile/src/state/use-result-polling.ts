import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount, useAccountSelector } from './account-context';

/** Pulls repeatedly while isPending is true and the calling screen is visible. */
export function useResultPolling(isPending: boolean): void {
  const { syncEngine } = useAccount();
  const isFocused = useIsFocused();
  const isForeground = useAccountSelector((_, state) => state.isForeground);
  const isPolling = isPending && isFocused && isForeground;
  useEffect(() => (isPolling ? syncEngine.startPolling() : undefined), [isPolling, syncEngine]);
}
