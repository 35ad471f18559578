import { exportApp, settingsFor } from './lib/appBuild.js';
import { loadSettings } from './lib/chosenProject.js';
import { publicSettings } from './lib/publicSettings.cjs';
import { runScript } from './lib/runScript.js';
import { writeStaticSite } from './lib/staticSite.js';

runScript(async () => {
  const { settings, missingSettings } = await loadSettings();
  if (missingSettings.length > 0) {
    const lines = missingSettings.map(({ name, meaning }) => `  ${name}: ${meaning}`);
    throw new Error(['Set these in .env or the environment:', ...lines].join('\n'));
  }
  if (settings.webUrl && new URL(settings.webUrl).pathname !== '/') {
    throw new Error(
      'EXPO_PUBLIC_WEB_URL has a path. Host the web app at the root of a domain or subdomain.',
    );
  }

  const exported = await exportApp('site', {
    settings: publicSettings({
      ...settingsFor({ url: settings.url, publishableKey: settings.key }),
      EXPO_PUBLIC_WEB_URL: settings.webUrl ?? '',
    }),
  });
  writeStaticSite(exported, 'dist');
  console.log(`The web app for ${settings.url} is in dist/. Upload that folder to a static host.`);
});
