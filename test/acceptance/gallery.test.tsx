import { screen } from '@testing-library/react-native';

import { buildField, insertCategory, insertItem, writePhoto } from '../builders';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

async function renderGallery(items) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Gear', [buildField('Photos', 'photo')]);
  for (const { title, day = '2027-01-09', ...overrides } of items) {
    const photo = { ...(await writePhoto(context)), createdAt: Date.parse(day) };
    await insertItem(context, category, { Title: title, Photos: [photo] }, overrides);
  }
  await renderApp(context);
  await openTab('Settings');
  await pressButton(/^Photo gallery/);
}

it('says where photos come from when there are none', async () => {
  await renderGallery([]);

  expect(screen.getByText('Photos that you add to items appear here.')).toBeOnTheScreen();
});

it('lists photos by month, newest first', async () => {
  await renderGallery([
    { title: 'Tent', day: '2026-11-30' },
    { title: 'Stove', day: '2027-01-02' },
  ]);

  const headings = screen.getAllByRole('heading', { name: /\d{4}$/ });

  expect(headings.map(heading => heading.props.children)).toEqual([
    'January 2027',
    'November 2026',
  ]);
});

it('marks the photo of a trashed item', async () => {
  await renderGallery([{ title: 'Tent', deletedAt: Date.parse('2027-01-08') }]);

  expect(screen.getByRole('button', { name: 'Photo of Tent, in Trash' })).toHaveTextContent(
    /Trash/,
  );
});

it('links a full-screen photo to its item', async () => {
  await renderGallery([{ title: 'Tent' }]);
  await pressButton('Photo of Tent');

  await pressButton('View item');

  expect(screen.getByRole('heading', { name: 'Tent' })).toBeOnTheScreen();
});
