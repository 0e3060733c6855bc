import { defineScenes, expect } from '../support';

defineScenes('startup failure', { dataset: 'sample' }, async ({ page, t, capture, device }) => {
  await device.setDatabaseUnreadable(true);
  await device.relaunchApp();
  await expect(page.getByText(t('startup.failureTitle'))).toBeVisible();
  await capture('startup-failure');

  await device.setDatabaseUnreadable(false);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText('Ethiopia Guji beans')).toBeVisible();
});
