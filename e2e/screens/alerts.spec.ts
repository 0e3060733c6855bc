import { defineScenes, expect } from '../support';

defineScenes('upcoming', { dataset: 'sample' }, async ({ page, t, capture, device }) => {
  await page.getByRole('button', { name: t('home.upcoming') }).click();
  const editButton = page.getByRole('button', {
    name: t('alerts.editDateOf', { title: 'Greek yogurt' }),
  });
  await expect(editButton).toBeVisible();
  await capture('upcoming');

  await device.setNotificationPermission('denied');
  await expect(page.getByText(t('alerts.permissionMessage'))).toBeVisible();
  await capture('upcoming-permission-denied');

  await editButton.click();
  await expect(page.getByText(t('alerts.changeDate'))).toBeVisible();
  await capture('upcoming-date-menu');
});

defineScenes('empty upcoming', { dataset: 'empty' }, async ({ page, t, capture }) => {
  await page.getByRole('button', { name: t('home.upcoming') }).click();
  await expect(page.getByText(t('alerts.emptyTitle'))).toBeVisible();
  await capture('upcoming-empty');
});
