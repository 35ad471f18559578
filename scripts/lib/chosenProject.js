import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { startSupabase } from './localSupabase.js';

// As in Expo's release builds: the environment wins, then the first file that sets a name.
const ENV_FILES = ['.env.production.local', '.env.local', '.env.production', '.env'];

/** The app's settings, cleaned and checked as the app does it. */
export async function loadSettings() {
  for (const file of ENV_FILES.filter(existsSync)) {
    // TextDecoder drops the byte order mark that some Windows editors write.
    const values = parseEnv(new TextDecoder().decode(readFileSync(file)));
    Object.assign(process.env, { ...values, ...process.env });
  }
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
