import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { editEntries } from '../../test/backup/editArchive';
import { FIXTURE_PASSWORD, getFixturePath, readFixture } from '../../test/fixtures/readFixture';
import { defineScenes, expect, pickFiles, pressDialogButton, receiveFile } from '../support';
import { pressUntilVisible } from '../support/pressUntilVisible';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last();
}

function getText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first();
}

function createFileWithoutPhotos() {
  const bytes = editEntries(readFixture('backup-v1.ist'), entries => {
    for (const name of Object.keys(entries).filter(entryName => entryName.endsWith('.jpg'))) {
      delete entries[name];
    }
  });
  return { name: 'backup.ist', mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

defineScenes('backup with data', { dataset: 'sample' }, async ({ page, t, capture }) => {
  await page.getByRole('tab', { name: t('navigation.tabs.Settings') }).click();
  await getButton(page, t('backup.title')).click();
  await expect(getText(page, t('backup.menu.cloudTitle'))).toBeVisible();
  await capture('backup-start');

  await getButton(page, t('backup.menu.export')).click();
  await expect(getText(page, t('backup.export.trashNote'))).toBeVisible();
  await capture('backup-export');
  await page.getByRole('radio', { name: t('backup.export.tab') }).click();
  await capture('backup-export-tabs');
  await getButton(page, t('common.cancel')).click();
  await page.getByRole('radio', { name: t('backup.export.categories') }).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await capture('backup-export-categories');
  await getButton(page, t('common.done')).click();

  await page.getByRole('switch', { name: t('backup.export.usePassword') }).click();
  const repeatedPassword = page.getByLabel(t('backup.export.repeatPassword'), { exact: true });
  await page.getByLabel(t('backup.password'), { exact: true }).fill(FIXTURE_PASSWORD);
  await repeatedPassword.fill('other');
  await repeatedPassword.blur();
  await capture('backup-export-password');
  await repeatedPassword.fill(FIXTURE_PASSWORD);
  const file = await receiveFile(page.getByRole('button', { name: /\d/ }).last());
  await expect(getText(page, t('backup.export.readyTitle'))).toBeVisible();
  await capture('backup-export-result');
  await getButton(page, t('common.done')).click();

  await getButton(page, t('backup.menu.restore')).click();
  const buffer = readFileSync(file.path);
  await pickFiles(getButton(page, t('common.chooseFile')), {
    name: file.name,
    mimeType: 'application/octet-stream',
    buffer,
  });
  await page.getByRole('alertdialog').getByLabel(t('backup.password')).fill(FIXTURE_PASSWORD);
  await pressDialogButton(page, t('backup.restore.unlock'));
  await expect(getText(page, t('backup.restore.mode'))).toBeVisible();
  await capture('backup-restore-review');
  await page.getByRole('radio', { name: t('backup.restore.replace') }).click();
  await getButton(page, t('backup.restore.replaceAction')).click();
  await capture('backup-restore-replace');
  await pressDialogButton(page, t('common.cancel'));

  await pickFiles(getButton(page, t('common.chooseAnotherFile')), createFileWithoutPhotos());
  await getButton(page, t('backup.restore.mergeAction')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('backup-restore-damaged-photos');
  await pressDialogButton(page, t('backup.restore.skipDamaged', { count: 2 }));
  await expect(getText(page, t('backup.result.title'))).toBeVisible();
  await capture('backup-restore-merged');
});

defineScenes('backup on a new install', { dataset: 'empty' }, async ({ page, t, capture }) => {
  await page.getByRole('tab', { name: t('navigation.tabs.Settings') }).click();
  await getButton(page, t('backup.title')).click();
  await expect(getText(page, t('backup.status.neverMessage'))).toBeVisible();
  await capture('backup-never');
  await getButton(page, t('backup.menu.export')).click();
  await capture('backup-export-empty');
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('backup.menu.restore')).click();
  await capture('backup-restore-pick');
  await pickFiles(getButton(page, t('common.chooseFile')), getFixturePath('photo-1.jpg'));
  await expect(getText(page, t('errors.backupNotRecognized'))).toBeVisible();
  await capture('backup-restore-refused');

  await pickFiles(
    getButton(page, t('common.chooseAnotherFile')),
    getFixturePath('backup-v1-encrypted.ist'),
  );
  const password = page.getByRole('alertdialog').getByLabel(t('backup.password'));
  await password.fill('wrong');
  await pressDialogButton(page, t('backup.restore.unlock'));
  await expect(getText(page, t('errors.backupWrongPassword'))).toBeVisible();
  await capture('backup-restore-wrong-password');
  await password.fill(FIXTURE_PASSWORD);
  await pressDialogButton(page, t('backup.restore.unlock'));
  await expect(getText(page, 'backup-v1-encrypted.ist')).toBeVisible();
  await capture('backup-restore-new-install');
  await getButton(page, t('backup.restore.restoreAction')).click();
  await expect(getText(page, t('backup.result.title'))).toBeVisible();
  await capture('backup-restore-result');

  await getButton(page, t('backup.result.viewItems')).click();
  await pressUntilVisible(getButton(page, 'こころ'), getButton(page, t('common.delete')));
  await getButton(page, t('common.delete')).click();
  await page.getByRole('tab', { name: t('navigation.tabs.Settings') }).click();
  await getButton(page, t('backup.title')).click();
  await capture('backup-recent');
  await getButton(page, t('backup.menu.restore')).click();
  await pickFiles(getButton(page, t('common.chooseFile')), getFixturePath('backup-v1.ist'));
  await getButton(page, t('backup.restore.mergeAction')).click();
  await expect(getButton(page, t('backup.result.restoreTrashed'))).toBeVisible();
  await capture('backup-restore-trashed');
});
