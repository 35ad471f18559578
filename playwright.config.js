import { defineConfig } from '@playwright/test';

const SCREENS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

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
    // The main flows once more, at 4× CPU throttle.
    { name: 'slow', testDir: 'tests/flows', grep: /@slow/ },
    { name: 'tours', testDir: 'tests/tours' },
    ...SCREENS.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'tests/tours',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
});
