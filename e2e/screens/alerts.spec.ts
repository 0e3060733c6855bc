import { defineScenes, expect } from '../support';

defineScenes('upcoming', { dataset: 'sample' }, async ({ page, t, capture, device }) => {
  await page.getByRole('button', { name: t('home.upcoming') }).click();
  const menuButton = page.getByRole('button', {
    name: t('alerts.actionsFor', { title: 'Greek yogurt' }),
  });
  await expect(menuButton).toBeVisible();
  await capture('upcoming');

  await device.setNotificationPermission('denied');
  await expect(page.getByText(t('alerts.permissionMessage'))).toBeVisible();
  await capture('upcoming-permission-denied');

  await menuButton.click();
  await expect(page.getByText(t('alerts.changeDate'))).toBeVisible();
  await capture('upcoming-date-menu');
});

defineScenes('empty upcoming', { dataset: 'empty' }, async ({ page, t, capture }) => {
  await page.getByRole('button', { name: t('home.upcoming') }).click();
  await expect(page.getByText(t('alerts.emptyTitle'))).toBeVisible();
  await capture('upcoming-empty');
});
