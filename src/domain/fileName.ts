/** Path separators, characters that Windows or a URI reserves, and control and bidi characters. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\0-\x1f\x7f\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** File systems allow 255 bytes. iOS decomposes names, and a code unit takes at most 3 bytes. */
const MAX_DECOMPOSED_LENGTH = 80;

/** Turns a user's text into a name that is safe on both phones and on a computer. */
export function buildFileName(title: string, extension: string): string {
  let baseName = '';
  for (const character of title
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')) {
    if ((baseName + character).normalize('NFD').length > MAX_DECOMPOSED_LENGTH) {
      break;
    }
    baseName += character;
  }
  return `${baseName.replace(/^[ .]+|[ .]+$/g, '') || 'Keepist'}.${extension}`;
}
