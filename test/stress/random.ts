import fc from 'fast-check';

export type Random = ReturnType<typeof createRandom>;

// The parameters of the Park-Miller generator. Their product is exact in a double.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** `seed` must be a positive integer. */
export function createRandom(seed: number) {
  let state = seed;

  /** Includes both ends. */
  function getInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  function getBoolean(truePercentage = 50): boolean {
    return getInteger(1, 100) <= truePercentage;
  }

  return {
    getInteger,
    getBoolean,
    /** Returns undefined for an empty array. */
    pickElement: <Element>(elements: readonly Element[]) =>
      elements[getInteger(0, elements.length - 1)],
    pickSubset: <Element>(elements: readonly Element[], percentage = 50) =>
      elements.filter(() => getBoolean(percentage)),
    sampleArbitrary: <Value>(arbitrary: fc.Arbitrary<Value>) =>
      fc.sample(arbitrary, { seed: getInteger(0, MODULUS), numRuns: 1, unbiased: true })[0],
  };
}
