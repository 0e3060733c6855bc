import { expect, openApp, test } from '../support';

test('a tap on a fired alert opens its item', async ({ page, device }) => {
  await openApp(page, { dataset: 'sample' });
  await expect.poll(() => device.listPendingNotifications()).not.toEqual([]);

  await device.advanceClock({ days: 3 });
  await page.getByTestId('notification-banner').filter({ hasText: 'Greek yogurt' }).last().click();

  await expect(page.getByRole('heading', { name: 'Greek yogurt' })).toBeVisible();
});
