import fc from 'fast-check';

import { createValueArbitrary } from '../../test/arbitraries';
import { buildField } from '../../test/builders';
import { FIELD_TYPES } from './field';
import { createEmptyDraft, parseDraft, toDraft } from './fieldDraft';

const GERMAN_SEPARATORS = { decimalSeparator: ',', groupingSeparator: '.' };

const parseInGermany = draft => parseDraft(draft, GERMAN_SEPARATORS);

it.each(FIELD_TYPES)('parses an empty %s draft as no value', type => {
  const draft = createEmptyDraft(buildField('Field', type), 'USD');

  expect(parseInGermany(draft)).toEqual({ isValid: true, value: null });
});

it.each(FIELD_TYPES)('keeps any %s value through a draft', type => {
  fc.assert(
    fc.property(createValueArbitrary(type), value => {
      expect(parseInGermany(toDraft(value, GERMAN_SEPARATORS))).toEqual({ isValid: true, value });
    }),
  );
});

it.each([
  ['url', 'example.com/shop', 'https://example.com/shop'],
  ['url', 'example.com:8080', 'https://example.com:8080'],
  ['url', 'HTTP://example.com/A', 'http://example.com/A'],
  ['phone', '０３ー５５５０ー０１００', '03-5550-0100'],
  ['email', ' shop＠example.com ', 'shop@example.com'],
  ['text', ' a\0b ', 'ab'],
])('stores the %s text %j as %j', (type, text, expected) => {
  expect(parseInGermany({ type, text }).value).toEqual({ type, text: expected });
});

it.each([
  ['email', 'abc', 'invalidEmail'],
  ['email', 'a b@example.com', 'invalidEmail'],
  ['email', 'a@example..com', 'invalidEmail'],
  ['url', 'ftp://example.com', 'invalidUrl'],
  ['url', 'javascript:alert(1)', 'invalidUrl'],
  ['url', 'mailto:a@example.com', 'invalidUrl'],
  ['url', 'tel:5550100', 'invalidUrl'],
  ['url', 'my shop', 'invalidUrl'],
  ['url', 'https://', 'invalidUrl'],
  ['phone', '123', 'invalidPhone'],
  ['phone', '1'.repeat(21), 'invalidPhone'],
  ['phone', '555-CALL', 'invalidPhone'],
  ['phone', '----', 'invalidPhone'],
  ['amount', '-1', 'negativeAmount'],
])('rejects the %s text %j as %s', (type, text, expectedCode) => {
  expect(parseInGermany({ type, text, currency: 'EUR' }).issue.code).toBe(expectedCode);
});

it('rejects text above 50,000 characters', () => {
  const result = parseInGermany({ type: 'text', text: 'a'.repeat(50_001) });

  expect(result.issue).toEqual({ code: 'tooLong', params: { max: 50_000 } });
});

it('saves text left in the tag input as tags', () => {
  const result = parseInGermany({
    type: 'tags',
    tags: ['coffee'],
    pendingText: 'light roast, 원두',
  });

  expect(result.value.tags).toEqual(['coffee', 'light roast', '원두']);
});

it('treats tags that differ by case or spacing as one', () => {
  const result = parseInGermany({ type: 'tags', tags: ['camping'], pendingText: 'Camping ' });

  expect(result.value.tags).toEqual(['camping']);
});
