import { defineScenes, expect, pressDialogButton, receivePdf } from '../support';
import { printPdf } from '../support/printPdf';
import { closeSheetWith, getRow } from '../support/rows';

/** The width of US Letter in CSS pixels. A4 is narrower. */
const PAGE_WIDTH = 816;

defineScenes('pdf documents', { dataset: 'sample' }, async ({ page, t, capture, device }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true }).last();

  /** Captures the document in one piece, and leaves its paginated PDF in the test's results. */
  async function captureDocument(name: string, buttonName: string) {
    const pdfPage = await receivePdf(getButton(buttonName));
    await printPdf(pdfPage, name);
    const height = await pdfPage.evaluate(() => document.documentElement.scrollHeight);
    await pdfPage.setViewportSize({ width: PAGE_WIDTH, height });
    await capture(name, pdfPage);
    await pdfPage.close();
  }

  await page.getByRole('tab', { name: t('navigation.tabs.Statistics') }).click();
  await captureDocument('pdf-statistics', t('pdf.export'));

  await page.getByRole('tab', { name: t('navigation.tabs.Home') }).click();
  await getButton(t('common.more')).click();
  await closeSheetWith(getButton(t('common.select')));
  for (const title of [
    'Ethiopia Guji beans',
    'Greek yogurt',
    'Wireless headphones',
    'Allergy tablets',
    'Kokoro',
    'Body weight',
  ]) {
    await getRow(page, title, 'checkbox').click();
  }
  await captureDocument('pdf-selection', t('selection.exportPdf'));

  await device.setDiskFull(true);
  await getButton(t('selection.exportPdf')).click();
  await expect(page.getByText(t('errors.storageFull'))).toBeVisible();
  await capture('pdf-disk-full');
  await pressDialogButton(page, t('common.ok'));
  await device.setDiskFull(false);
  await getButton(t('common.done')).click();

  await getRow(page, 'Ethiopia Guji beans').click();
  await expect(getButton(t('common.edit'))).toBeVisible();
  await getButton(t('common.more')).click();
  await captureDocument('pdf-item', t('items.detail.exportPdf'));
  await getButton(t('common.more')).click();
  await captureDocument('pdf-history', t('items.detail.exportHistoryPdf'));
});
