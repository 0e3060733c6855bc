import { screen } from '@testing-library/react-native';

import { getSettings } from '../../src/features/settings/operations/getSettings';
import { updateSettings } from '../../src/features/settings/operations/updateSettings';
import { readStoredData, writeJpegPhoto } from '../backup/backupSteps';
import { readJsonEntry } from '../backup/editArchive';
import { storeTab } from '../backup/recordBuilders';
import { enterPassword, openBackupScreen, pickOnNewInstall } from '../backup/screenActions';
import { buildField, insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { pressButton, pressDialogButton, toggleSwitch, typeText } from '../userActions';

async function createDevice() {
  const context = await createTestContext();
  const books = await insertCategory(context, 'Books', [buildField('Photos', 'photo')]);
  const food = await insertCategory(context, 'Food');
  await insertItem(context, books, { Title: 'Kokoro', Photos: [await writeJpegPhoto(context)] });
  await insertItem(context, books, { Title: 'Dune' });
  await insertItem(context, food, { Title: 'Tofu' });
  await storeTab(context, {
    name: 'Fridge',
    conditions: [{ operator: 'inCategory', categoryId: food.id }],
  });
  return context;
}

async function openExportScreen() {
  const app = await renderApp(await createDevice());
  await openBackupScreen();
  await pressButton('Export a backup');
  return app;
}

async function typePasswords(password, repeatedPassword) {
  await toggleSwitch('Protect with a password');
  await typeText('Password', password);
  await typeText('Repeat password', repeatedPassword);
}

it('restores an encrypted export on a wiped app, after refusing a wrong password', async () => {
  const source = await openExportScreen();
  await typePasswords('correct horse', 'correct horse');
  await pressButton('Export 3 items');
  await screen.unmountAsync();

  const target = await pickOnNewInstall(source.services.shareSheet.sharedFiles[0].content);
  await enterPassword('wrong horse');
  expect(screen.getByText('Incorrect password')).toBeOnTheScreen();
  await enterPassword('correct horse');
  await pressButton('Restore');

  expect(screen.getByText('3 items, 1 photo, 2 categories, 1 tab')).toBeOnTheScreen();
  expect(await readStoredData(target)).toEqual(await readStoredData(source));
});

it('counts only the items of the chosen category in the manifest', async () => {
  const { services } = await openExportScreen();
  await pressButton('Chosen categories');
  await pressButton('Books');
  await pressButton('Done');

  await pressButton('Export 2 items');

  const manifest = readJsonEntry(services.shareSheet.sharedFiles[0].content, 'manifest.json');
  expect(manifest.counts).toEqual({ categories: 1, items: 2, photos: 1 });
});

it('exports a saved tab as a partial backup', async () => {
  const { services } = await openExportScreen();
  await pressButton('A saved tab');
  await pressButton('Fridge');

  await pressButton('Export 1 item');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { name: 'Keepist partial backup 2027-01-09.ist' },
  ]);
});

it.each([
  ['secret', 'secert', 'The passwords don’t match'],
  ['', '', 'This is required'],
])('does not export with the passwords %j and %j', async (password, repeatedPassword, message) => {
  const { services } = await openExportScreen();
  await typePasswords(password, repeatedPassword);

  await pressButton('Export 3 items');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

it('saves the backup through the save dialog', async () => {
  const { services } = await openExportScreen();
  await pressButton('Export 3 items');

  await pressButton('Save to files');

  expect(services.documentPicker.savedFiles).toMatchObject([
    { name: 'Keepist backup 2027-01-09.ist' },
  ]);
});

it('says how many photos were left out', async () => {
  const { services } = await openExportScreen();
  await services.fileSystem.remove('/sandbox/data/photos');

  await pressButton('Export 3 items');

  expect(screen.getByText(/^1 photo was left out/)).toBeOnTheScreen();
});

it('returns to the form when the export is cancelled', async () => {
  const { services } = await openExportScreen();
  jest
    .spyOn(services.zip, 'createArchive')
    .mockImplementation(
      () =>
        new Promise((_, reject) => (services.zip.cancel = () => reject(new Error('Cancelled')))),
    );
  await pressButton('Export 3 items');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Export 3 items' })).toBeOnTheScreen();
  expect(screen.queryByText('Creating backup…')).not.toBeOnTheScreen();
});

it('reports low storage and shares nothing', async () => {
  const { services } = await openExportScreen();
  services.fileSystem.setFreeSpace(1000);

  await pressButton('Export 3 items');

  expect(screen.getByText(/isn’t enough storage/)).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

describe('the time of the last full export', () => {
  const readExportTime = async app => (await getSettings(app)).lastFullExportAt;

  it('is set once the file is shared', async () => {
    const app = await openExportScreen();

    await pressButton('Export 3 items');

    expect(await readExportTime(app)).toBe(app.services.clock.now());
  });

  it('is not set if the share sheet is dismissed', async () => {
    const app = await openExportScreen();
    app.services.shareSheet.outcome = 'dismissed';

    await pressButton('Export 3 items');

    expect(await readExportTime(app)).toBeNull();
  });

  it.each(['Share', 'Save to files'])('is set by %s after a dismissal', async label => {
    const app = await openExportScreen();
    app.services.shareSheet.outcome = 'dismissed';
    await pressButton('Export 3 items');
    app.services.shareSheet.outcome = 'delivered';

    await pressButton(label);

    expect(await readExportTime(app)).toBe(app.services.clock.now());
  });

  it.each([
    ['Yes', true],
    ['Not yet', false],
  ])('follows the answer %j if the system reports no outcome', async (answer, isSet) => {
    const app = await openExportScreen();
    app.services.shareSheet.outcome = 'unknown';
    await pressButton('Export 3 items');

    await pressDialogButton(answer);

    expect(await readExportTime(app)).toBe(isSet ? app.services.clock.now() : null);
  });

  it('is not set by a partial backup', async () => {
    const app = await openExportScreen();
    await pressButton('A saved tab');
    await pressButton('Fridge');

    await pressButton('Export 1 item');

    expect(await readExportTime(app)).toBeNull();
  });
});

it.each([
  [null, 'No full backup yet'],
  [Date.parse('2026-12-28T12:00:00Z'), 'Last full export 12 days ago'],
])('shows the export time %p as %j', async (lastFullExportAt, name) => {
  const context = await createTestContext();
  await updateSettings(context, { lastFullExportAt });
  await renderApp(context);

  await openBackupScreen();

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
