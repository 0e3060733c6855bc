import { defineScenes, expect } from '../support';

defineScenes('preview frame', { dataset: 'sample' }, async ({ page, capture, device }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await device.relaunchApp();
  await expect(page.frameLocator('iframe').getByText('Ethiopia Guji beans')).toBeVisible();
  await capture('preview-frame');
});
