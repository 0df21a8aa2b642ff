import { createHash, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const CryptoEncoding = { BASE64: 'base64' };

export async function getRandomBytesAsync(byteCount) {
  return new Uint8Array(randomBytes(byteCount));
}

export async function digestStringAsync(algorithm, text, options) {
  return createHash(algorithm)
    .update(text)
    .digest(options?.encoding ?? 'hex');
}
