import { createCipheriv, createDecipheriv, pbkdf2, randomBytes } from 'react-native-quick-crypto';

import type { Crypto } from '../crypto';

const CIPHER_ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;

export const crypto: Crypto = {
  getRandomBytes: byteCount => randomBytes(byteCount),
  deriveKey: (password, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(password, salt, iterationCount, KEY_BYTE_COUNT, 'sha256', (error, key) =>
        key ? resolve(key) : reject(error),
      );
    }),
  createCipher: (key, nonce) => createCipheriv(CIPHER_ALGORITHM, key, nonce),
  createDecipher: (key, nonce) => createDecipheriv(CIPHER_ALGORITHM, key, nonce),
};
