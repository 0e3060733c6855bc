import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pressButton, pressElement, submitInput, typeText } from '../userActions';
import { chooseFieldType } from './categoryActions';

async function createBooksCategory() {
  await pressButton('Create category');
  await typeText('Name', 'Books');
  await pressButton('Add field');
  await typeText('Field name', 'Rating');
  await chooseFieldType('Dropdown');
  await typeText('New choice', 'Excellent');
  await submitInput('New choice');
  await pressButton('Done');
  await pressButton('Save');
}

it('lists the first item of a new category under All', async () => {
  await renderApp();
  await createBooksCategory();

  // The category's confirmation has a second button with this name.
  await pressElement(screen.getAllByRole('button', { name: 'Add item' })[0]);
  await typeText('Title', 'Kokoro');
  await pressButton('Rating');
  await pressButton('Excellent');
  await pressButton('Save');

  expect(screen.getByRole('tab', { name: 'All, 1' })).toBeSelected();
  expect(screen.getByRole('button', { name: /^Kokoro, Books/ })).toBeOnTheScreen();
});
