import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';
import { runTool } from './runTool.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
// On macOS and Windows, Chrome is not on PATH.
const PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const onPath = (name) => which.sync(name, { nothrow: true });

const find = () =>
  process.env.CHROME_PATH ||
  [...NAMES.map(onPath), ...PLACES, chromium.executablePath()].find(
    (path) => path && existsSync(path),
  );

/** The path of a Chromium. If the machine has none, Playwright downloads its own. */
export async function ensureBrowser() {
  if (!find()) {
    await runTool(['playwright', 'install', '--no-shell', 'chromium']).catch(() => {
      throw new Error(
        'The browser tests need Chrome or Chromium, and none could be downloaded. Install one, or name it in CHROME_PATH.',
      );
    });
  }
  return find();
}

export const launchBrowser = async (options) =>
  chromium.launch({ executablePath: await ensureBrowser(), ...options });
