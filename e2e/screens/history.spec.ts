import type { Locator, Page } from '@playwright/test';

import { defineScenes, expect, openMenu, pressDialogButton } from '../support';
import { pressUntilVisible } from '../support/pressUntilVisible';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** The name of a row continues with its values. */
function getRow(page: Page, text: string) {
  return page.getByRole('button', { name: text }).first();
}

function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Waits for `content`, which sets the scroll range, and then scrolls `heading` to the top. */
async function scrollToSection(page: Page, heading: string, content: Locator) {
  await expect(content).toBeVisible();
  await page
    .getByRole('heading', { name: heading, exact: true })
    .evaluate(element => element.parentElement?.scrollIntoView({ block: 'start' }));
}

defineScenes('history entries', { dataset: 'sample' }, async ({ page, t, capture }) => {
  const price = t('templates.fields.price');
  const chart = page.getByRole('img', { name: price });

  await getRow(page, 'Ethiopia Guji beans').click();
  await scrollToSection(page, t('history.title'), chart);
  await capture('history-entries');

  await getButton(page, t('history.addEntry')).click();
  await expect(getInput(page, price)).toBeFocused();
  await capture('history-editor-new');
  await getInput(page, price).fill('1.2345');
  await getButton(page, t('common.save')).click();
  await capture('history-editor-error');
  await getButton(page, t('common.cancel')).click();
  await capture('history-editor-discard');
  await pressDialogButton(page, t('common.keepEditing'));
  await getInput(page, price).fill('1249.50');
  await getButton(page, t('fields.currency.button', { label: price, currency: 'USD' })).click();
  await page.getByRole('radio', { name: /EUR$/ }).click();
  await getButton(page, t('common.save')).click();
  await scrollToSection(page, t('history.title'), getRadio(page, 'EUR'));
  await capture('history-currencies');

  await pressUntilVisible(getRow(page, '1,249.50'), getButton(page, t('history.editor.delete')));
  await capture('history-entry-menu');
  await getButton(page, t('history.editor.delete')).click();
  await getRow(page, t('history.entries.showAll')).click();
  await expect(getRow(page, 'Member discount')).toBeVisible();
  await capture('history-entry-list');

  await getRow(page, 'New harvest').click();
  await expect(getInput(page, price)).toBeVisible();
  await capture('history-editor-edit');
  await getInput(page, price).fill('2100');
  await getInput(page, t('history.editor.note')).fill('Bulk order');
  await getButton(page, t('common.save')).click();
  await expect(getRow(page, '2,100.00')).toBeVisible();
  await capture('history-long-figure');
  await page
    .getByRole('heading', { name: t('history.entries.initialValues') })
    .evaluate(element => element.scrollIntoView());
  await capture('history-entry-list-end');
  await getButton(page, t('common.back')).click();

  await getRadio(page, t('history.changes.title')).click();
  await scrollToSection(page, t('history.title'), getRow(page, '2,100.00'));
  await capture('history-entry-change');
  await getRow(page, '2,100.00').click();
  await expect(getButton(page, t('history.changes.restore'))).toBeVisible();
  await capture('history-entry-change-sheet');
  await getButton(page, t('history.changes.restore')).click();

  await openMenu(getButton(page, t('common.more')));
  await getButton(page, t('common.delete')).click();
  await page.getByRole('tab', { name: t('trash.title') }).click();
  await getRow(page, 'Ethiopia Guji beans').click();
  await scrollToSection(page, t('history.title'), chart);
  await capture('history-trashed');
});

defineScenes('history first entry', { dataset: 'sample' }, async ({ page, t, capture }) => {
  await page.getByRole('tab', { name: t('navigation.tabs.Search') }).click();
  await page.getByRole('searchbox').fill('Miso');
  await getRow(page, 'Miso paste').click();
  await scrollToSection(page, t('history.title'), page.getByText(t('history.entries.emptyTitle')));
  await capture('history-no-entries');
  await getButton(page, t('history.addEntry')).click();
  await page.getByText(t('history.editor.alertDatesFooter')).scrollIntoViewIfNeeded();
  await capture('history-editor-alert-dates');
});

defineScenes('history changes', { dataset: 'sample' }, async ({ page, t, capture }) => {
  const weight = t('templates.fields.weight');

  await getRow(page, 'Ethiopia Guji beans').click();
  await getButton(page, t('common.edit')).click();
  await getInput(page, t('templates.fields.name')).fill('Ethiopia Guji natural');
  await page.getByRole('textbox', { name: t('templates.fields.price') }).fill('15.50');
  await getRow(page, t('common.photoPosition', { position: 3, total: 3 })).click();
  await getButton(page, t('fields.photo.remove')).click();
  await getButton(page, t('common.save')).click();
  await getRadio(page, t('history.changes.title')).click();
  await scrollToSection(page, t('history.title'), getRow(page, t('history.changes.showAll')));
  await capture('history-changes');

  await getRow(page, t('history.changes.showAll')).click();
  await expect(page.getByText(t('history.changes.count', { count: 6 }))).toBeVisible();
  await capture('history-change-list');
  await getRow(page, weight).click();
  await expect(getButton(page, t('history.changes.restore'))).toBeVisible();
  await capture('history-change-sheet');
  await getButton(page, t('history.changes.restore')).click();
  await expect(getButton(page, t('common.undo'))).toBeVisible();
  await getRadio(page, weight).click();
  await capture('history-change-restored');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();

  await getRow(page, 'Body weight').click();
  await getRadio(page, t('history.changes.title')).click();
  await scrollToSection(page, t('history.title'), page.getByText(t('history.changes.emptyTitle')));
  await capture('history-no-changes');
});
