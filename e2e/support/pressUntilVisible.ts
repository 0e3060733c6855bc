import { expect, type Locator } from '@playwright/test';

/** Long-presses `target`. On a busy machine, a press of fixed duration can register as a tap. */
export async function pressUntilVisible(target: Locator, expectedElement: Locator): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  await mouse.down();
  await expect(expectedElement).toBeVisible();
  await mouse.up();
}
