import type { FileChooser, Locator, Page } from '@playwright/test';

/** Takes text that ends in `yyyy-MM`. */
function parseMonthIndex(text: string): number {
  return Number(text.slice(-7, -3)) * 12 + Number(text.slice(-2));
}

async function pressRepeatedly(button: Locator, pressCount: number): Promise<void> {
  for (let index = 0; index < pressCount; index++) {
    await button.click();
  }
}

/** Selects `day` (`yyyy-MM-dd`) in the open date picker and confirms. */
export async function pickDate(page: Page, day: string): Promise<void> {
  const picker = page.getByTestId('date-time-picker');
  const monthTestId = await picker.getByTestId(/^picker-month-/).getAttribute('data-testid');
  const monthOffset = parseMonthIndex(day.slice(0, 7)) - parseMonthIndex(String(monthTestId));
  const direction = monthOffset < 0 ? 'Previous' : 'Next';
  const monthCount = Math.abs(monthOffset);

  await pressRepeatedly(picker.getByLabel(`${direction} year`), Math.floor(monthCount / 12));
  await pressRepeatedly(picker.getByLabel(`${direction} month`), monthCount % 12);
  await picker.getByTestId(`picker-day-${day}`).click();
  await picker.getByTestId('picker-confirm').click();
}

/** Selects a time in the open time picker and confirms. `hour` is 0 to 23. */
export async function pickTime(page: Page, hour: number, minute: number): Promise<void> {
  await page.getByTestId(`picker-hour-${hour}`).click();
  await page.getByTestId(`picker-minute-${minute}`).click();
  await page.getByTestId('picker-confirm').click();
}

export async function pressDialogButton(page: Page, label: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }).click();
}

/** Presses `button` and answers the photo or document picker that it opens. */
export async function pickFiles(
  button: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

/** Presses `button` and returns the file that the app shares or saves. */
export async function receiveFile(button: Locator): Promise<{ name: string; path: string }> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

/** Presses `button` and returns the tab that shows the shared PDF's HTML. */
export async function receivePdf(button: Locator): Promise<Page> {
  const [pdfPage] = await Promise.all([button.page().waitForEvent('popup'), button.click()]);
  await pdfPage.waitForLoadState();
  return pdfPage;
}

/** Returns an 800×600 JPEG for `pickFiles`. `hue` is 0 to 360. */
export async function createPhotoFile(page: Page, hue = 210) {
  const dataUrl = await page.evaluate(backgroundHue => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = `hsl(${backgroundHue} 65% 78%)`;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = `hsl(${backgroundHue} 40% 42%)`;
    context.fill(new Path2D('M0 600V520L290 220L480 430L580 340L800 540V600Z'));
    context.fillStyle = 'white';
    context.fill(new Path2D('M510 160a56 56 0 1 0 112 0a56 56 0 1 0-112 0'));
    return canvas.toDataURL('image/jpeg');
  }, hue);
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: `photo-${hue}.jpg`, mimeType: 'image/jpeg', buffer };
}
