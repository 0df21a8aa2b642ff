import type { Unsubscribe } from './subscription';

export interface Network {
  /** Origin of the API server, without a trailing slash. */
  apiUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  /** A hint to retry. Requests are attempted regardless of the reported connectivity. */
  subscribeToReconnect(listener: () => void): Unsubscribe;
}
