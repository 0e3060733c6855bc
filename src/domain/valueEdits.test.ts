import type { FieldValues } from './fieldValue';
import { mergeValueEdits } from './valueEdits';

function buildNoteValues(text: string | null): FieldValues {
  return text === null ? {} : { note: { type: 'text', text } };
}

it.each([
  {
    name: 'keeps a stored change to an unedited field',
    stored: 'B',
    base: 'A',
    edited: 'A',
    expected: 'B',
  },
  { name: 'keeps a stored addition', stored: 'B', base: null, edited: null, expected: 'B' },
  { name: 'keeps a stored removal', stored: null, base: 'A', edited: 'A', expected: null },
  {
    name: 'prefers an edit to a stored change',
    stored: 'B',
    base: 'A',
    edited: 'C',
    expected: 'C',
  },
  { name: 'applies a removal', stored: 'A', base: 'A', edited: null, expected: null },
])('$name', ({ stored, base, edited, expected }) => {
  const values = mergeValueEdits(
    buildNoteValues(stored),
    buildNoteValues(base),
    buildNoteValues(edited),
  );

  expect(values).toEqual(buildNoteValues(expected));
});
