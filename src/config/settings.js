const url = (process.env.EXPO_PUBLIC_SUPABASE_URL ?? '').trim().replace(/(\/rest\/v1)?\/*$/, '');
const key = (process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY ?? '').trim();
const webUrl = (process.env.EXPO_PUBLIC_WEB_URL ?? '').trim().replace(/\/+$/, '');

const isAddress = (text) => /^https?:\/\/\S+$/i.test(text);

/** `webUrl` is where the web build is hosted, with no slash at its end, or null. */
export const settings = { url, key, webUrl: webUrl || null };

export const missingSettings = [
  !isAddress(url) && {
    name: 'EXPO_PUBLIC_SUPABASE_URL',
    meaning: 'The project’s address, starting with https://',
  },
  !key && {
    name: 'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY',
    meaning: 'Its publishable or anon key',
  },
  webUrl &&
    !isAddress(webUrl) && {
      name: 'EXPO_PUBLIC_WEB_URL',
      meaning: 'The web app’s address, starting with https://, or nothing',
    },
].filter(Boolean);
