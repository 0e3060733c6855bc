import type { Locator, Page } from '@playwright/test';

import { createPhotoFile, expect, openApp, pickFiles, test } from '../support';

type PhotoFile = Awaited<ReturnType<typeof createPhotoFile>>;

/** An APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise to display. */
const ORIENTATION_6_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** Returns a JPEG of 400×300 stored pixels, with a white left half and a black right half. */
async function createRotatedPhotoFile(page: Page): Promise<PhotoFile> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 300 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = 'white';
    context.fillRect(0, 0, 200, 300);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), ORIENTATION_6_SEGMENT, jpeg.subarray(2)]);
  return { name: 'rotated.jpg', mimeType: 'image/jpeg', buffer };
}

function inspectImage(container: Locator) {
  return container.locator('img').evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const { naturalWidth: width, naturalHeight: height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context?.drawImage(image, 0, 0);
    const [red = 0] = context?.getImageData(width - 1, 0, 1, 1).data ?? [];
    return { width, height, isTopRightWhite: red > 250 };
  });
}

async function addFirstBook(page: Page, photoFile: PhotoFile) {
  await page.getByRole('button', { name: 'Books' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add item' }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Kokoro');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await pickFiles(page.getByRole('button', { name: 'Choose from library' }), [photoFile]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Item added')).toBeVisible();
}

test('keeps the first item and its photo under All after a reload', async ({ page, device }) => {
  await openApp(page, { dataset: 'empty' });
  await addFirstBook(page, await createPhotoFile(page));

  await device.relaunchApp();

  await expect(page.getByRole('tab', { name: 'All, 1', selected: true })).toBeVisible();
  const card = page.getByRole('button', { name: /^Kokoro, Books/ });
  expect(await inspectImage(card)).toMatchObject({ width: 480, height: 360 });
});

test('shows a photo with EXIF orientation 6 upright on the card and in detail', async ({
  page,
}) => {
  const expectedImage = { width: 300, height: 400, isTopRightWhite: true };
  await openApp(page, { dataset: 'empty' });

  await addFirstBook(page, await createRotatedPhotoFile(page));

  const card = page.getByRole('button', { name: /^Kokoro/ });
  expect(await inspectImage(card)).toEqual(expectedImage);
  await card.click();
  expect(await inspectImage(page.getByRole('button', { name: 'Photo 1 of 1' }))).toEqual(
    expectedImage,
  );
});
