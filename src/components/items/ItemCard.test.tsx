import { fireEvent, screen } from '@testing-library/react-native';

import { buildAmount, buildField, buildValues, insertCategory } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { renderComponent } from '../../../test/renderComponent';
import { ItemCard } from './ItemCard';

const ON_CARD = { isShownOnCard: true };

async function renderCard(fields, valuesByLabel, itemOverrides = {}) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Food', fields);
  const item = {
    id: 'miso',
    categoryId: category.id,
    title: 'Miso',
    coverPhotoId: null,
    values: buildValues(category, valuesByLabel),
    deletedAt: null,
    ...itemOverrides,
  };
  const onLongPress = jest.fn();
  await renderComponent(<ItemCard item={item} onLongPress={onLongPress} />, context);
  return { card: screen.getByRole('button'), onLongPress };
}

it('reads as its title, category, values and due badge', async () => {
  const { card } = await renderCard(
    [buildField('Stored in', 'text', ON_CARD), buildField('Expiry', 'alertDate', ON_CARD)],
    { 'Stored in': 'Fridge', Expiry: '2027-01-11' },
  );

  expect(card).toHaveAccessibleName('Miso, Food, Fridge · Jan 11, In 2 days');
});

it.each([
  [4500, 'KRW', '₩4,500'],
  [980, 'JPY', '¥980'],
  [1249.99, 'USD', '$1,249.99'],
])('shows %d %s as %s', async (amount, currency, expectedText) => {
  await renderCard([buildField('Price', 'amount', ON_CARD)], {
    Price: buildAmount(amount, currency),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('names a switch beside its state', async () => {
  await renderCard([buildField('Opened', 'switch', ON_CARD)], {});

  expect(screen.getByText('Opened: Off')).toBeOnTheScreen();
});

it.each([
  ['2027-01-06', 'Miso, Food, 3 days ago'],
  ['2025-01-06', 'Miso, Food'],
])('with the alert date %s reads %j', async (day, expectedName) => {
  const { card } = await renderCard([buildField('Expiry', 'alertDate')], { Expiry: day });

  expect(card).toHaveAccessibleName(expectedName);
});

it.each([
  ['2027-01-07T12:00:00Z', 'Miso, Food, Deleted Jan 7, 28 days left'],
  ['2026-12-01T12:00:00Z', 'Miso, Food, Deleted Dec 1, Deleting soon'],
])('trashed at %s reads %j', async (time, expectedName) => {
  const { card } = await renderCard([], {}, { deletedAt: Date.parse(time) });

  expect(card).toHaveAccessibleName(expectedName);
});

it('renders an item whose category has been deleted', async () => {
  const { card } = await renderCard([], {}, { categoryId: 'deleted' });

  expect(card).toHaveAccessibleName('Miso');
});

it('offers its long press to screen readers', async () => {
  const { card, onLongPress } = await renderCard([], {});

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

  expect(onLongPress).toHaveBeenCalledWith('miso');
});
