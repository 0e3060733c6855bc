import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes, expect, pickDate, pressDialogButton } from '../support';
import { pressUntilVisible } from '../support/pressUntilVisible';
import { getRow } from '../support/rows';

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name }).last();
}

async function pressButton(page: Page, name: string): Promise<void> {
  await getButton(page, name).click();
}

async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

/** Presses `button`, and waits until the sheet that it closes has gone. */
async function closeSheet(button: Locator): Promise<void> {
  await button.click();
  await expect(button).toBeHidden();
}

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate(element => element.scrollIntoView({ block: 'start' }));
}

function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

async function openStatistics(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('navigation.tabs.Statistics') }).click();
}

async function showLast12Months(page: Page, t: TFunction): Promise<void> {
  await chooseOption(page, t('statistics.period.units.custom'));
  await closeSheet(getButton(page, t('statistics.range.presets.last12Months')));
}

defineScenes(
  'statistics report',
  { dataset: 'sample' },
  async ({ page, t, viewNames, capture }) => {
    await openStatistics(page, t);
    await expect(getHeading(page, t('statistics.totals.title'))).toBeVisible();
    await expect(page.getByRole('heading', { name: t('statistics.trend.title') })).toBeVisible();
    await capture('statistics');

    await chooseOption(page, t('statistics.period.units.month'));
    await capture('statistics-month');
    await chooseOption(page, t('statistics.period.units.week'));
    await capture('statistics-week');
    await pressButton(page, t('statistics.period.next'));
    await expect(page.getByText(t('statistics.totals.empty'))).toBeVisible();
    await capture('statistics-empty-period');

    await chooseOption(page, t('statistics.period.units.custom'));
    await pressButton(page, t('statistics.range.start'));
    await pickDate(page, `${new Date().getFullYear() + 2}-01-01`);
    await expect(page.getByText(t('validation.reversedRange'))).toBeVisible();
    await capture('statistics-range');
    await closeSheet(getButton(page, t('common.cancel')));

    await showLast12Months(page, t);
    const totalChart = page.getByRole('img', { name: /[$₩¥]/ }).first();
    await totalChart.click();
    await capture('statistics-selected-bar');
    await page.getByRole('button', { name: /, \$/ }).click();
    await expect(page.getByText(t('statistics.totals.byCategory'))).toBeVisible();
    await capture('statistics-breakdown');
    await closeSheet(getButton(page, t('common.close')));

    await scrollToTop(getHeading(page, t('statistics.trend.title')));
    await capture('statistics-trend');
    await page
      .getByRole('img', { name: t('templates.fields.bodyWeight') })
      .first()
      .click();
    await capture('statistics-selected-point');
    await pressButton(page, t('statistics.trend.field'));
    await capture('statistics-trend-fields');
    await page
      .getByRole('radio', { name: t('templates.fields.price') })
      .first()
      .click();
    await capture('statistics-trend-currencies');
    await pressButton(page, `${t('statistics.trend.item')}, ${t('statistics.trend.allItems')}`);
    await expect(page.getByRole('radio', { name: t('statistics.trend.allItems') })).toBeVisible();
    await capture('statistics-trend-items');
    await closeSheet(getButton(page, t('common.cancel')));

    await scrollToTop(getHeading(page, t('statistics.activity')));
    await capture('statistics-activity');
    await scrollToTop(getHeading(page, t('statistics.custom.title')));
    await capture('statistics-custom');
    await pressButton(page, t('statistics.custom.allTags'));
    await capture('statistics-tags');
    await closeSheet(getButton(page, t('common.close')));
    await scrollToTop(page.getByText(viewNames.averageWeight));
    await capture('statistics-average');
  },
);

defineScenes(
  'statistics while loading',
  { dataset: 'sample' },
  async ({ page, t, capture, device }) => {
    await openStatistics(page, t);
    await expect(getHeading(page, t('statistics.trend.title'))).toBeVisible();
    await device.setDatabaseSlow(true);
    await pressButton(page, t('statistics.period.previous'));
    await expect(page.locator('[aria-busy="true"]').first()).toHaveCSS('opacity', '0.35');
    await capture('statistics-loading');
  },
);

defineScenes('statistic builder', { dataset: 'sample' }, async ({ page, t, capture }) => {
  await openStatistics(page, t);
  await expect(getHeading(page, t('statistics.totals.title'))).toBeVisible();
  await pressButton(page, t('statistics.custom.new'));
  await expect(page.getByRole('img', { name: t('statistics.builder.preview') })).toBeVisible();
  await capture('statistics-builder');

  await pressButton(page, `${t('statistics.builder.field')}, `);
  await capture('statistics-builder-fields');
  await chooseOption(page, t('templates.fields.price'));
  await pressButton(page, t('statistics.builder.grouping'));
  await chooseOption(page, t('statistics.groupings.day'));
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('validation.required'))).toBeVisible();
  await capture('statistics-builder-error');

  const name = 'Daily spending';
  await page.getByRole('textbox', { name: t('statistics.builder.name') }).fill(name);
  await pressButton(page, t('common.save'));
  await expect(page.getByRole('img', { name })).toBeInViewport({ ratio: 1 });
  await capture('statistics-saved');
  await pressButton(page, t('statistics.custom.options', { name }));
  await expect(page.getByText(t('statistics.custom.delete'))).toBeVisible();
  await capture('statistics-menu');
});

defineScenes('statistic without its field', { dataset: 'sample' }, async ({ page, t, capture }) => {
  await page.getByRole('tab', { name: t('navigation.tabs.Categories') }).click();
  const editOption = page.getByText(t('categories.editCategory'));
  await pressUntilVisible(getRow(page, t('templates.names.measurements')), editOption);
  await editOption.click();
  await pressButton(page, `${t('templates.fields.bodyWeight')}, `);
  await pressButton(page, t('categories.field.deleteField'));
  await pressDialogButton(page, t('common.delete'));
  await closeSheet(getButton(page, t('common.save')));

  await openStatistics(page, t);
  await getButton(page, t('statistics.custom.edit')).scrollIntoViewIfNeeded();
  await capture('statistics-field-deleted');
  await pressButton(page, t('statistics.custom.edit'));
  await expect(page.getByText(t('statistics.builder.previewUnavailable'))).toBeVisible();
  await capture('statistics-builder-field-deleted');
});

defineScenes(
  'statistics without items',
  { dataset: 'empty' },
  async ({ page, t, capture, device }) => {
    await device.setDatabaseUnreadable(true);
    await openStatistics(page, t);
    await expect(getButton(page, t('common.retry'))).toBeVisible();
    await capture('statistics-load-error');

    await device.setDatabaseUnreadable(false);
    await pressButton(page, t('common.retry'));
    await expect(page.getByText(t('statistics.empty.title'))).toBeVisible();
    await capture('statistics-empty');
  },
);
