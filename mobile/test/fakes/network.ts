import type { FakeServer } from './server';

type ResponseInterceptor = (signal?: AbortSignal | null) => Promise<void>;

/** One device's connection to server. A procedure is named by its path, such as "entries.create". */
export function createFakeNetwork(server: FakeServer) {
  const reconnectListeners = new Set<() => void>();
  const interceptorsByPath = new Map<string, ResponseInterceptor>();
  let isNetworkOffline = false;

  return {
    apiUrl: 'https://api.test',
    async fetch(url: string, init: RequestInit = {}) {
      if (isNetworkOffline) throw new TypeError('Network request failed');
      const [, path, queryInput] = /\/trpc\/([\w.]+)(?:\?input=(.*))?/.exec(url);
      const input = JSON.parse(init.body ?? decodeURIComponent(queryInput ?? 'null'));
      const token = init.headers?.authorization?.replace('Bearer ', '');
      const body = server.handleRequest(path, input, token);
      const bodyJson = JSON.stringify(body);

      const interceptResponse = interceptorsByPath.get(path);
      interceptorsByPath.delete(path);
      await interceptResponse?.(init.signal);
      return { ok: !body.error, json: async () => JSON.parse(bodyJson) } as Response;
    },
    subscribeToReconnect(listener: () => void) {
      reconnectListeners.add(listener);
      return () => void reconnectListeners.delete(listener);
    },
    setOffline(isOffline: boolean) {
      isNetworkOffline = isOffline;
      if (!isOffline) reconnectListeners.forEach((listener) => listener());
    },
    /** The server handles the next request to path, and the device gets a network error. */
    dropNextResponse(path: string) {
      interceptorsByPath.set(path, () => Promise.reject(new TypeError('Network request failed')));
    },
    /** Resolves, once the server has handled the request, a function that delivers the response. */
    holdNextResponse(path: string) {
      return new Promise<() => void>((onHeld) => {
        interceptorsByPath.set(
          path,
          (signal) =>
            new Promise((resolve, reject) => {
              signal?.addEventListener('abort', () => reject(new Error('Aborted')));
              onHeld(resolve);
            }),
        );
      });
    },
  };
}
