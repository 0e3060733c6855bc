import { screen } from '@testing-library/react-native';

import { listCategoryItemIds, listItemRecords } from '../../src/db/items/readItems';
import { buildField, buildValues } from '../builders';
import { createTestContext } from '../createTestContext';
import { setTimeZone } from '../timeZone';
import { pickDate, pressButton, submitInput, typeText } from '../userActions';
import { renderNewItemEditor } from './itemActions';

it('shows a date picked in Seoul as the same day in Los Angeles', async () => {
  setTimeZone('Asia/Seoul');
  const { relaunch } = await renderNewItemEditor([
    buildField('Bought', 'date', { isShownOnCard: true }),
  ]);
  await typeText('Title', 'Kettle');
  await pickDate(/^Bought/, '2027-03-01');
  await pressButton('Save');

  setTimeZone('America/Los_Angeles');
  await relaunch();

  expect(screen.getByText('Mar 1')).toBeOnTheScreen();
  await pressButton('Kettle');
  expect(screen.getByText('Mar 1, 2027')).toBeOnTheScreen();
  await pressButton('Edit');
  expect(screen.getByRole('button', { name: 'Bought, Mar 1, 2027' })).toBeOnTheScreen();
});

it('keeps 2,75 typed in Germany as 2.75 after a second save', async () => {
  const context = await createTestContext({
    locale: { regionCode: 'DE', decimalSeparator: ',', groupingSeparator: '.' },
  });
  const { database, category } = await renderNewItemEditor(
    [buildField('Weight', 'number', { isShownOnCard: true })],
    context,
  );
  await typeText('Title', 'Kettle');
  await typeText('Weight', '2,75');
  await pressButton('Save');

  await pressButton(/2,75/);
  await pressButton('Edit');
  await pressButton('Save');

  expect(screen.getByText('2,75')).toBeOnTheScreen();
  expect(
    await listItemRecords(database, await listCategoryItemIds(database, category.id)),
  ).toMatchObject([{ values: buildValues(category, { Weight: 2.75 }), changes: [] }]);
});

it.each([
  ['4500', 'KRW', '₩4,500'],
  ['980', 'JPY', '¥980'],
  ['1249.99', 'USD', '$1,249.99'],
])(
  'shows %s %s as %s on the card and in detail, and as typed in the editor',
  async (text, currency, expectedText) => {
    await renderNewItemEditor([
      buildField('Price', 'amount', { isShownOnCard: true, options: { currency } }),
    ]);
    await typeText('Title', 'Kettle');
    await typeText('Price', text);

    await pressButton('Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressButton('Kettle');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressButton('Edit');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue(text);
  },
);

it('saves "camping" and "Camping " as one tag', async () => {
  await renderNewItemEditor([buildField('Tags', 'tags', { isShownOnCard: true })]);
  await typeText('Title', 'Tent');
  await typeText('Tags', 'camping');
  await submitInput('Tags');
  await typeText('Tags', 'Camping ');

  await pressButton('Save');

  expect(screen.getByText('camping')).toBeOnTheScreen();
  await pressButton('Tent');
  expect(screen.getAllByText(/camping/i)).toHaveLength(1);
});

it('saves text left in the tag input as a tag', async () => {
  await renderNewItemEditor([buildField('Tags', 'tags', { isShownOnCard: true })]);
  await typeText('Title', 'Tent');
  await typeText('Tags', '캠핑');

  await pressButton('Save');

  expect(screen.getByText('캠핑')).toBeOnTheScreen();
});
