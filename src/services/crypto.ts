interface GcmStream {
  setAAD(data: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

export interface GcmCipher extends GcmStream {
  /** Returns the 16-byte tag. Call after `final`. */
  getAuthTag(): Uint8Array;
}

/** `update` returns unauthenticated plaintext; `final` throws if authentication fails. */
export interface GcmDecipher extends GcmStream {
  setAuthTag(tag: Uint8Array): unknown;
}

/** AES-256-GCM streams have Node's shape: the output is every `update` result, then `final`. */
export interface Crypto {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Derives a 32-byte key with PBKDF2-SHA256. */
  deriveKey(password: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  createCipher(key: Uint8Array, nonce: Uint8Array): GcmCipher;
  createDecipher(key: Uint8Array, nonce: Uint8Array): GcmDecipher;
}
