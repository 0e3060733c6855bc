import fc from 'fast-check';

import { decodeEntities } from '../../../../test/pdf/renderedPdf';
import { html } from './html';

const markupArbitrary = fc.constantFrom('<', '>', '"', "'", '&', '&#60;', '</style>', '<!--', '$&');
const textArbitrary = fc.string({
  unit: fc.oneof(markupArbitrary, fc.string({ unit: 'binary', maxLength: 3 })),
});

it('leaves no markup character in any text', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(html`${text}`.source).not.toMatch(/[<>"']|&(?!#\d+;)/);
    }),
  );
});

it('escapes any text without losing a character', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(decodeEntities(html`${text}`.source)).toBe(text);
    }),
  );
});

it('escapes the text of a nested template once', () => {
  expect(html`<p>${html`<b>${'A & B'}</b>`}</p>`.source).toBe('<p><b>A &#38; B</b></p>');
});

it('escapes text inside nested arrays', () => {
  expect(html`${['<', [html`<br />`, '>']]}`.source).toBe('&#60;<br />&#62;');
});

it.each([
  [false, ''],
  [null, ''],
  [undefined, ''],
  [0, '0'],
])('prints %p as %p', (value, expected) => {
  expect(html`${value}`.source).toBe(expected);
});
