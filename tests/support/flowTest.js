import { test as base, expect } from '@playwright/test';
import { serveBuild } from '../../scripts/lib/appBuild.js';
import { AppPage } from './AppPage.js';
import { clearItems, startPushGateway } from './backend.js';

// The browser's own note on a request that a test made fail.
const BROWSER_NOTE = /^Failed to load resource/;

const forTheRun = (start) => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async ({}, provide) => {
    const server = await start();
    await provide(server);
    await server.close();
  },
  { scope: 'worker', auto: true },
];

/** Each test starts with no items, and fails if the app logs an error. */
export const test = base.extend({
  site: forTheRun(() => serveBuild(process.env.FOOTHOLD_BUILD)),
  unsetSite: forTheRun(() => serveBuild(process.env.FOOTHOLD_UNSET_BUILD)),
  gateway: forTheRun(startPushGateway),
  baseURL: ({ site }, provide) => provide(site.url),

  errors: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !BROWSER_NOTE.test(message.text()))
        errors.push(message.text());
    });
    await provide(errors);
    expect(errors).toEqual([]);
  },

  app: async ({ page, errors: _watched }, provide, { project }) => {
    await clearItems();
    const app = new AppPage(page);
    if (project.name === 'slow') await app.throttle();
    await provide(app);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  /** Opens the app on another device. */
  otherPhone: async ({ browser }, provide) => {
    const pages = [];
    await provide(async () => {
      pages.push(await browser.newPage());
      return new AppPage(pages.at(-1));
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };
