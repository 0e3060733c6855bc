// The parameters of the MINSTD generator. Their product stays exact in a double.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

export type Random = ReturnType<typeof createRandom>;

/** `seed` is a non-negative integer. Equal seeds produce equal sequences. */
export function createRandom(seed: number) {
  let state = (seed % (MODULUS - 1)) + 1;

  /** Returns a number from 0 up to, but not including, 1. */
  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Includes both ends. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function pickElement<Element>(elements: readonly Element[]): Element {
    const element = elements[getInteger(0, elements.length - 1)];
    if (element === undefined) {
      throw new Error('elements must not be empty');
    }
    return element;
  }

  return { getFraction, getInteger, pickElement };
}
