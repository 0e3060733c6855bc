import { defineConfig } from '@playwright/test';

import { findChromium } from './support/findChromium';

// Workers load this file again and inherit the variable, so one run has one output directory.
process.env.E2E_RUN_ID ??= process.env.PREVIEW_URL ? `run-${process.pid}` : 'production';

export default defineConfig({
  outputDir: `results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.E2E_RUN_ID === 'production' ? '50%' : 1,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'timings', testDir: 'timings' },
    { name: 'screenshots', testDir: 'screens', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    navigationTimeout: 180_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  // Playwright copies the named group into PREVIEW_URL before it starts the workers.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npx tsx dev/scripts/serveProductionBuild.ts',
        cwd: '..',
        wait: { stdout: /Serving the preview at (?<preview_url>\S+)/ },
        timeout: 900_000,
      },
});
