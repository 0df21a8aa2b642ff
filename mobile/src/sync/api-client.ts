import type { AppRouter } from '@faith-journal/server/app-router';
import { createTRPCClient, httpLink, type TRPCClient } from '@trpc/client';
import * as v from 'valibot';
import type { Network } from '../ports/network';

const REQUEST_TIMEOUT_MS = 30_000;

export type ApiClient = TRPCClient<AppRouter>;

interface ApiClientOptions {
  token?: string;
  /** Aborts current requests and fails later ones. */
  stopSignal?: AbortSignal;
}

// React Native lacks AbortSignal.timeout, and the timer of Expo's polyfill cannot be cleared.
async function fetchWithTimeout(
  network: Network,
  url: string,
  init: RequestInit | undefined,
  stopSignal: AbortSignal | undefined,
): Promise<Pick<Response, 'ok' | 'json'>> {
  if (stopSignal?.aborted) throw new Error('stopSignal aborted before the request');
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  stopSignal?.addEventListener('abort', abortRequest);
  try {
    const response = await network.fetch(url, { ...init, signal: controller.signal });
    // The body is read here so that the timeout covers it.
    const body: unknown = await response.json();
    if (stopSignal?.aborted) throw new Error('stopSignal aborted during the request');
    return { ok: response.ok, json: () => Promise.resolve(body) };
  } finally {
    clearTimeout(timer);
    stopSignal?.removeEventListener('abort', abortRequest);
  }
}

export function createApiClient(
  network: Network,
  { token, stopSignal }: ApiClientOptions = {},
): ApiClient {
  return createTRPCClient<AppRouter>({
    links: [
      httpLink({
        url: `${network.apiUrl}/trpc`,
        headers: token ? { authorization: `Bearer ${token}` } : {},
        // httpLink passes a string, although its type also allows a Request.
        fetch: (url, init) => fetchWithTimeout(network, v.parse(v.string(), url), init, stopSignal),
      }),
    ],
  });
}
