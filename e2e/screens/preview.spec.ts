import { defineScenes, expect } from '../support';

defineScenes('preview frame', { dataset: 'sample' }, async ({ page, t, capture, device }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await device.relaunchApp();
  await expect(page.frameLocator('iframe').getByText(t('navigation.tabs.Search'))).toBeVisible();
  await capture('preview-frame');
});
