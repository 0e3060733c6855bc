import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { DatasetName } from '../../dev/sampleData/datasetName';
import { SAVED_VIEW_NAMES, type SavedViewNames } from '../../dev/sampleData/savedViewNames';
import { createTranslator } from '../../src/i18n/createI18n';
import { type AppFixtures, test } from './fixtures';
import { openApp } from './openApp';
import { selectVariants, type Variant } from './variants';
import { waitForStableScreen } from './waitForStableScreen';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../screenshots');

interface SceneContext extends AppFixtures {
  page: Page;
  /** Translates into the variant's language. */
  t: TFunction;
  /** The names of the sample tabs and statistics in the variant's language. */
  viewNames: SavedViewNames;
  /** Writes `<variant>/<name>.png` from `targetPage`, which defaults to the app's page. */
  capture(name: string, targetPage?: Page): Promise<void>;
}

async function captureScreen(page: Page, variant: Variant, name: string): Promise<void> {
  // A phone has no hover state.
  await page.mouse.move(-1, -1);
  await waitForStableScreen(page);
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant.name, `${name}.png`) });
}

/** Declares one test per variant, which opens the app with `dataset` and runs `captureScenes`. */
export function defineScenes(
  title: string,
  options: { dataset: DatasetName },
  captureScenes: (context: SceneContext) => Promise<void>,
): void {
  for (const variant of selectVariants()) {
    test.describe(variant.name, () => {
      test.use(variant.browserOptions);

      test(title, async ({ page, device, allowConsoleMessage }) => {
        await openApp(page, options);
        await captureScenes({
          page,
          device,
          allowConsoleMessage,
          t: createTranslator(variant.language),
          viewNames: SAVED_VIEW_NAMES[variant.language],
          capture: (name, targetPage = page) => captureScreen(targetPage, variant, name),
        });
      });
    });
  }
}
