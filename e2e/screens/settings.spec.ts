import { defineScenes, expect, pressDialogButton } from '../support';

defineScenes('settings', { dataset: 'sample' }, async ({ page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();

  await page.getByRole('tab', { name: t('navigation.tabs.Settings') }).click();
  await expect(page.getByText(t('settings.preferences'))).toBeVisible();
  await capture('settings');

  await pressButton(t('settings.language'));
  await capture('settings-language');
  await pressButton(t('common.cancel'));

  await pressButton(t('settings.alertTime'));
  await capture('settings-alert-time');
  await pressButton(t('common.cancel'));

  await pressButton(t('settings.retention.title'));
  await page.getByRole('radio').first().click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('settings-retention-confirmation');
  await pressDialogButton(page, t('common.cancel'));

  await pressButton(t('settings.about.title'));
  await expect(page.getByText('Pretendard JP')).toBeVisible();
  await capture('settings-about');
});
