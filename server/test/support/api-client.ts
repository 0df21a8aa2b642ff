import { createTRPCClient, httpLink } from '@trpc/client';
import type { AppRouter } from '../../src/routers/app-router';

export function createApiClient(serverUrl: string, token?: string) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  return createTRPCClient<AppRouter>({ links: [httpLink({ url: `${serverUrl}/trpc`, headers })] });
}
