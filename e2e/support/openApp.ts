import type { Frame, Page } from '@playwright/test';

import type { DatasetName } from '../../dev/sampleData/datasetName';

const STARTUP_TIMEOUT_MS = 180_000;
const MAX_ERROR_LENGTH = 600;

function waitForSplashRemoval(frame: Frame): Promise<void> {
  return frame.locator('#splash').waitFor({ state: 'detached', timeout: STARTUP_TIMEOUT_MS });
}

/** Resolves once the app's first screen is ready. On a wide window it is in a child frame. */
export async function waitForApp(page: Page): Promise<void> {
  await waitForSplashRemoval(page.mainFrame());
  await Promise.all(page.mainFrame().childFrames().map(waitForSplashRemoval));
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

/** Opens the preview, and resets it to `options.dataset` if that is given. */
export async function openApp(page: Page, options?: { dataset: DatasetName }): Promise<void> {
  const url = options ? `/?dataset=${options.dataset}` : '/';
  await Promise.race([detectStartupFailure(page), page.goto(url).then(() => waitForApp(page))]);
}
