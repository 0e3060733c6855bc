import { buildFileName } from './fileName';

it.each([
  ['김치 冷蔵庫 café', '김치 冷蔵庫 café.pdf'],
  ['../../data/keepist', 'data keepist.pdf'],
  ['50% off? <b>#1', '50 off b 1.pdf'],
  ['Two\nlines', 'Two lines.pdf'],
  ['...', 'Keepist.pdf'],
])('names a file for %j', (title, expected) => {
  expect(buildFileName(title, 'pdf')).toBe(expected);
});

it('keeps a long Korean name within 255 bytes when it is decomposed', () => {
  const fileName = buildFileName('닭'.repeat(120), 'pdf');

  expect(new TextEncoder().encode(fileName.normalize('NFD')).length).toBeLessThanOrEqual(255);
});
