import type { FrameLocator, Page } from '@playwright/test';

import { expect, openApp, openMenu, test } from '../support';

function getAllTab(app: Page | FrameLocator) {
  return app.getByRole('tab', { name: /^All/ });
}

async function deleteYogurt(app: Page | FrameLocator) {
  await app.getByRole('button', { name: /^Greek yogurt/ }).click();
  // Home has a button with the same name.
  await expect(app.getByRole('heading', { name: 'Greek yogurt' })).toBeVisible();
  await openMenu(app.getByRole('button', { name: 'More' }));
  await app.getByRole('button', { name: 'Delete' }).click();
  await expect(getAllTab(app)).toHaveAccessibleName('All, 57');
}

test('starts with the sample data on the first load', async ({ page }) => {
  await openApp(page);

  await expect(getAllTab(page)).toHaveAccessibleName('All, 58');
});

test('keeps a change after a reload', async ({ page, device }) => {
  await openApp(page, { dataset: 'sample' });
  await deleteYogurt(page);

  await device.relaunchApp();

  await expect(getAllTab(page)).toHaveAccessibleName('All, 57');
});

test('resets the stored data once for a dataset parameter', async ({ page }) => {
  await openApp(page, { dataset: 'sample' });

  await openApp(page, { dataset: 'empty' });

  await expect(page.getByText('Create a category to start')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('tells a second tab that the data is in use', async ({ page, context }) => {
  await openApp(page, { dataset: 'empty' });

  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByText('Keepist is open in another tab')).toBeVisible();
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('keeps a change after a reload', async ({ page, device }) => {
    const app = page.frameLocator('iframe');
    await openApp(page, { dataset: 'sample' });
    await deleteYogurt(app);

    await device.relaunchApp();

    await expect(getAllTab(app)).toHaveAccessibleName('All, 57');
  });

  test('resets the data from the panel', async ({ page }) => {
    const app = page.frameLocator('iframe');
    await openApp(page, { dataset: 'empty' });
    await expect(app.getByText('Create a category to start')).toBeVisible();

    await page.getByRole('button', { name: 'Sample' }).click();

    await expect(getAllTab(app)).toHaveAccessibleName('All, 58');
  });

  test('delivers a notification when the panel moves the clock past it', async ({ page }) => {
    const app = page.frameLocator('iframe');
    await openApp(page, { dataset: 'sample' });
    await expect(page.getByRole('region', { name: /^Pending/ })).toContainText('Desk lamp');

    await page.getByRole('button', { name: '+7 days' }).click();

    await expect(app.getByTestId('notification-banner')).toContainText('Desk lamp');
  });
});
