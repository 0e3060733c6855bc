import { decode } from 'iconv-lite';

/** Each is both the name that users see and a label that iconv-lite accepts. */
export const ENCODINGS = ['UTF-8', 'Shift_JIS', 'CP949', 'Windows-1252', 'UTF-16'] as const;

export type Encoding = (typeof ENCODINGS)[number];

export const DEFAULT_ENCODING: Encoding = 'UTF-8';

/** Drops a byte order mark, and replaces each invalid byte sequence with U+FFFD. */
export function decodeText(bytes: Uint8Array, encoding: Encoding): string {
  return decode(bytes, encoding);
}

/** NUL counts too: it is what UTF-16 leaves between characters under another encoding. */
export function isUndecodable(text: string): boolean {
  return /[\ufffd\0]/.test(text);
}
