import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import * as v from 'valibot';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;
export const KEY_BYTES = 32;

/** Returns the IV, the ciphertext and the authentication tag, concatenated. */
function encryptBytes(key: KeyObject, plaintext: Buffer): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

function decryptBytes(key: KeyObject, encrypted: Buffer): Buffer {
  const iv = encrypted.subarray(0, IV_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, iv, { authTagLength: AUTH_TAG_BYTES });
  decipher.setAuthTag(encrypted.subarray(-AUTH_TAG_BYTES));
  const plaintext = decipher.update(encrypted.subarray(IV_BYTES, -AUTH_TAG_BYTES));
  // In GCM, final returns no bytes. It throws unless the authentication tag matches.
  decipher.final();
  return plaintext;
}

/** JSON escapes lone surrogates, which UTF-8 cannot encode, so every string round-trips. */
export function encryptJson(key: KeyObject, value: unknown): Buffer {
  return encryptBytes(key, Buffer.from(JSON.stringify(value)));
}

/** Throws when key is wrong, encrypted was altered, or the value does not match schema. */
export function decryptJson<Value>(
  key: KeyObject,
  encrypted: Buffer,
  schema: v.GenericSchema<unknown, Value>,
): Value {
  return v.parse(schema, JSON.parse(decryptBytes(key, encrypted).toString()));
}

/** Returns a keyed hash, by which a query finds an encrypted value without revealing it. */
export function calculateBlindIndex(key: KeyObject, text: string): Buffer {
  const indexKey = Buffer.from(hkdfSync('sha256', key, '', 'blind index', KEY_BYTES));
  return createHmac('sha256', indexKey).update(text).digest();
}

export function generateEncryptedDataKey(masterKey: KeyObject): Buffer {
  return encryptBytes(masterKey, randomBytes(KEY_BYTES));
}

export function decryptDataKey(masterKey: KeyObject, encryptedDataKey: Buffer): KeyObject {
  return createSecretKey(decryptBytes(masterKey, encryptedDataKey));
}
