import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support';

const SCREEN_CENTER = { x: 195, y: 420 };
const SECOND_PAGE_OFFSET = 4000;

function getCenterCardLabel(page: Page) {
  return page.evaluate(
    ({ x, y }) => document.elementFromPoint(x, y)?.closest('button')?.ariaLabel ?? null,
    SCREEN_CENTER,
  );
}

/** Scrolls the list under the screen's center, and returns the offset that its content allowed. */
function scrollList(page: Page, offset: number) {
  return page.evaluate(
    ({ x, y, top }) => {
      const list = document
        .elementsFromPoint(x, y)
        .find(element => getComputedStyle(element).overflowY === 'auto');
      if (list) list.scrollTop = top;
      return list?.scrollTop;
    },
    { ...SCREEN_CENTER, top: offset },
  );
}

test('keeps its scroll position beyond the first page after a save', async ({ page }) => {
  await openApp(page, { dataset: 'sample' });
  await page.getByRole('button', { name: 'Sort: Recently updated' }).click();
  await page.getByRole('radio', { name: 'Date added' }).click();
  await expect(page.getByRole('radio', { name: 'Date added' })).toBeHidden();
  await expect.poll(() => scrollList(page, SECOND_PAGE_OFFSET)).toBe(SECOND_PAGE_OFFSET);
  await expect.poll(() => getCenterCardLabel(page)).not.toBeNull();

  await page.mouse.click(SCREEN_CENTER.x, SCREEN_CENTER.y);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox').first().fill('Renamed item');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Renamed item' })).toBeInViewport();
});
