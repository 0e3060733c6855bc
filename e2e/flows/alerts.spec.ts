import { expect, openApp, test } from '../support';

test('a tap on a fired alert opens its item', async ({ page, device }) => {
  await openApp(page, { dataset: 'sample' });
  await expect.poll(() => device.listPendingNotifications()).not.toEqual([]);

  await device.advanceClock({ days: 3 });
  const banner = page.getByTestId('notification-banner');
  const itemTitle = await banner.getByRole('strong').innerText();
  await banner.click();

  await expect(page.getByRole('heading', { name: itemTitle })).toBeVisible();
});
