import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: '.cache/playwright',
  // The tests share one database, and each starts by emptying the feed.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROME_PATH },
  },
  projects: [
    { name: 'flows', testDir: 'tests/flows' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
