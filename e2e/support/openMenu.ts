import type { Locator } from '@playwright/test';

import { waitForStableScreen } from './waitForStableScreen';

/** Waits for the menu's animation, during which the library ignores a choice. */
export async function openMenu(button: Locator): Promise<void> {
  await button.click();
  await Promise.all(button.page().frames().map(waitForStableScreen));
}
