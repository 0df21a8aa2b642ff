import type { Network } from '../../../src/ports/network';
import { deviceStore } from '../device-store';

export function createFakeNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    async fetch(url, init) {
      if (deviceStore.getState().isOffline) throw new TypeError('Network request failed');
      return fetch(url, init);
    },
    subscribeToReconnect: (listener) =>
      deviceStore.subscribe((state, previousState) => {
        if (previousState.isOffline && !state.isOffline) listener();
      }),
  };
}
