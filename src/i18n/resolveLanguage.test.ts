import { resolveLanguage } from './resolveLanguage';

it.each([
  ['ja', ['ko'], 'ja'],
  ['system', ['ko', 'en'], 'ko'],
  ['system', ['de', 'ja', 'en'], 'ja'],
  ['system', ['de'], 'en'],
  ['system', [], 'en'],
])('resolves the setting %s with device languages %j to %s', (setting, languageCodes, expected) => {
  expect(resolveLanguage(setting, { languageCodes })).toBe(expected);
});
