import * as v from 'valibot';

const IdentityTokenResponseSchema = v.object({ identityToken: v.string() });
const ModelResponseSchema = v.object({ isFailing: v.boolean() });

async function sendRequest(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} responded with status ${response.status}`);
  return response;
}

function postJson(url: string, body: object): Promise<Response> {
  return sendRequest(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

/** Resolves a token that the dev server signs in Apple's format, with userId as its subject. */
export async function fetchIdentityToken(
  apiUrl: string,
  userId: string,
  nonce: string,
): Promise<string> {
  const response = await postJson(`${apiUrl}/dev/identity-token`, { userId, nonce });
  return v.parse(IdentityTokenResponseSchema, await response.json()).identityToken;
}

export async function getModelFailing(apiUrl: string): Promise<boolean> {
  const response = await sendRequest(`${apiUrl}/dev/model`);
  return v.parse(ModelResponseSchema, await response.json()).isFailing;
}

/** Applies to every account on the server at apiUrl. */
export async function setModelFailing(apiUrl: string, isFailing: boolean): Promise<void> {
  await postJson(`${apiUrl}/dev/model`, { isFailing });
}
