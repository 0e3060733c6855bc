import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import {
  createPhotoFile,
  expect,
  openApp,
  openMenu,
  pickFiles,
  receivePdf,
  test,
} from '../support';
import { printPdf } from '../support/printPdf';

const TITLE = '김치 冷蔵庫 café <b>';
/** The longest text value, without a space to wrap at. No other text in the PDF has this letter. */
const NOTES = 'z'.repeat(50_000);

function readPdfText(path: string): string {
  return execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' }).replace(
    / +/g,
    ' ',
  );
}

function listPdfImageSizes(path: string): string[] {
  const listing = execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' });
  return [...listing.matchAll(/ image +(\d+) +(\d+)/g)].map(
    ([, width, height]) => `${width}×${height}`,
  );
}

async function addItemWithTenPhotos(page: Page) {
  // The hues differ, because a PDF stores equal images once.
  const photoFiles = await Promise.all(
    Array.from({ length: 10 }, (_, index) => createPhotoFile(page, index * 36)),
  );
  await page.getByRole('button', { name: 'Belongings' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add item' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill(TITLE);
  await page.getByRole('button', { name: 'Add photo' }).click();
  await pickFiles(page.getByRole('button', { name: 'Choose from library' }), photoFiles);
  await expect(page.getByRole('button', { name: 'Photo 10 of 10' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Notes' }).fill(NOTES);
  await page.getByRole('button', { name: 'Save' }).click();
}

test('prints every character and every photo of an item', async ({ page }) => {
  await openApp(page, { dataset: 'empty' });
  await addItemWithTenPhotos(page);
  await page.getByRole('button', { name: TITLE }).click();
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();

  await openMenu(page.getByRole('button', { name: 'More' }));
  const pdfPage = await receivePdf(page.getByRole('button', { name: 'Export PDF' }));
  const path = await printPdf(pdfPage, 'item');

  const text = readPdfText(path);
  expect(text).toContain(TITLE);
  expect(text.match(/z/g)?.length).toBe(50_000);
  expect(listPdfImageSizes(path)).toEqual(Array(10).fill('480×360'));
});
