import { createTranslator } from './createI18n';
import { translateIssue } from './translateIssue';

it.each([
  ['en', { code: 'invalidEmail' }, 'Enter an address like name@example.com'],
  ['en', { code: 'tooLong', params: { max: 50000 } }, 'Use 50,000 characters or fewer'],
  ['ja', { code: 'tooManyDecimals', params: { max: 2 } }, '小数点以下は2桁までです'],
])('translates to %s the issue %j', (language, issue, expected) => {
  expect(translateIssue(createTranslator(language), issue)).toBe(expected);
});
