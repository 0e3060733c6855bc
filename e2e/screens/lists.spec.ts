import type { Locator, Page } from '@playwright/test';

import { defineScenes, expect, pressDialogButton } from '../support';

/** Holds `target` until `result` appears. A fixed duration can count as a tap on a busy machine. */
async function longPress(target: Locator, result: Locator) {
  await target.hover();
  await target.page().mouse.down();
  await expect(result).toBeVisible();
  await target.page().mouse.up();
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getCard(page: Page, title: string) {
  return page.getByRole('button', { name: `${title}, ` });
}

function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name });
}

defineScenes('home without categories', { dataset: 'empty' }, async ({ page, t, capture }) => {
  await expect(page.getByText(t('home.welcome.message'))).toBeVisible();
  await capture('home-welcome');

  await getButton(page, t('templates.names.books')).click();
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('home.noItems.message'))).toBeVisible();
  await capture('home-no-items');

  await getTab(page, t('navigation.tabs.Search')).click();
  await expect(page.getByText(t('search.noItemsMessage'))).toBeVisible();
  await capture('search-no-items');

  await getTab(page, t('navigation.tabs.Categories')).click();
  await page
    .getByRole('button', { name: t('templates.names.books') })
    .first()
    .click();
  await expect(page.getByText(t('home.noItems.categoryMessage'))).toBeVisible();
  await capture('category-items-empty');
});

defineScenes('home', { dataset: 'sample' }, async ({ page, t, viewNames, capture }) => {
  await expect(getCard(page, 'Greek yogurt')).toBeVisible();
  await capture('home-all');

  await getButton(page, t('common.more')).click();
  await capture('home-menu');
  await page.getByText(t('common.cancel')).click();

  await getTab(page, viewNames.expiringSoon).click();
  await expect(getCard(page, '저지방 우유')).toBeVisible();
  await capture('home-saved-tab');

  await longPress(getCard(page, '저지방 우유'), page.getByRole('toolbar'));
  await getButton(page, t('common.all')).click();
  await getButton(page, t('common.delete')).click();
  await expect(page.getByText(t('home.noMatches.title'))).toBeVisible();
  await capture('home-no-matches');

  await longPress(getTab(page, viewNames.expiringSoon), page.getByText(t('tabs.deleteTab')));
  await capture('home-tab-menu');
});

defineScenes('category items', { dataset: 'sample' }, async ({ page, t, capture }) => {
  await getTab(page, t('navigation.tabs.Categories')).click();
  await page
    .getByRole('button', { name: t('templates.names.food') })
    .first()
    .click();
  await expect(getButton(page, t('common.edit'))).toBeVisible();
  await expect(getCard(page, 'Miso paste')).toBeVisible();
  await capture('category-items');

  await page.getByRole('button', { name: t('home.sort.recent.updatedAt') }).click();
  await expect(page.getByText(t('home.sort.sortBy'))).toBeVisible();
  await capture('category-items-sort');
});

defineScenes('selection', { dataset: 'sample' }, async ({ page, t, capture }) => {
  await longPress(getCard(page, 'Ethiopia Guji beans'), page.getByRole('toolbar'));
  await page.getByRole('checkbox', { name: 'Wireless headphones' }).click();
  await capture('selection-two-items');

  await getButton(page, t('selection.addTag')).click();
  await page.getByRole('textbox').fill('c');
  await expect(getButton(page, t('fields.addTag', { tag: 'coffee' }))).toBeVisible();
  await capture('selection-add-tag');
  await getButton(page, t('common.add')).click();
  await expect(page.getByText(t('selection.tagged', { count: 2 }))).toBeVisible();

  await longPress(getCard(page, 'Greek yogurt'), page.getByRole('toolbar'));
  await getButton(page, t('common.delete')).click();
  await expect(getButton(page, t('common.undo'))).toBeVisible();
  await capture('selection-deleted');
});

defineScenes('trash', { dataset: 'sample' }, async ({ page, t, capture, device }) => {
  await expect(getTab(page, `${t('trash.title')}, 2`)).toBeVisible();
  await device.setDatabaseUnreadable(true);
  await getTab(page, t('trash.title')).click();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture('trash-load-error');

  await device.setDatabaseUnreadable(false);
  await getButton(page, t('common.retry')).click();
  await expect(getCard(page, 'Baby spinach')).toBeVisible();
  await capture('trash-list');

  await longPress(getCard(page, 'Baby spinach'), page.getByRole('toolbar'));
  await capture('trash-selection');

  await getButton(page, t('trash.restore')).click();
  await expect(getButton(page, t('common.view'))).toBeVisible();
  await capture('trash-restored');

  await getButton(page, t('trash.emptyTrash')).click();
  await expect(page.getByText(t('trash.emptyTrashTitle'))).toBeVisible();
  await capture('trash-confirmation');

  await pressDialogButton(page, t('common.delete'));
  await expect(page.getByText(t('trash.noItems'))).toBeVisible();
  await capture('trash-empty');
});

defineScenes('search', { dataset: 'sample' }, async ({ page, t, capture }) => {
  await getTab(page, t('navigation.tabs.Search')).click();
  await expect(page.getByText(t('search.recent'))).toBeVisible();
  await capture('search-recent');

  await page.getByRole('searchbox').fill('ca');
  await expect(getButton(page, t('search.saveAsTab'))).toBeVisible();
  await capture('search-results');

  await page.getByRole('searchbox').fill('coffee');
  await page.getByRole('radio', { name: t('templates.names.belongings') }).click();
  await expect(getButton(page, t('search.searchAllCategories'))).toBeVisible();
  await capture('search-no-results');

  await page.getByRole('searchbox').fill('coffee '.repeat(20));
  await expect(page.getByText(t('search.tooLong'))).toBeVisible();
  await capture('search-too-long');
});
