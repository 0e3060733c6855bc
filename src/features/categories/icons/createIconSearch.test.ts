import { createTranslator } from '../../../i18n/createI18n';
import { createIconSearch } from './createIconSearch';

const searchIcons = createIconSearch(createTranslator('en'));

function listIconNames(query: string) {
  return searchIcons(query).flatMap(section => section.icons.map(icon => icon.name));
}

it('lists only the curated icons for a blank query', () => {
  expect(listIconNames(' ')).toHaveLength(108);
});

it.each(['Coffee', 'cafe', '커피', 'コーヒー', 'こーひー'])(
  'finds the coffee icon first for %s',
  query => {
    expect(listIconNames(query)[0]).toBe('coffee');
  },
);

it('finds an uncurated icon by the words of its name', () => {
  expect(listIconNames('launch rocket')).toEqual(['rocket-launch', 'rocket-launch-outline']);
});

it('lists a curated icon once', () => {
  expect(listIconNames('laptop').filter(name => name === 'laptop')).toHaveLength(1);
});

it('lists no section if nothing matches', () => {
  expect(searchIcons('qqqq')).toEqual([]);
});
