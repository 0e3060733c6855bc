import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { updateSettings } from '../../src/features/settings/operations/updateSettings';
import { insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { openTab, pressButton, pressDialogButton, toggleSwitch } from '../userActions';

const TRASHED_EIGHT_DAYS_AGO = { deletedAt: Date.parse('2027-01-01T12:00:00Z') };

async function renderSettings(itemOverrides) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Books');
  await insertItem(context, category, { Title: 'Kokoro' }, itemOverrides);
  const app = await renderApp(context);
  await openTab('Settings');
  return app;
}

async function chooseSetting(rowName, optionName) {
  await pressButton(rowName);
  await pressButton(optionName);
}

describe('switching to Japanese', () => {
  it('changes every menu at once', async () => {
    await renderSettings();

    await chooseSetting(/^Language/, '日本語');

    expect(screen.getByRole('button', { name: '言語, 日本語' })).toBeOnTheScreen();
    for (const name of ['ホーム', 'カテゴリ', '検索', '統計', '設定']) {
      expect(screen.getAllByText(name)[0]).toBeOnTheScreen();
    }
  });

  it('leaves the user’s text unchanged', async () => {
    await renderSettings();
    await chooseSetting(/^Language/, '日本語');

    await openTab('ホーム');

    expect(screen.getByRole('button', { name: 'Kokoro, Books' })).toBeOnTheScreen();
  });
});

it.each([
  [/^Appearance/, 'Dark', 'Appearance, Dark'],
  [/^Default currency/, /^Euro/, 'Default currency, EUR'],
  [/^Keep Trash for/, '7 days', 'Keep Trash for, 7 days'],
])('keeps the choice in %s after a relaunch', async (rowName, optionName, expectedName) => {
  const { relaunch } = await renderSettings();
  await chooseSetting(rowName, optionName);

  await relaunch();
  await openTab('Settings');

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

describe('lowering the retention', () => {
  it('says how many items the next launch will purge', async () => {
    await renderSettings(TRASHED_EIGHT_DAYS_AGO);

    await chooseSetting(/^Keep Trash for/, '7 days');

    expect(screen.getByText(/^1 item in Trash will be deleted permanently/)).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 'Keep Trash for, 30 days'],
    ['Shorten', 'Keep Trash for, 7 days'],
  ])('follows the answer %s', async (answer, expectedName) => {
    await renderSettings(TRASHED_EIGHT_DAYS_AGO);
    await chooseSetting(/^Keep Trash for/, '7 days');

    await pressDialogButton(answer);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});

it('turns Diagnostics on only when the user opts in', async () => {
  await renderSettings();
  expect(screen.getByRole('switch', { name: 'Diagnostics' })).not.toBeChecked();

  await toggleSwitch('Diagnostics');

  expect(screen.getByRole('switch', { name: 'Diagnostics' })).toBeChecked();
});

it('shows the age of the last full export', async () => {
  const context = await createTestContext();
  await updateSettings(context, { lastFullExportAt: Date.parse('2026-12-28T08:00:00Z') });
  await renderApp(context);

  await openTab('Settings');

  expect(screen.getByText('Last full export 12 days ago')).toBeOnTheScreen();
});

it('shows the version in About', async () => {
  await renderSettings();

  await pressButton('About Keepist');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});
