import { crypto } from './crypto';

// The library implements Node's crypto API.
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

// Test case 14 of the GCM specification: a zero key, nonce and 16-byte plaintext.
const KEY = new Uint8Array(32);
const NONCE = new Uint8Array(12);
const CIPHERTEXT_HEX = 'cea7403d4d606b6e074ec5d3baf39d18';
const TAG_HEX = 'd0d1c8a799996bf0265b98b5d48ab919';

function toHex(...chunks) {
  return Buffer.concat(chunks).toString('hex');
}

function decryptWithTag(tagHex) {
  const decipher = crypto.createDecipher(KEY, NONCE);
  decipher.setAuthTag(Buffer.from(tagHex, 'hex'));
  return toHex(decipher.update(Buffer.from(CIPHERTEXT_HEX, 'hex')), decipher.final());
}

it('derives the PBKDF2-SHA256 key of RFC 7914', async () => {
  const key = await crypto.deriveKey(Buffer.from('passwd'), Buffer.from('salt'), 1);

  expect(toHex(key)).toBe('55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc');
});

it('rejects an iterationCount of 0', async () => {
  await expect(crypto.deriveKey(KEY, NONCE, 0)).rejects.toThrow('iterations');
});

it('encrypts with AES-256-GCM', () => {
  const cipher = crypto.createCipher(KEY, NONCE);

  const output = toHex(cipher.update(new Uint8Array(16)), cipher.final(), cipher.getAuthTag());

  expect(output).toBe(CIPHERTEXT_HEX + TAG_HEX);
});

it('decrypts with AES-256-GCM', () => {
  expect(decryptWithTag(TAG_HEX)).toBe('00'.repeat(16));
});

it('throws for an incorrect tag', () => {
  expect(() => decryptWithTag('00'.repeat(16))).toThrow();
});

it('returns byteCount random bytes', () => {
  expect(crypto.getRandomBytes(16)).toHaveLength(16);
});
