import { setImmediate } from 'node:timers/promises';
import { createEmitter } from '../../mobile/test/fakes/emitter';

export interface HttpRequest {
  url: string;
  init: RequestInit;
}

type HttpResponse = Pick<Response, 'ok' | 'json'>;

interface PendingRequest extends HttpRequest {
  /** Set once the server has handled the request. */
  response?: HttpResponse;
  resolve: (response: HttpResponse) => void;
  reject: (error: Error) => void;
}

export type ManualNetwork = ReturnType<typeof createManualNetwork>;

/**
 * One device's connection. A request advances only when a method here advances it, so the sequence
 * alone determines how requests, responses and user actions interleave.
 */
export function createManualNetwork(sendRequest: (request: HttpRequest) => Promise<HttpResponse>) {
  const reconnectEmitter = createEmitter();
  const sentMutations: HttpRequest[] = [];
  // The sync engine sends one request at a time.
  let pendingRequest: PendingRequest | undefined;
  let isOffline = false;

  async function fetch(url: string, init: RequestInit) {
    if (isOffline) throw new TypeError('Network request failed');
    if (init.method === 'POST') sentMutations.push({ url, init });
    init.signal.addEventListener('abort', failRequest);
    return new Promise((resolve, reject) => {
      pendingRequest = { url, init, resolve, reject };
    });
  }

  function failRequest() {
    pendingRequest?.reject(new TypeError('Network request failed'));
    pendingRequest = undefined;
  }

  /** The server handles the next request, if any. Its response stays in transit. */
  async function deliverRequest() {
    // Between two requests the app runs only microtasks.
    await setImmediate();
    if (pendingRequest) pendingRequest.response ??= await sendRequest(pendingRequest);
  }

  return {
    apiUrl: '',
    fetch,
    subscribeToReconnect: reconnectEmitter.subscribe,
    deliverRequest,
    /** Reconnects, starts a sync unless one is running, and completes its next requests. */
    async completeRequests(maxRequestCount: number) {
      isOffline = false;
      if (!pendingRequest) reconnectEmitter.emit();
      for (let requestCount = 0; requestCount < maxRequestCount; requestCount += 1) {
        await deliverRequest();
        if (!pendingRequest) return;
        pendingRequest.resolve(pendingRequest.response);
        pendingRequest = undefined;
      }
    },
    failRequest,
    /** Delivers an earlier mutation, which may have been lost or handled. Age 0 is the latest. */
    async repeatMutation(age: number) {
      if (sentMutations.length > 0) {
        await sendRequest(sentMutations.at(-1 - (age % sentMutations.length)));
      }
    },
    async repeatAllMutations() {
      for (const request of sentMutations) await sendRequest(request);
    },
    disconnect() {
      isOffline = true;
      failRequest();
    },
  };
}
