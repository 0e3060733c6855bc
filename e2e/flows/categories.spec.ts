import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support';

const DRAG_STEP_COUNT = 20;

async function dragRow(page: Page, label: string, targetLabel: string) {
  await page.getByRole('button', { name: `Reorder ${label}` }).hover();
  const target = await page.getByRole('button', { name: `Reorder ${targetLabel}` }).boundingBox();
  if (!target) throw new Error(`The row with targetLabel ${targetLabel} is not visible`);
  await page.mouse.down();
  // The pressed handle dims once the drag has started.
  await expect(page.getByRole('button', { name: `Reorder ${label}` })).not.toHaveCSS(
    'opacity',
    '1',
  );
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, {
    steps: DRAG_STEP_COUNT,
  });
  await page.mouse.up();
}

test('a dragged category keeps its position after a reload', async ({ page }) => {
  const firstHandle = page.getByRole('button', { name: /^Reorder / }).first();
  await openApp(page, { dataset: 'sample' });
  await page.getByRole('tab', { name: 'Categories' }).click();

  await dragRow(page, 'Purchases', 'Books');
  await expect(firstHandle).toHaveAccessibleName('Reorder Belongings');
  // The list shows the new order before it is stored. Search's chips show it only afterwards.
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByRole('radio').nth(1)).toHaveAccessibleName('Belongings');
  await page.reload();
  await page.getByRole('tab', { name: 'Categories' }).click();

  await expect(firstHandle).toHaveAccessibleName('Reorder Belongings');
});

test('a choice can be dragged inside the field sheet', async ({ page }) => {
  await openApp(page, { dataset: 'empty' });
  await page.getByRole('button', { name: 'Food' }).click();
  await page.getByRole('button', { name: /^Stored in/ }).click();

  await dragRow(page, 'Fridge', 'Pantry');

  const handles = page.getByRole('button', { name: /^Reorder (Fridge|Freezer|Pantry)/ });
  await expect(handles.last()).toHaveAccessibleName('Reorder Fridge');
});
