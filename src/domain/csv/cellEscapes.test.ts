import fc from 'fast-check';

import { escapeCell, unescapeCell } from './cellEscapes';

it.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['+cmd', "'+cmd"],
  ['- milk', "'- milk"],
  ['@home', "'@home"],
  ['＝1', "'＝1"],
  ["'=1", "''=1"],
  ['+1 (202) 555-0100', '="+1 (202) 555-0100"'],
  ['007', '="007"'],
  ['9784101010137', '="9784101010137"'],
  ['3/4', '="3/4"'],
  ['12E3', '="12E3"'],
  ['March 1', '="March 1"'],
  ['true', '="true"'],
])('escapes %s as %s', (text, expected) => {
  expect(escapeCell(text)).toBe(expected);
});

it.each(['Kettle', '1984', "'90s mix", 'a=b'])('leaves %s unchanged', text => {
  expect(escapeCell(text)).toBe(text);
});

it('unescapes any escaped text to itself', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...`'"=+-@01 a\n`) });
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(unescapeCell(escapeCell(text))).toBe(text);
    }),
    { numRuns: 1000 },
  );
});
