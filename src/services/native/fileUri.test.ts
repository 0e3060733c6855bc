import fc from 'fast-check';

import { toFilePath, toFileUri } from './fileUri';

it.each([
  ['/cache/a.pdf', 'file:///cache/a.pdf'],
  ['/cache/50% #1?.pdf', 'file:///cache/50%25%20%231%3F.pdf'],
  ['/cache/책.pdf', 'file:///cache/%EC%B1%85.pdf'],
])('encodes %s', (path, expectedUri) => {
  expect(toFileUri(path)).toBe(expectedUri);
});

it('round-trips any file name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), name => {
      expect(toFilePath(toFileUri(`/cache/${name}`))).toBe(`/cache/${name}`);
    }),
  );
});
