import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FieldType } from '../../src/domain/field';
import { defineScenes, expect, pressDialogButton } from '../support';
import { pressUntilVisible } from '../support/pressUntilVisible';
import { closeSheetWith, getRow } from '../support/rows';

async function chooseFieldType(page: Page, t: TFunction, type: FieldType) {
  await getRow(page, t('categories.field.type')).click();
  await closeSheetWith(getRow(page, t(`fieldTypes.${type}`), 'radio'));
}

defineScenes('categories new', { dataset: 'empty' }, async ({ page, t, capture }) => {
  await page.getByRole('tab', { name: t('navigation.tabs.Categories') }).click();
  await expect(page.getByText(t('categories.list.emptyTitle'))).toBeVisible();
  await capture('categories-empty');

  await getRow(page, t('categories.newCategory')).click();
  await expect(getRow(page, t('categories.list.blank'), 'radio')).toBeVisible();
  await capture('categories-templates');

  await getRow(page, t('categories.list.blank'), 'radio').click();
  await getRow(page, t('categories.repeat.toggle'), 'switch').click();
  await getRow(page, t('common.save')).click();
  await expect(page.getByText(t('validation.required'))).toBeVisible();
  await capture('categories-editor-blank');

  await getRow(page, t('categories.editor.changeIcon')).click();
  await expect(page.getByText(t('categories.icons.sections.general'))).toBeVisible();
  await capture('categories-icons');
  await page.getByRole('searchbox').fill('qqqq');
  await expect(page.getByText(t('common.noResultsTitle'))).toBeVisible();
  await capture('categories-icons-no-results');
  await page.getByRole('searchbox').fill('coffee');
  await expect(page.getByText(t('categories.icons.sections.more'))).toBeVisible();
  await capture('categories-icons-search');
  await closeSheetWith(getRow(page, t('categories.icons.keywords.coffee'), 'radio'));

  await getRow(page, t('categories.editor.addField')).click();
  await getRow(page, t('categories.field.type')).click();
  await expect(getRow(page, t('fieldTypes.text'), 'radio')).toBeVisible();
  await capture('categories-field-types');
  await closeSheetWith(getRow(page, t('fieldTypes.text'), 'radio'));
  for (const type of ['amount', 'number', 'date', 'alertDate', 'photo'] as const) {
    await chooseFieldType(page, t, type);
    await capture(`categories-field-${type}`);
  }
  await chooseFieldType(page, t, 'dropdown');
  await getRow(page, t('common.done')).click();
  await expect(page.getByText(t('validation.noChoices'))).toBeVisible();
  await capture('categories-field-errors');
  await getRow(page, t('common.cancel')).click();
  await pressDialogButton(page, t('common.discard'));
  await expect(getRow(page, t('common.done'))).toBeHidden();

  const name = t('templates.names.purchases');
  await page.getByRole('textbox', { name: t('categories.editor.name') }).fill(name);
  await getRow(page, t('common.save')).click();
  await expect(page.getByText(t('categories.list.hint'))).toBeVisible();
  await capture('categories-created');

  await pressUntilVisible(getRow(page, name), page.getByText(t('categories.deleteCategory')));
  await page.getByText(t('categories.deleteCategory')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('categories-dialog-delete');
});

defineScenes('categories existing', { dataset: 'sample' }, async ({ page, t, capture }) => {
  async function captureDialog(name: string) {
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await capture(name);
    await pressDialogButton(page, t('common.cancel'));
  }

  await page.getByRole('tab', { name: t('navigation.tabs.Categories') }).click();
  await expect(getRow(page, t('templates.names.food'))).toBeVisible();
  await capture('categories-list');

  await pressUntilVisible(
    getRow(page, t('templates.names.food')),
    page.getByText(t('categories.editCategory')),
  );
  await capture('categories-menu');
  await page.getByText(t('categories.editCategory')).click();
  await expect(getRow(page, t('templates.fields.storedIn'))).toBeVisible();
  await capture('categories-editor');

  await getRow(page, t('templates.fields.storedIn')).click();
  await expect(getRow(page, t('categories.choices.add'))).toBeVisible();
  await capture('categories-field-dropdown');
  await getRow(
    page,
    t('categories.choices.renameNamed', { choice: t('templates.choices.fridge') }),
  ).click();
  await captureDialog('categories-dialog-rename-choice');
  await chooseFieldType(page, t, 'text');
  await captureDialog('categories-dialog-type-locked');
  await getRow(page, t('categories.field.deleteField')).click();
  await captureDialog('categories-dialog-delete-field');
  await closeSheetWith(getRow(page, t('common.done')));

  await getRow(page, t('templates.fields.price')).click();
  await getRow(page, t('categories.field.showOnCard'), 'switch').click();
  await captureDialog('categories-dialog-card-full');
  await closeSheetWith(getRow(page, t('common.done')));

  await getRow(page, t('categories.deleteCategory')).click();
  await captureDialog('categories-dialog-has-items');
});
