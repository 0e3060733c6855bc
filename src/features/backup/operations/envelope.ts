import { Buffer } from 'buffer';

import type { Encryption } from '../../../domain/backup/format/manifest';
import { AppError, type ErrorCode } from '../../../domain/errors';
import type { Crypto, GcmDecipher } from '../../../services/crypto';

// An envelope is nonce ‖ ciphertext ‖ tag. Its name is authenticated, so entries cannot be swapped.
export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;

const SALT_BYTE_COUNT = 16;
const ITERATION_COUNT = 210_000;
const VERIFIER_NAME = 'passwordVerifier';

/** Null for a backup without a password. */
export type BackupKey = Uint8Array | null;

/** Returns the number of bytes by which an entry exceeds its plaintext. */
export function getEnvelopeOverhead(key: BackupKey): number {
  return key ? NONCE_BYTE_COUNT + TAG_BYTE_COUNT : 0;
}

/** The envelope is `nonce`, then each result of `encryptChunk`, then that of `finishEnvelope`. */
export function startEnvelope(crypto: Crypto, key: Uint8Array, name: string) {
  const nonce = crypto.getRandomBytes(NONCE_BYTE_COUNT);
  const cipher = crypto.createCipher(key, nonce);
  cipher.setAAD(new TextEncoder().encode(name));
  return {
    nonce,
    encryptChunk: (chunk: Uint8Array) => cipher.update(chunk),
    finishEnvelope: () => Buffer.concat([cipher.final(), cipher.getAuthTag()]),
  };
}

export function createEnvelopeDecipher(
  crypto: Crypto,
  key: Uint8Array,
  { name, nonce, tag }: { name: string; nonce: Uint8Array; tag: Uint8Array },
): GcmDecipher {
  const decipher = crypto.createDecipher(key, nonce);
  decipher.setAAD(new TextEncoder().encode(name));
  decipher.setAuthTag(tag);
  return decipher;
}

/** Returns the remaining plaintext. Native errors differ, so any of them means a wrong tag. */
export function finishDecryption(decipher: GcmDecipher, errorCode: ErrorCode): Uint8Array {
  try {
    return decipher.final();
  } catch (cause) {
    throw new AppError(errorCode, {}, { cause });
  }
}

function encodeBase64(...parts: Uint8Array[]): string {
  return Buffer.concat(parts).toString('base64');
}

function decodeBase64(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text, 'base64'));
}

/** Keyboards differ in whether they compose Hangul and accents, so the password is normalized. */
function encodePassword(password: string): Uint8Array {
  return new TextEncoder().encode(password.normalize('NFC'));
}

export async function createEncryption(
  crypto: Crypto,
  password: string,
): Promise<{ key: Uint8Array; encryption: Encryption }> {
  const salt = crypto.getRandomBytes(SALT_BYTE_COUNT);
  const key = await crypto.deriveKey(encodePassword(password), salt, ITERATION_COUNT);
  const verifier = startEnvelope(crypto, key, VERIFIER_NAME);
  const encryption = {
    salt: encodeBase64(salt),
    iterationCount: ITERATION_COUNT,
    passwordVerifier: encodeBase64(verifier.nonce, verifier.finishEnvelope()),
  };
  return { key, encryption };
}

/** Rejects with `backupWrongPassword` unless `password` opens the verifier. */
export async function deriveVerifiedKey(
  crypto: Crypto,
  password: string,
  { salt, iterationCount, passwordVerifier }: Encryption,
): Promise<Uint8Array> {
  const key = await crypto.deriveKey(encodePassword(password), decodeBase64(salt), iterationCount);
  const verifier = decodeBase64(passwordVerifier);
  const decipher = createEnvelopeDecipher(crypto, key, {
    name: VERIFIER_NAME,
    nonce: verifier.slice(0, NONCE_BYTE_COUNT),
    tag: verifier.slice(-TAG_BYTE_COUNT),
  });
  finishDecryption(decipher, 'backupWrongPassword');
  return key;
}
