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

/** ASCII and other characters use separate halves, so Latin text never passes for a kanji. */
function getCharacterBit(code: number): number {
  return (code % HALF_BIT_COUNT) + (code < 0x80 ? 0 : HALF_BIT_COUNT);
}

function getPairBit(firstCode: number, secondCode: number): number {
  return (Math.imul((firstCode << 16) | secondCode, HASH_MULTIPLIER) >>> 16) % (2 * HALF_BIT_COUNT);
}

function buildBitSet(elementCount: number, getBit: (index: number) => number): number {
  let lowBits = 0;
  let highBits = 0;
  for (let index = 0; index < elementCount; index++) {
    const bit = getBit(index);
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
