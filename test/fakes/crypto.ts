import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';

import type { Crypto } from '../../src/services/crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const GCM_OPTIONS = { authTagLength: 16 };

export function createNodeCrypto(): Crypto {
  return {
    getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
    // Synchronous, because a test that advances fake timers does not wait for the thread pool.
    deriveKey: async (password, salt, iterationCount) =>
      new Uint8Array(pbkdf2Sync(password, salt, iterationCount, KEY_BYTE_COUNT, 'sha256')),
    createCipher: (key, nonce) => createCipheriv(ALGORITHM, key, nonce, GCM_OPTIONS),
    createDecipher: (key, nonce) => createDecipheriv(ALGORITHM, key, nonce, GCM_OPTIONS),
  };
}
