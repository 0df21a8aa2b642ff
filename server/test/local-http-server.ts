import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { onTestFinished, vi } from 'vitest';

export interface StubResponse {
  status?: number;
  headers?: Record<string, string>;
  body: unknown;
}

interface RecordedRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Sends responses in order and leaves later requests unanswered. Closes when the test ends. */
export async function startLocalHttpServer(responses: (StubResponse | Promise<StubResponse>)[]) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    const body = await readText(request);
    requests.push({ url: new URL(request.url ?? '', baseUrl), headers: request.headers, body });
    const stubResponse = await responses[requests.length - 1];
    if (!stubResponse) return;
    response.writeHead(stubResponse.status ?? 200, {
      'content-type': 'application/json',
      ...stubResponse.headers,
    });
    response.end(JSON.stringify(stubResponse.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return { baseUrl, requests, waitForRequest: () => once(server, 'request') };
}

/** Replaces AbortSignal.timeout, which fake timers do not control, until the test ends. */
export function mockAbortTimeout() {
  const controller = new AbortController();
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal);
  onTestFinished(() => timeoutSpy.mockRestore());
  return {
    timeoutSpy,
    expireTimeout: () => controller.abort(new DOMException('timed out', 'TimeoutError')),
  };
}
