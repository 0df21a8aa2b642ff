const REQUEST_TIMEOUT_MS = 5000;

interface ProviderRequest {
  url: string;
  query: Record<string, string>;
  headers: Record<string, string>;
}

class ProviderStatusError extends Error {
  constructor(readonly status: number) {
    super(`Bible provider responded with status ${status}`);
  }
}

/** Resolves null for status 404. Does not retry, because a repeated request uses more quota. */
export async function fetchProviderJson({
  url,
  query,
  headers,
}: ProviderRequest): Promise<unknown> {
  const response = await fetch(`${url}?${new URLSearchParams(query).toString()}`, {
    headers,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response.json();
  await response.body?.cancel();
  if (response.status === 404) return null;
  throw new ProviderStatusError(response.status);
}

/** Removes verse numbers such as "[6]", and the line breaks and indents of poetry. */
export function normalizePassageText(text: string): string {
  return text
    .replace(/\[\d+(?:-\d+)?\]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
