import fc from 'fast-check';

import { computeSignature, isSignatureExact } from './textSignature';

const textArbitrary = fc.string({ unit: 'binary', maxLength: 6 });

it.each(['characterBits', 'pairBits'])('gives a text all the %s of any substring', name => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, textArbitrary, (prefix, term, suffix) => {
      const termBits = BigInt(computeSignature(term)[name]);
      const textBits = BigInt(computeSignature(prefix + term + suffix)[name]);

      expect(Number(textBits & termBits)).toBe(Number(termBits));
    }),
  );
});

it('shares no character bit between Latin text and a kanji', () => {
  const latinBits = BigInt(computeSignature('abcdefghijklmnopqrstuvwxyz 0123456789').characterBits);

  expect(Number(latinBits & BigInt(computeSignature('茶').characterBits))).toBe(0);
});

it('gives a text the bit of an exact term only if it contains the term', () => {
  const termArbitrary = fc.string({ minLength: 1, maxLength: 1 }).filter(isSignatureExact);
  fc.assert(
    fc.property(
      fc.string({ size: 'medium' }),
      textArbitrary,
      termArbitrary,
      (ascii, other, term) => {
        const textBits = BigInt(computeSignature(ascii + other).characterBits);
        const termBits = BigInt(computeSignature(term).characterBits);

        expect((textBits & termBits) === termBits).toBe((ascii + other).includes(term));
      },
    ),
  );
});
