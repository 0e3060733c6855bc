import type { Page } from '@playwright/test';

import type { DatasetName } from '../../dev/sampleData/datasetName';

const STARTUP_TIMEOUT_MS = 180_000;
const MAX_ERROR_LENGTH = 600;

/** The app removes the splash screen once its first screen is ready. */
export async function waitForApp(page: Page): Promise<void> {
  await page.locator('#splash').waitFor({ state: 'detached', timeout: STARTUP_TIMEOUT_MS });
}

/** Chromium discards the body of a failed script response, so it is requested again. */
async function fetchBundleError(page: Page, url: string): Promise<Error> {
  const response = await page.request.get(url);
  const body = await response.text();
  return new Error(`The bundle failed to build: ${body.slice(0, MAX_ERROR_LENGTH)}`);
}

/** Rejects with the cause of a failed startup, which would otherwise appear as a timeout. */
function detectStartupFailure(page: Page): Promise<never> {
  return new Promise((_resolve, reject) => {
    page.on('pageerror', reject);
    page.on('console', message => {
      if (message.text().startsWith('The preview failed to start')) {
        reject(new Error(message.text()));
      }
    });
    page.on('response', response => {
      if (response.request().resourceType() === 'script' && response.status() >= 400) {
        fetchBundleError(page, response.url()).then(reject, reject);
      }
    });
  });
}

/** Opens the preview, reset to `dataset`. */
export async function openApp(page: Page, { dataset }: { dataset: DatasetName }): Promise<void> {
  await Promise.race([
    detectStartupFailure(page),
    page.goto(`/?dataset=${dataset}`).then(() => waitForApp(page)),
  ]);
}
