/**
 * Two Bloom filters of a normalized text. If the text contains a term, it has every bit of the
 * term's signature, so search rejects most items by integer tests without reading their text.
 * Signatures are stored: changing the hashing requires a migration.
 */
export interface TextSignature {
  characterBits: number;
  pairBits: number;
}

/** Each filter has 52 bits, which a double holds exactly. Bitwise operators take only 32. */
const HALF_BIT_COUNT = 26;
const HASH_MULTIPLIER = 0x9e3779b1;
const FIRST_LETTER_CODE = 'a'.charCodeAt(0);

/**
 * Each of a to z has a bit of its own, and other ASCII characters have none. All other characters
 * share the high half, so Latin text never passes for a kanji.
 */
function getCharacterBit(code: number): number | null {
  if (code >= 0x80) {
    return HALF_BIT_COUNT + (code % HALF_BIT_COUNT);
  }
  const letterIndex = code - FIRST_LETTER_CODE;
  return letterIndex >= 0 && letterIndex < HALF_BIT_COUNT ? letterIndex : null;
}

function getPairBit(firstCode: number, secondCode: number): number {
  return (Math.imul((firstCode << 16) | secondCode, HASH_MULTIPLIER) >>> 16) % (2 * HALF_BIT_COUNT);
}

function buildBitSet(elementCount: number, getBit: (index: number) => number | null): number {
  let lowBits = 0;
  let highBits = 0;
  for (let index = 0; index < elementCount; index++) {
    const bit = getBit(index);
    if (bit === null) continue;
    if (bit < HALF_BIT_COUNT) {
      lowBits |= 1 << bit;
    } else {
      highBits |= 1 << (bit - HALF_BIT_COUNT);
    }
  }
  return highBits * 2 ** HALF_BIT_COUNT + lowBits;
}

export function computeSignature(text: string): TextSignature {
  return {
    characterBits: buildBitSet(text.length, index => getCharacterBit(text.charCodeAt(index))),
    pairBits: buildBitSet(text.length - 1, index =>
      getPairBit(text.charCodeAt(index), text.charCodeAt(index + 1)),
    ),
  };
}

/** Returns whether every text that has the term's signature contains the term. */
export function isSignatureExact(term: string): boolean {
  return /^[a-z]$/.test(term);
}
