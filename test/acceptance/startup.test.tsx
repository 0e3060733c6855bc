import { screen } from '@testing-library/react-native';

import { listCategories } from '../../src/db/categoryRepository';
import { countItems } from '../../src/db/lists/itemListRepository';
import { sql } from '../../src/db/sql';
import { updateSettings } from '../../src/features/settings/operations/updateSettings';
import { buildField, insertCategory, insertItem, writePhoto } from '../builders';
import { createTestContext } from '../createTestContext';
import { injectFault } from '../faultInjection';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const FAILURE_TITLE = 'Keepist couldn’t start';

async function createContextWithTrashedItem() {
  const context = await createTestContext();
  await updateSettings(context, { trashRetentionDays: 7 });
  const category = await insertCategory(context, 'Books', [buildField('Cover', 'photo')]);
  const values = { Title: 'Kokoro', Cover: [await writePhoto(context)] };
  await insertItem(context, category, values, { deletedAt: context.services.clock.now() });
  return context;
}

function failNextOpen({ services }) {
  jest.spyOn(services.sqlite, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
}

function listLoggedMessages(services) {
  return services.logger.errors.map(({ message }) => message);
}

it('starts a fresh install without an error', async () => {
  const { services } = await renderApp();

  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
  expect(services.logger.errors).toEqual([]);
});

describe('Trash purge', () => {
  it('removes an item and its photos 8 days into a retention of 7', async () => {
    const { database, services, relaunch } = await renderApp(await createContextWithTrashedItem());
    services.clock.advanceDays(8);

    await relaunch();

    expect(await countItems(database, { kind: 'trash' })).toBe(0);
    expect(services.fileSystem.listFiles()).toEqual([]);
  });

  it('keeps an item and its photos 6 days into a retention of 7', async () => {
    const context = await createContextWithTrashedItem();
    context.services.clock.advanceDays(6);

    const { database, services } = await renderApp(context);

    expect(await countItems(database, { kind: 'trash' })).toBe(1);
    expect(services.fileSystem.listFiles()).toHaveLength(2);
  });

  it('logs a failure and still starts', async () => {
    const context = await createContextWithTrashedItem();
    context.services.clock.advanceDays(8);
    await injectFault(context.services, { pattern: /^\s*DELETE/ });

    const { services } = await renderApp(context);

    expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
    expect(listLoggedMessages(services)).toEqual(['Trash purge failed']);
  });
});

describe('file cleanup', () => {
  let context;

  beforeEach(async () => {
    context = await createTestContext();
    await writePhoto(context);
  });

  it('removes a photo that no item has', async () => {
    const { services } = await renderApp(context);

    expect(services.fileSystem.listFiles()).toEqual([]);
  });

  it('does not delay the first screen', async () => {
    jest.spyOn(context.services.fileSystem, 'remove').mockReturnValue(new Promise(() => {}));

    const { services } = await renderApp(context);

    expect(services.fileSystem.remove).toHaveBeenCalled();
    expect(services.splashScreen.isVisible).toBe(false);
  });

  it('logs a failure and still starts', async () => {
    await injectFault(context.services, { pattern: /^listDirectory/ });

    const { services } = await renderApp(context);

    expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
    expect(listLoggedMessages(services)).toEqual(['File cleanup failed']);
  });

  it('removes nothing if the database does not open', async () => {
    failNextOpen(context);

    const { services } = await renderApp(context);

    expect(services.fileSystem.listFiles()).toHaveLength(2);
  });
});

describe('startup failure', () => {
  it('starts with the stored data after Retry', async () => {
    const context = await createTestContext();
    await insertCategory(context, 'Books');
    failNextOpen(context);
    await renderApp(context);
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
    expect(await listCategories(context.database)).toMatchObject([{ name: 'Books' }]);
  });

  it('stays on the failure screen if Retry fails too', async () => {
    const context = await createTestContext();
    jest.spyOn(context.services.sqlite, 'open').mockRejectedValue(new Error('disk I/O error'));
    const { services } = await renderApp(context);

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Retry' })).not.toBeBusy();
    expect(listLoggedMessages(services)).toEqual(['Startup failed', 'Startup failed']);
  });

  it('uses the cached language', async () => {
    const context = await createTestContext();
    await updateSettings(context, { language: 'ko' });
    failNextOpen(context);

    await renderApp(context);

    expect(screen.getByText('Keepist를 시작하지 못했어요')).toBeOnTheScreen();
  });

  it('asks for an update if the database is from a newer version', async () => {
    const context = await createTestContext();
    await context.database.execute(sql`PRAGMA user_version = 999`);

    await renderApp(context);

    expect(screen.getByText('Keepist needs an update')).toBeOnTheScreen();
  });

  it('asks for space if the disk is full', async () => {
    const context = await createTestContext();
    await injectFault(context.services, {
      pattern: /^\s*INSERT/,
      error: new Error('database or disk is full'),
    });

    await renderApp(context);

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });
});
