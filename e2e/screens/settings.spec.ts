import { defineScenes, expect, pickTime, pressDialogButton } from '../support';
import { chooseOption, closeSheetWith, getRow } from '../support/rows';

defineScenes('settings', { dataset: 'sample' }, async ({ page, t, capture }) => {
  async function captureSheet(name: string, rowTitle: string) {
    await getRow(page, rowTitle).click();
    await expect(page.getByRole('radio').first()).toBeVisible();
    await capture(name);
    await closeSheetWith(getRow(page, t('common.cancel')));
  }

  await page.getByRole('tab', { name: t('navigation.tabs.Settings') }).click();
  await expect(getRow(page, t('settings.language'))).toBeVisible();
  await capture('settings');
  await captureSheet('settings-language', t('settings.language'));
  await captureSheet('settings-appearance', t('settings.appearance'));
  await captureSheet('settings-currency', t('settings.defaultCurrency'));

  await getRow(page, t('settings.alertTime')).click();
  await capture('settings-alert-time');
  await pickTime(page, 7, 30);

  await chooseOption(
    page,
    t('settings.retention.title'),
    t('settings.retention.days', { count: 7 }),
  );
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('settings-retention-confirmation');
  await pressDialogButton(page, t('common.cancel'));

  await getRow(page, t('settings.about.title')).click();
  await expect(page.getByText('Pretendard JP')).toBeVisible();
  await capture('settings-about');
});
