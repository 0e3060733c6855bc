import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes, expect, openMenu, pressDialogButton } from '../support';
import { pressUntilVisible } from '../support/pressUntilVisible';
import { chooseOption, closeSheetWith, getRow } from '../support/rows';

async function openManageTabs(page: Page, t: TFunction) {
  await openMenu(getRow(page, t('common.more')));
  await page.getByText(t('tabs.manage.title')).click();
}

defineScenes('tabs new', { dataset: 'sample' }, async ({ page, t, capture }) => {
  const chooseField = (label: string) => chooseOption(page, t('tabs.condition.field'), label);
  const finishCondition = () => closeSheetWith(getRow(page, t('common.done')));

  await getRow(page, t('tabs.newTab')).click();
  await expect(page.getByText(t('tabs.builder.conditionsHint'))).toBeVisible();
  await capture('tabs-builder-blank');
  await getRow(page, t('common.save')).click();
  await expect(page.getByText(t('tabs.builder.noConditions'))).toBeVisible();
  await capture('tabs-builder-errors');

  await page.getByRole('textbox', { name: t('tabs.builder.name') }).fill('Eat this week');
  await getRow(page, t('tabs.builder.addCondition')).click();
  await chooseOption(page, t('tabs.condition.category'), t('templates.names.food'));
  await getRow(page, t('tabs.condition.field')).click();
  await expect(page.getByText(t('tabs.condition.anyTextHint'))).toBeVisible();
  await capture('tabs-condition-fields');
  await closeSheetWith(getRow(page, t('templates.fields.expiry'), 'radio'));
  await capture('tabs-condition-days');
  await finishCondition();

  await getRow(page, t('tabs.builder.addCondition')).click();
  await chooseField(t('templates.fields.tags'));
  await capture('tabs-condition-tag');
  await chooseField(t('templates.fields.price'));
  await getRow(page, t('tabs.operators.between'), 'radio').click();
  await page.getByRole('textbox', { name: t('tabs.condition.from'), exact: true }).fill('20');
  await page.getByRole('textbox', { name: t('tabs.condition.to'), exact: true }).fill('5');
  await getRow(page, t('common.done')).click();
  await expect(page.getByText(t('validation.reversedRange'))).toBeVisible();
  await capture('tabs-condition-range');
  await chooseField(t('templates.fields.storedIn'));
  await chooseOption(page, t('tabs.condition.value'), t('templates.choices.fridge'));
  await finishCondition();
  await chooseOption(page, t('home.sort.sortBy'), t('templates.fields.expiry'));
  await capture('tabs-builder');

  await getRow(page, t('common.save')).click();
  await expect(page.getByRole('tab', { name: 'Eat this week', selected: true })).toBeVisible();
  await capture('tabs-saved');
});

defineScenes('tabs existing', { dataset: 'sample' }, async ({ page, t, viewNames, capture }) => {
  await openManageTabs(page, t);
  await expect(page.getByText(t('tabs.manage.hint'))).toBeVisible();
  await capture('tabs-manage');
  await getRow(page, viewNames.expiringSoon).click();
  await expect(getRow(page, t('tabs.deleteTab'))).toBeVisible();
  await capture('tabs-builder-edit');
  await getRow(page, t('tabs.deleteTab')).click();
  await getRow(page, t('tabs.manage.deleteNamed', { name: viewNames.toRead })).click();
  await expect(page.getByText(t('tabs.manage.emptyTitle'))).toBeVisible();
  await capture('tabs-manage-empty');
});

defineScenes('tabs broken', { dataset: 'sample' }, async ({ page, t, viewNames, capture }) => {
  await page.getByRole('tab', { name: t('navigation.tabs.Categories') }).click();
  const editOption = page.getByText(t('categories.editCategory'), { exact: true });
  await pressUntilVisible(getRow(page, t('templates.names.books')), editOption);
  await editOption.click();
  await getRow(page, t('templates.fields.status')).click();
  await getRow(page, t('categories.field.deleteField')).click();
  await pressDialogButton(page, t('common.delete'));
  await getRow(page, t('common.save')).click();

  await page.getByRole('tab', { name: t('navigation.tabs.Home') }).click();
  await page.getByRole('tab', { name: viewNames.toRead }).click();
  await expect(page.getByText(t('tabs.broken.title'))).toBeVisible();
  await capture('tabs-broken');
  await getRow(page, t('tabs.editTab')).click();
  await expect(page.getByText(t('tabs.builder.noMatches'))).toBeVisible();
  await capture('tabs-builder-broken');
});
