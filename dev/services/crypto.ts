import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes } from '@noble/ciphers/utils.js';

import type { Crypto } from '../../src/services/crypto';

const KEY_BIT_COUNT = 256;
const TAG_BYTE_COUNT = 16;

/** Buffers the input and transforms it at `final`, because noble's GCM is not incremental. */
function createBufferedStream(
  transform: (input: Uint8Array, additionalData: Uint8Array | undefined) => Uint8Array,
) {
  const chunks: Uint8Array[] = [];
  let additionalData: Uint8Array | undefined;
  return {
    setAAD(data: Uint8Array) {
      additionalData = data;
    },
    update(data: Uint8Array) {
      chunks.push(new Uint8Array(data));
      return new Uint8Array();
    },
    final: () => transform(concatBytes(...chunks), additionalData),
  };
}

export const crypto: Crypto = {
  getRandomBytes: byteCount => window.crypto.getRandomValues(new Uint8Array(byteCount)),

  async deriveKey(password, salt, iterationCount) {
    const { subtle } = window.crypto;
    const baseKey = await subtle.importKey('raw', new Uint8Array(password), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const bits = await subtle.deriveBits(
      { name: 'PBKDF2', hash: 'SHA-256', salt: new Uint8Array(salt), iterations: iterationCount },
      baseKey,
      KEY_BIT_COUNT,
    );
    return new Uint8Array(bits);
  },

  createCipher(key, nonce) {
    let authTag = new Uint8Array();
    return {
      ...createBufferedStream((plaintext, additionalData) => {
        const output = gcm(key, nonce, additionalData).encrypt(plaintext);
        authTag = output.slice(-TAG_BYTE_COUNT);
        return output.subarray(0, -TAG_BYTE_COUNT);
      }),
      getAuthTag: () => authTag,
    };
  },

  createDecipher(key, nonce) {
    let authTag: Uint8Array = new Uint8Array();
    return {
      ...createBufferedStream((ciphertext, additionalData) =>
        gcm(key, nonce, additionalData).decrypt(concatBytes(ciphertext, authTag)),
      ),
      setAuthTag(tag) {
        authTag = tag;
      },
    };
  },
};
