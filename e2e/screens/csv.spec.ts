import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { defineScenes, expect, pickFiles, receiveFile } from '../support';

const TYPICAL_TEXT = `Name,Brand,Price,Bought,Weight (kg),Warranty ends,Insured
Espresso machine,Brevia,"$1,249.00",2026-03-14,9.4,2028-03-14,yes
Stand mixer,Kitchenly,$379.99,2025-11-28,11.8,2027-11-28,yes
Cast iron pan,Foundry,$42.50,2024-06-02,2.3,,no
Rice cooker,Komeya,$189.00,2026-09-20,4.1,2027-09-20,no
`;

const UNTIDY_TEXT = `Camping gear

Item;Bought;Price
Tent;03/04/2026;249,00 €
Stove;05/06/2026;59,90 €
Lantern;07/06/2026;gift
;01/02/2026;12,00 €
Sleeping bag;last summer;119,00 €
Camp chair;02/08/2026;35,00 €;blue
`;

function createFile(name: string, buffer: Buffer) {
  return { name, mimeType: 'text/csv', buffer };
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last();
}

function getText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

function scrollToText(page: Page, text: string) {
  return getText(page, text).evaluate(element => element.scrollIntoView({ block: 'start' }));
}

defineScenes('csv with data', { dataset: 'sample' }, async ({ page, t, capture }) => {
  await page.getByRole('tab', { name: t('navigation.tabs.Settings') }).click();
  await getButton(page, t('settings.csv')).click();
  await expect(getText(page, t('csv.menu.title'))).toBeVisible();
  await capture('csv-start');

  await getButton(page, t('csv.menu.export')).click();
  await expect(getText(page, t('csv.export.tabs'))).toBeVisible();
  await capture('csv-export');
  const { name, path } = await receiveFile(getButton(page, t('templates.names.food')));
  await expect(getText(page, t('csv.export.readyTitle'))).toBeVisible();
  await capture('csv-export-result');
  await getButton(page, t('common.done')).click();

  await getButton(page, t('csv.menu.import')).click();
  await pickFiles(getButton(page, t('common.chooseFile')), createFile(name, readFileSync(path)));
  await expect(getText(page, t('csv.target.addsItems'))).toBeVisible();
  await capture('csv-review-stored-category');
  await scrollToText(page, t('csv.columns.header'));
  await capture('csv-review-stored-fields');

  const pickButton = getButton(page, t('common.chooseAnotherFile'));
  await pickFiles(
    pickButton,
    createFile('Wine.csv', Buffer.from('Name,Year\nRosé,2024\nRioja,2019', 'latin1')),
  );
  await expect(getText(page, t('csv.problems.title'))).toBeVisible();
  await capture('csv-review-undecodable');
  await getButton(page, t('csv.file.encoding')).click();
  await capture('csv-encodings');
  await page.getByRole('radio', { name: 'Windows-1252' }).click();
  await expect(getText(page, 'Rosé')).toBeVisible();

  await pickFiles(pickButton, createFile('Gear.xlsx', Buffer.from('PK\x03\x04')));
  await expect(getText(page, t('csv.import.failedTitle'))).toBeVisible();
  await capture('csv-refused');

  await pickFiles(pickButton, createFile('camping_gear.csv', Buffer.from(UNTIDY_TEXT)));
  await getButton(page, `${t('csv.file.header')}, `).click();
  await capture('csv-header-rows');
  await getButton(page, t('common.cancel')).click();
  const importButton = page.getByRole('button', { name: t('csv.import.submit'), exact: true });
  await importButton.click();
  await expect(getText(page, t('csv.question.unanswered'))).toBeVisible();
  await capture('csv-review-question');
  await page.getByRole('radio', { name: t('csv.notations.dayFirst') }).click();
  await scrollToText(page, t('csv.problems.title'));
  await capture('csv-review-problems');
  await getButton(page, t('csv.problems.showAll')).click();
  await capture('csv-problems');
  await getButton(page, t('common.close')).click();
  await page.getByRole('switch', { name: t('csv.problems.skipRows', { count: 4 }) }).click();
  await importButton.click();
  await expect(getText(page, t('csv.result.title'))).toBeVisible();
  await capture('csv-result');
});

defineScenes('csv on a new install', { dataset: 'empty' }, async ({ page, t, capture, device }) => {
  await page.getByRole('tab', { name: t('navigation.tabs.Settings') }).click();
  await getButton(page, t('settings.csv')).click();
  await getButton(page, t('csv.menu.export')).click();
  await capture('csv-export-empty');
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('csv.menu.import')).click();
  await capture('csv-pick');
  await pickFiles(
    getButton(page, t('common.chooseFile')),
    createFile('Kitchen.csv', Buffer.from(TYPICAL_TEXT)),
  );
  await expect(getText(page, t('csv.import.preview'))).toBeVisible();
  await capture('csv-review');
  await scrollToText(page, t('csv.columns.header'));
  await capture('csv-review-columns');
  await getButton(page, /^Brand, /).click();
  await capture('csv-column');
  await getButton(page, t('common.cancel')).click();
  await device.setDatabaseSlow(true);
  await getButton(page, t('csv.import.submitCount', { count: 4 })).click();
  await expect(getText(page, t('csv.import.progress'))).toBeVisible();
  await capture('csv-progress');
  await device.setDatabaseSlow(false);
  await getButton(page, t('csv.result.viewItems')).click();
  await expect(getButton(page, /^Espresso machine/)).toBeVisible();
  await capture('csv-imported-items');
});
