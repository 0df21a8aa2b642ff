import { addNetworkStateListener } from 'expo-network';
import type { Network } from '../ports/network';

export function createNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    subscribeToReconnect(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) listener();
      });
      return () => subscription.remove();
    },
  };
}
