import * as v from 'valibot';

const DEFAULT_API_PORT = v.parse(v.optional(v.string(), '3000'), process.env.EXPO_PUBLIC_API_PORT);

/** The dev server runs on Metro's host. An apiPort query parameter selects another instance. */
export function getApiUrl(metroUrl: string): string {
  const { hostname, searchParams } = new URL(metroUrl);
  return `http://${hostname}:${searchParams.get('apiPort') ?? DEFAULT_API_PORT}`;
}
