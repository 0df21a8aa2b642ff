import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { createRandomBase64 } from '../random-base64';

const VERIFIER_BYTE_COUNT = 32;

function toBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export async function createCodeVerifier(): Promise<string> {
  return toBase64Url(await createRandomBase64(VERIFIER_BYTE_COUNT));
}

/** Applies the S256 method of RFC 7636. */
export async function deriveCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return toBase64Url(digest);
}
