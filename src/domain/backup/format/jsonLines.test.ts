import fc from 'fast-check';

import { createArrayDecoder, createArrayEncoder } from './jsonLines';

const MAX_RECORD_BYTE_COUNT = 16 * 1024 * 1024;

function encodeArray(elements) {
  const encoder = createArrayEncoder();
  elements.forEach(encoder.addElement);
  encoder.endArray();
  return encoder.takeBytes();
}

function decodeArray(bytes, chunkByteCount = bytes.length) {
  const decoder = createArrayDecoder();
  const elements = [];
  for (let position = 0; position < bytes.length; position += chunkByteCount) {
    elements.push(...decoder.decodeChunk(bytes.subarray(position, position + chunkByteCount)));
  }
  decoder.assertComplete();
  return elements;
}

/** `["…"]` has four bytes of punctuation. */
function buildElement(byteCount) {
  return ['x'.repeat(byteCount - 4)];
}

it('writes a JSON array with one element per line', () => {
  const bytes = encodeArray([{ text: 'a\nb' }, { count: 2 }]);

  expect(new TextDecoder().decode(bytes)).toBe('[\n{"text":"a\\nb"},\n{"count":2}\n]\n');
});

it('reads what it wrote, wherever the chunks end', () => {
  const element = fc.record({ text: fc.string({ unit: 'binary' }) }, { noNullPrototype: true });
  fc.assert(
    fc.property(
      fc.array(element, { minLength: 1 }),
      fc.integer({ min: 1, max: 40 }),
      (elements, chunkByteCount) => {
        expect(decodeArray(encodeArray(elements), chunkByteCount)).toEqual(elements);
      },
    ),
  );
});

it.each([
  ['no bytes', ''],
  ['no opening bracket', '{}\n]\n'],
  ['a cut after a whole line', '[\n{},\n'],
  ['a cut inside a line', '[\n{},\n{"a'],
  ['a trailing comma', '[\n{},\n]\n'],
  ['a missing comma', '[\n{}\n{}\n]\n'],
  ['a line that is not JSON', '[\n{a}\n]\n'],
  ['text after the array', '[\n{}\n]\nnone\n'],
])('rejects %s', (_, text) => {
  expect(() => decodeArray(new TextEncoder().encode(text))).toThrow('backupDamaged');
});

it('writes and reads a record of exactly 16 MiB', () => {
  const bytes = encodeArray([buildElement(MAX_RECORD_BYTE_COUNT), {}]);

  // The first chunk ends with the record's comma.
  expect(decodeArray(bytes, MAX_RECORD_BYTE_COUNT + 3)).toHaveLength(2);
});

it('refuses to write a record over 16 MiB', () => {
  expect(() => encodeArray([buildElement(MAX_RECORD_BYTE_COUNT + 1)])).toThrow(
    'backupRecordTooLarge',
  );
});

it('rejects an oversized line before it ends', () => {
  const chunk = new Uint8Array(MAX_RECORD_BYTE_COUNT + 2);

  expect(() => createArrayDecoder().decodeChunk(chunk)).toThrow('backupRecordTooLarge');
});
