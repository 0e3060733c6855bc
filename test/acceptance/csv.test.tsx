import { Buffer } from 'node:buffer';

import { screen } from '@testing-library/react-native';

import { listCategories } from '../../src/db/categoryRepository';
import { buildField, insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { listStoredValues } from '../csv/csvSteps';
import { injectFault } from '../faultInjection';
import { renderApp } from '../renderApp';
import { openTab, pressButton, pressDialogButton, toggleSwitch, typeText } from '../userActions';

const TEXT_WITH_PROBLEM = 'Name,Size\nPan,1\n,2\nPot,3';

async function pickOnNewInstall(content, { byteCount, ...options } = {}) {
  const app = await renderApp(await createTestContext(options));
  app.services.documentPicker.queueDocument({ name: 'kitchen.csv', content, byteCount });
  await pressButton('Import a CSV file');
  await pressButton('Choose file');
  return app;
}

async function openCsvScreenWithBooks() {
  const context = await createTestContext();
  const books = await insertCategory(context, 'Books', [buildField('Author', 'text')]);
  await insertItem(context, books, { Title: 'Kokoro' });
  const app = await renderApp(context);
  await openTab('Settings');
  await pressButton('CSV import & export');
  return app;
}

async function listImportedValues(app) {
  const [category] = await listCategories(app.database);
  return listStoredValues(app, category);
}

describe('import', () => {
  it('leads from a spreadsheet to its items without a correction', async () => {
    await pickOnNewInstall('Name,Brand,Price\nKettle,Brevia,$39.99');

    await pressButton('Import 1 item');
    await pressButton('View items');

    expect(
      screen.getByRole('button', { name: 'Kettle, Kitchen, Brevia · $39.99' }),
    ).toBeOnTheScreen();
  });

  it('asks for notification permission and schedules the imported alerts', async () => {
    const { services } = await pickOnNewInstall('Name,Expiry\nTofu,2027-01-20', {
      notificationPermission: 'undetermined',
    });

    await pressButton('Import');

    expect(services.notifications.permissionRequestCount).toBe(1);
    expect(services.notifications.pending).toHaveLength(1);
  });

  it('waits for an answer when day and month are ambiguous', async () => {
    const app = await pickOnNewInstall('Name,Bought\nKettle,01/02/2026');

    await pressButton('Import');
    expect(screen.getByText('Choose one to continue')).toBeOnTheScreen();
    await pressButton('Jan 2, 2026');
    await pressButton('Import');

    expect(await listImportedValues(app)).toMatchObject([{ Bought: { day: '2026-01-02' } }]);
  });

  it('lists a problem by row and column, and imports nothing', async () => {
    const { database } = await pickOnNewInstall(TEXT_WITH_PROBLEM);

    await pressButton('Import');

    expect(screen.getByText('Row 3 · Name')).toBeOnTheScreen();
    expect(await listCategories(database)).toEqual([]);
  });

  it('leaves out problem rows when the user chooses to', async () => {
    await pickOnNewInstall(TEXT_WITH_PROBLEM);

    await toggleSwitch('Leave out 1 row');
    await pressButton('Import 2 items');

    expect(screen.getByText('1 row was left out')).toBeOnTheScreen();
  });

  it('names the encoding of undecodable text, and reads it in the chosen one', async () => {
    await pickOnNewInstall(Buffer.from('Name\nCafé', 'latin1'));
    expect(screen.getByText('Can’t be read as UTF-8')).toBeOnTheScreen();

    await pressButton('Encoding');
    await pressButton('Windows-1252');

    expect(screen.getByText('Café')).toBeOnTheScreen();
  });

  it('maps a column to a field of the chosen category', async () => {
    const app = await openCsvScreenWithBooks();
    app.services.documentPicker.queueDocument({
      name: 'list.csv',
      content: 'Name,Writer\nDune,Herbert',
    });
    await pressButton('Import a CSV file');
    await pressButton('Choose file');

    await pressButton('Category, New category');
    await pressButton('Books');
    await pressButton(/^Writer, New field/);
    await pressButton('Author');
    await pressButton('Import');

    expect((await listImportedValues(app))[0]).toMatchObject({
      Title: { text: 'Dune' },
      Author: { text: 'Herbert' },
    });
  });

  it('requires a name for a new category', async () => {
    await pickOnNewInstall('Name\nKettle');

    await typeText('Category name', ' ');
    await pressButton('Import');

    expect(screen.getByText('This is required')).toBeOnTheScreen();
  });

  it('can be retried after a failed write', async () => {
    const app = await pickOnNewInstall('Name\nKettle');
    await injectFault(app.services, {
      pattern: /^INSERT .*INTO item /,
      error: new Error('database or disk is full'),
    });

    await pressButton('Import');
    await pressDialogButton('OK');
    await pressButton('Import');

    expect(await listImportedValues(app)).toHaveLength(1);
  });

  it('names the limit that a file is past', async () => {
    await pickOnNewInstall('Name\nKettle', { byteCount: 26_000_000 });

    expect(screen.getByText(/can be up to 25 MB/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('says that photos and history need a backup', async () => {
    await openCsvScreenWithBooks();

    await pressButton('Export a CSV file');

    expect(screen.getByText(/current values\. Photos and history need a backup/)).toBeOnTheScreen();
  });

  it('opens the share sheet with the category’s file', async () => {
    const { services } = await openCsvScreenWithBooks();

    await pressButton('Export a CSV file');
    await pressButton('Books, 1');

    expect(services.shareSheet.sharedFiles).toMatchObject([
      { name: 'Books 2027-01-09.csv', mimeType: 'text/csv' },
    ]);
  });

  it('saves the file', async () => {
    const { services } = await openCsvScreenWithBooks();
    await pressButton('Export a CSV file');
    await pressButton('Books, 1');

    await pressButton('Save to files');

    expect(services.documentPicker.savedFiles).toMatchObject([{ name: 'Books 2027-01-09.csv' }]);
  });
});
