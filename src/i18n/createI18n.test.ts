import { createTranslator } from './createI18n';

it.each([
  ['en', 1, '1 item'],
  ['en', 12345, '12,345 items'],
  ['ko', 1, '항목 1개'],
])('selects the %s plural form for a count of %d', (language, count, expected) => {
  expect(createTranslator(language)('common.itemCount', { count })).toBe(expected);
});

it('groups a count with the given separators', () => {
  const t = createTranslator('en', { decimalSeparator: ',', groupingSeparator: '.' });

  expect(t('common.itemCount', { count: 12345 })).toBe('12.345 items');
});

it('keeps the language of each translator separate', () => {
  const translateKorean = createTranslator('ko');
  const translateJapanese = createTranslator('ja');

  expect(translateKorean('common.save')).toBe('저장');
  expect(translateJapanese('common.save')).toBe('保存');
});

it.each(['<b>A & B</b>', '$t(common.save)', '{{end}}', '{{- end}}', '{{', '$& $1 $$'])(
  'interpolates %s as text',
  start => {
    expect(createTranslator('en')('format.range', { start, end: 'Z' })).toBe(`${start} – Z`);
  },
);
