import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

interface CachedResponse {
  status: number;
  contentType: string;
  body: Buffer;
}

async function fetchResponse(url: string): Promise<CachedResponse> {
  const response = await fetch(url, { headers: { 'Accept-Encoding': 'identity' } });
  return {
    status: response.status,
    contentType: response.headers.get('Content-Type') ?? 'application/octet-stream',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/**
 * Starts a proxy that requests each path from Metro once. Metro would otherwise serialize and
 * compress the whole bundle for each page load, and an edit would change the app during a run.
 */
export async function startBundleCache(metroUrl: string): Promise<{ url: string; stop(): void }> {
  const responsesByPath = new Map<string, CachedResponse>();
  const server = createServer(async ({ url: path = '/' }, response) => {
    const cached =
      responsesByPath.get(path) ?? (await fetchResponse(new URL(metroUrl).origin + path));
    responsesByPath.set(path, cached);
    response.writeHead(cached.status, { 'Content-Type': cached.contentType }).end(cached.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://localhost:${port}`, stop: () => server.close() };
}
