import fc from 'fast-check';

import { computeSignature } from './textSignature';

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
