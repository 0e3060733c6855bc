import { defineScenes, expect, pressDialogButton } from '../support';
import { pressUntilVisible } from '../support/pressUntilVisible';
import { chooseOption, closeSheetWith, getRow } from '../support/rows';

defineScenes('move', { dataset: 'sample' }, async ({ page, t, capture }) => {
  await pressUntilVisible(getRow(page, 'Ethiopia Guji beans'), getRow(page, t('selection.move')));
  await getRow(page, 'Greek yogurt', 'checkbox').click();
  await getRow(page, t('selection.move')).click();
  await expect(page.getByText(t('move.chooseTargetHint'))).toBeVisible();
  await capture('move-target');

  await getRow(page, t('templates.names.food')).click();
  await expect(getRow(page, t('move.moveTo'))).toBeVisible();
  await capture('move-fields');

  await chooseOption(page, t('move.moveTo'), t('templates.names.measurements'));
  await getRow(page, t('templates.fields.weight')).click();
  await expect(page.getByText(t('move.destination.newField'))).toBeVisible();
  await capture('move-destination');
  await closeSheetWith(getRow(page, t('templates.fields.bodyWeight'), 'radio'));
  await chooseOption(page, t('templates.fields.shop'), t('move.destination.drop'));
  await getRow(page, t('move.moveTo')).scrollIntoViewIfNeeded();
  await capture('move-warnings');

  await getRow(page, t('move.move')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('move-confirm');
  await pressDialogButton(page, t('move.move'));
  await expect(
    page.getByText(t('move.moved', { count: 2, name: t('templates.names.measurements') })),
  ).toBeVisible();
  await capture('move-done');
});

defineScenes('move without a target', { dataset: 'empty' }, async ({ page, t, capture }) => {
  await getRow(page, t('templates.names.food')).click();
  await closeSheetWith(getRow(page, t('common.save')));
  await getRow(page, t('home.noItems.action')).click();
  await page.getByRole('textbox', { name: t('templates.fields.name') }).fill('Green tea');
  await closeSheetWith(getRow(page, t('common.save')));

  await pressUntilVisible(getRow(page, 'Green tea'), getRow(page, t('selection.move')));
  await getRow(page, t('selection.move')).click();
  await expect(page.getByText(t('move.noTargetTitle'))).toBeVisible();
  await capture('move-no-target');
});
