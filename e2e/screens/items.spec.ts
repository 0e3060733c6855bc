import type { Page } from '@playwright/test';

import { addDays, toCalendarDay } from '../../src/domain/calendarDay';
import {
  createPhotoFile,
  defineScenes,
  expect,
  openMenu,
  pickDate,
  pickFiles,
  pressDialogButton,
} from '../support';
import { closeSheetWith } from '../support/rows';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** The name of a row continues with its value. */
function getRow(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}`) }).first();
}

function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

defineScenes('items detail', { dataset: 'sample' }, async ({ page, t, capture }) => {
  await getRow(page, 'Ethiopia Guji beans').click();
  await expect(getButton(page, t('common.edit'))).toBeVisible();
  await capture('items-detail');

  await openMenu(getButton(page, t('common.more')));
  await capture('items-detail-menu');
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('common.photoPosition', { position: 1, total: 3 })).click();
  await capture('items-detail-zoom');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('common.edit')).click();
  await expect(getInput(page, t('templates.fields.name'))).toBeVisible();
  await capture('items-editor-initial');
  await getInput(page, t('templates.fields.tags')).fill('c');
  await getInput(page, t('templates.fields.notes')).scrollIntoViewIfNeeded();
  await capture('items-editor-tags');
  await getButton(page, t('common.cancel')).click();
  await capture('items-editor-discard');
  await pressDialogButton(page, t('common.discard'));
  await getButton(page, t('common.back')).click();

  await getRow(page, 'Wireless headphones').click();
  await page
    .getByText(t('templates.fields.serialNumber'))
    .first()
    .evaluate(label => label.scrollIntoView({ block: 'center' }));
  await capture('items-detail-values');
  await getButton(page, t('common.back')).click();

  await getRow(page, 'Allergy tablets').click();
  await expect(getButton(page, t('common.edit'))).toBeVisible();
  await capture('items-detail-no-photo');

  await openMenu(getButton(page, t('common.more')));
  await getButton(page, t('common.delete')).click();
  await page.getByRole('tab', { name: t('trash.title') }).click();
  await getRow(page, 'Allergy tablets').click();
  await expect(page.getByText(t('items.trashed.title'))).toBeVisible();
  await capture('items-detail-trashed');
});

defineScenes('items editor', { dataset: 'sample' }, async ({ page, t, capture, device }) => {
  await device.setNotificationPermission('denied');
  await getButton(page, t('home.addItem')).click();
  await expect(page.getByText(t('items.editor.chooseCategory'))).toBeVisible();
  await capture('items-editor-category');

  await getButton(page, t('templates.names.electronics')).click();
  await capture('items-editor-empty');

  await getInput(page, t('templates.fields.title')).fill('Wireless headphones');
  await getButton(page, t('fields.photo.add')).click();
  await capture('items-editor-photo-source');
  const photoFiles = [await createPhotoFile(page, 210), await createPhotoFile(page, 30)];
  await pickFiles(getButton(page, t('fields.photo.choose')), photoFiles);
  await getButton(page, t('common.photoPosition', { position: 2, total: 2 })).click();
  await capture('items-editor-photo-menu');
  await getButton(page, t('fields.photo.makeCover')).click();

  await page
    .getByRole('button', {
      name: t('fields.currency.button', { label: t('templates.fields.price'), currency: '' }),
    })
    .click();
  await capture('items-editor-currency');
  await page.getByRole('radio', { name: 'USD' }).click();
  await expect(page.getByRole('searchbox')).toBeHidden();

  await getInput(page, t('templates.fields.price')).fill('279.00');
  await getInput(page, t('templates.fields.weight')).fill('254');
  await getRow(page, t('templates.fields.warrantyEnd')).click();
  await pickDate(page, addDays(toCalendarDay(Date.now()), 3));
  await capture('items-editor-filled');

  await getRow(page, t('templates.fields.condition')).click();
  const choice = page.getByRole('radio', { name: t('templates.choices.good') });
  await expect(choice).toBeVisible();
  await capture('items-editor-dropdown');
  await closeSheetWith(choice);

  await getInput(page, t('templates.fields.supportEmail')).fill('abc');
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('validation.invalidEmail'))).toBeInViewport();
  await capture('items-editor-errors');

  await getRow(page, t('items.editor.category')).click();
  await page.getByRole('radio', { name: t('templates.names.books') }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('items-editor-switch-category');
  await pressDialogButton(page, t('items.editor.switchConfirm'));

  await device.setDiskFull(true);
  await getButton(page, t('fields.photo.add')).click();
  await getButton(page, t('fields.photo.take')).click();
  await expect(page.getByText(t('errors.storageFull'))).toBeVisible();
  await capture('items-editor-disk-full');
});

defineScenes('items missing data', { dataset: 'empty' }, async ({ page, t, capture, device }) => {
  await page.getByRole('tab', { name: t('navigation.tabs.Search') }).click();
  await getButton(page, t('home.noItems.action')).click();
  await expect(page.getByText(t('items.editor.noCategoriesTitle'))).toBeVisible();
  await capture('items-editor-no-categories');
  await getButton(page, t('common.cancel')).click();

  await page.getByRole('tab', { name: t('navigation.tabs.Home') }).click();
  await getButton(page, t('templates.names.food')).click();
  await getButton(page, t('common.save')).click();
  await getButton(page, t('home.noItems.action')).click();
  await getInput(page, t('templates.fields.name')).fill('Oat milk');
  await getRow(page, t('templates.fields.expiry')).click();
  await pickDate(page, addDays(toCalendarDay(Date.now()), 5));
  await getButton(page, t('fields.photo.add')).click();
  await pickFiles(getButton(page, t('fields.photo.choose')), [await createPhotoFile(page)]);
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('items.editor.created'))).toBeVisible();

  await device.deleteFiles();
  await getRow(page, 'Oat milk').click();
  await expect(getButton(page, t('common.edit'))).toBeVisible();
  await expect(page.getByRole('img', { name: t('common.photoMissing') })).toBeVisible();
  await capture('items-detail-missing-photo');

  // The alert fires after the menu opens, because its banner covers the header.
  await openMenu(getButton(page, t('common.more')));
  await device.advanceClock({ days: 3 });
  await getButton(page, t('common.delete')).click();
  await page.getByRole('tab', { name: t('trash.title') }).click();
  await getButton(page, t('trash.emptyTrash')).click();
  await pressDialogButton(page, t('common.delete'));
  await expect(page.getByText(t('trash.noItems'))).toBeVisible();
  await page.getByTestId('notification-banner').click();
  await expect(page.getByText(t('items.missing.title'))).toBeVisible();
  await capture('items-detail-missing');
});
