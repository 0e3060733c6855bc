import { fireEvent, screen } from '@testing-library/react-native';

import { getCategoryById } from '../../src/domain/category';
import { getItemTitle } from '../../src/domain/item';
import { trashItems } from '../../src/features/trash/operations/trashItems';
import { exportBytes, listStagingFiles, readStoredData } from '../backup/backupSteps';
import { editEntries } from '../backup/editArchive';
import { enterPassword, openBackupScreen, pickOnNewInstall } from '../backup/screenActions';
import { insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { injectFault } from '../faultInjection';
import { FIXTURE_PASSWORD, readFixture } from '../fixtures/readFixture';
import { renderApp } from '../renderApp';
import { runAndFlush } from '../timers';
import { pressButton, pressDialogButton } from '../userActions';

const plainBytes = readFixture('backup-v1.ist');
const encryptedBytes = readFixture('backup-v1-encrypted.ist');

async function createDevice() {
  const context = await createTestContext();
  const tools = await insertCategory(context, 'Tools');
  const drill = await insertItem(context, tools, { Title: 'Drill' });
  return { ...context, tools, drill };
}

async function pickFromSettings(device, content) {
  await renderApp(device);
  await openBackupScreen();
  device.services.documentPicker.queueDocument({ name: 'backup.ist', content });
  await pressButton('Restore from a backup');
  await pressButton('Choose file');
}

async function listTitles(device) {
  const { categories, items } = await readStoredData(device);
  return items.map(item => getItemTitle(getCategoryById(categories, item.categoryId), item));
}

describe('on a new install', () => {
  it('opens the file picker as soon as the screen has appeared', async () => {
    const { services } = await renderApp();
    services.documentPicker.queueDocument({ name: 'backup.ist', content: plainBytes });
    await pressButton('Restore a backup');

    await runAndFlush(() => fireEvent(screen.getByText('Choose a backup'), 'appear'));

    expect(screen.getByLabelText('Items, 2')).toBeOnTheScreen();
  });

  it('shows the restored items on Home', async () => {
    await pickOnNewInstall(plainBytes);
    await pressButton('Restore');

    await pressButton('View items');

    expect(screen.getByText('こころ')).toBeOnTheScreen();
  });

  it('schedules the alerts of the restored items', async () => {
    const { services } = await pickOnNewInstall(plainBytes);

    await pressButton('Restore');

    expect(
      services.notifications.pending.map(({ fireAt }) => new Date(fireAt).toISOString()),
    ).toEqual(['2027-02-22T08:30:00.000Z', '2027-03-01T08:30:00.000Z']);
  });

  it('asks for notification permission if the backup has alerts', async () => {
    const { services } = await pickOnNewInstall(plainBytes, {
      notificationPermission: 'undetermined',
    });

    await pressButton('Restore');

    expect(services.notifications.permissionRequestCount).toBe(1);
  });

  it('removes the decrypted files when the screen is closed', async () => {
    const app = await pickOnNewInstall(encryptedBytes);
    await enterPassword(FIXTURE_PASSWORD);

    await pressButton('Cancel');

    expect(listStagingFiles(app)).toEqual([]);
  });

  it('removes the copy of the file when the password prompt is cancelled', async () => {
    const app = await pickOnNewInstall(encryptedBytes);

    await pressDialogButton('Cancel');

    expect(listStagingFiles(app)).toEqual([]);
  });

  it.each([
    ['Restore without it', ['Guji 원두 珈琲豆', 'こころ']],
    ['Cancel', []],
  ])('follows the answer %j for a missing photo', async (answer, expectedTitles) => {
    const app = await pickOnNewInstall(
      editEntries(
        plainBytes,
        entries => delete entries[Object.keys(entries).find(name => name.endsWith('.jpg'))],
      ),
    );
    await pressButton('Restore');

    await pressDialogButton(answer);

    expect(await listTitles(app)).toEqual(expectedTitles);
  });
});

describe('on a device with data', () => {
  it('merges by default', async () => {
    const device = await createDevice();
    await pickFromSettings(device, plainBytes);

    await pressButton('Merge backup');

    expect(await listTitles(device)).toEqual(['Drill', 'Guji 원두 珈琲豆', 'こころ']);
  });

  it('offers to restore the items of the backup that are in Trash', async () => {
    const device = await createDevice();
    const bytes = await exportBytes(device);
    await trashItems(device, [device.drill.id]);
    await pickFromSettings(device, bytes);
    await pressButton('Merge backup');

    await pressButton('Restore from Trash');

    expect((await readStoredData(device)).items).toMatchObject([{ deletedAt: null }]);
  });

  it('says what Replace all removes, and that the file is a partial backup', async () => {
    const device = await createDevice();
    const bytes = await exportBytes(device, {
      scope: { kind: 'categories', categoryIds: [device.tools.id] },
    });
    await insertItem(
      device,
      device.tools,
      { Title: 'Saw' },
      { deletedAt: device.services.clock.now() },
    );
    await pickFromSettings(device, bytes);
    await pressButton('Replace all');

    await pressButton('Replace all data');

    expect(
      screen.getByText(/2 items, 1 category\. That includes 1 item in Trash\. .* with a filter/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Replace all', ['Guji 원두 珈琲豆', 'こころ']],
    ['Cancel', ['Drill']],
  ])('follows the answer %j to the confirmation', async (answer, expectedTitles) => {
    const device = await createDevice();
    await pickFromSettings(device, plainBytes);
    await pressButton('Replace all');
    await pressButton('Replace all data');

    await pressDialogButton(answer);

    expect(await listTitles(device)).toEqual(expectedTitles);
  });

  it('shows one error for a truncated file, and never offers Replace all', async () => {
    const device = await createDevice();

    await pickFromSettings(device, plainBytes.slice(0, -40));

    expect(screen.getByText(/incomplete or has been altered/)).toBeOnTheScreen();
    expect(screen.queryByText('Replace all')).not.toBeOnTheScreen();
    expect(await listTitles(device)).toEqual(['Drill']);
  });

  it('can try again after a failed commit', async () => {
    const device = await createDevice();
    await pickFromSettings(device, plainBytes);
    await injectFault(device.services, {
      pattern: /^COMMIT/,
      error: new Error('database or disk is full'),
    });
    await pressButton('Merge backup');
    await pressDialogButton('OK');

    await pressButton('Merge backup');

    expect(screen.getByText('Restore complete')).toBeOnTheScreen();
  });
});
