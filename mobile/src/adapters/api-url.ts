import * as v from 'valibot';

const ApiUrlSchema = v.pipe(v.string(), v.url(), v.regex(/^https:\/\/[^/?#@]+\/?$/));

/** Returns the origin in value without a trailing slash. Throws unless it is an HTTPS origin. */
export function parseApiUrl(value: unknown): string {
  if (!v.is(ApiUrlSchema, value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API server's HTTPS origin, such as https://api.example.com, received ${JSON.stringify(value)}`,
    );
  }
  return new URL(value).origin;
}
