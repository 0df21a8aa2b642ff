import { createSecretKey, randomBytes } from 'node:crypto';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { decryptJson, encryptJson, KEY_BYTES } from '../src/database/encryption';

const key = createSecretKey(randomBytes(KEY_BYTES));

describe('decryptJson', () => {
  it('returns the value that encryptJson received', () => {
    expect(decryptJson(key, encryptJson(key, 'A hard day'), v.string())).toBe('A hard day');
  });

  it('throws when the authentication tag does not match', () => {
    const encrypted = encryptJson(key, 'A hard day');
    encrypted[encrypted.length - 1] ^= 1;

    expect(() => decryptJson(key, encrypted, v.string())).toThrow('unable to authenticate data');
  });
});
