import type { ValueOfType } from './fieldValue';

// Backups are checked against these patterns, so a stricter one would refuse stored data.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)*$/;
const PHONE_PATTERN = /^(?=.*\d)[\d +()-]{4,20}$/;
const URL_PATTERN =
  /^https?:\/\/([^\s/?#@]+@)?([^\s/\\?#@:.,]+(\.[^\s/\\?#@:.,]+)*|\[[\da-f:]+\])(:\d+)?([/?#]\S*)?$/i;
/** Digits after the colon are a port, as in `example.com:8080`, unless the name has no dot. */
const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:|^[a-z][a-z\d+.-]*:(?!\d)/i;

export function isValidEmail(text: string): boolean {
  return EMAIL_PATTERN.test(text);
}

export function isValidPhone(text: string): boolean {
  return PHONE_PATTERN.test(text);
}

export function isValidUrl(text: string): boolean {
  return URL_PATTERN.test(text);
}

/** Folds full-width input, and the dashes and direction marks that contact apps paste. */
export function normalizePhone(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
    .trim();
}

/** Adds `https://` to a host name without a scheme. Android only resolves lowercase schemes. */
export function normalizeUrl(text: string): string {
  if (SCHEME_PATTERN.test(text)) {
    return text.replace(SCHEME_PATTERN, scheme => scheme.toLowerCase());
  }
  return text.includes('.') ? `https://${text}` : text;
}

export function getPhoneDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns the URL that opens the dialer, the mail app or the browser. */
export function getLinkUrl({ type, text }: ValueOfType<'phone' | 'email' | 'url'>): string {
  switch (type) {
    case 'phone':
      return `tel:${text.replace(/[^\d+]/g, '')}`;
    case 'email':
      return `mailto:${text.split('@').map(encodeURIComponent).join('@')}`;
    case 'url':
      return text;
  }
}
