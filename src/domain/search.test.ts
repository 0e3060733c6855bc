import { getTabFilter } from './savedTab';
import { buildSearchQuery, buildSearchTab, cleanSearchText, validateSearchText } from './search';

const TODAY = '2027-01-09';

it.each([
  ['  green   tea ', 'green tea'],
  ['緑茶\u3000セット', '緑茶 セット'],
  [' \n', ''],
  ['\u0301', ''],
])('cleans the typed text %j to %j', (typedText, expectedText) => {
  expect(cleanSearchText(typedText)).toBe(expectedText);
});

it.each([
  [100, null],
  [101, { code: 'tooLong', params: { max: 100 } }],
])('validates a text of %i characters', (length, expectedIssue) => {
  expect(validateSearchText('🍵'.repeat(length))).toEqual(expectedIssue);
});

it.each([null, 'food'])('gives a search and its tab one filter for categoryId %s', categoryId => {
  const search = { text: 'green tea', categoryId };

  expect(getTabFilter(buildSearchTab(search), TODAY)).toEqual(
    buildSearchQuery(search, TODAY).filter,
  );
});

it('shortens the name of the tab to 40 characters', () => {
  expect(buildSearchTab({ text: '🍵'.repeat(41), categoryId: null }).name).toBe('🍵'.repeat(40));
});
