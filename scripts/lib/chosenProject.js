import { existsSync } from 'node:fs';
import { startSupabase } from './localSupabase.js';

/** The app's settings, read as Expo reads them and checked as the app checks them. */
export async function loadSettings() {
  // The environment wins, then the first file that sets a name.
  for (const file of ['.env.local', '.env'].filter(existsSync)) process.loadEnvFile(file);
  return import('../../src/config/settings.js');
}

/** The project that an operator's command acts on: the demo's, or the one in the settings. */
export async function chosenProject({ demo }, usage) {
  if (demo) return startSupabase('demo');
  const { url, key } = (await loadSettings()).settings;
  const secretKey = process.env.SUPABASE_SECRET_KEY?.trim();
  if (!URL.canParse(url) || !secretKey) {
    throw new Error(
      `Set EXPO_PUBLIC_SUPABASE_URL, starting with https://, and SUPABASE_SECRET_KEY.\n\n${usage}`,
    );
  }
  return { url, publishableKey: key, secretKey };
}
