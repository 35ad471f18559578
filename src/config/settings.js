const url = (process.env.EXPO_PUBLIC_SUPABASE_URL ?? '').trim().replace(/(\/rest\/v1)?\/*$/, '');
const key = (process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY ?? '').trim();

export const settings = { url, key };

export const missingSettings = [
  !/^https?:\/\/\S+$/i.test(url) && {
    name: 'EXPO_PUBLIC_SUPABASE_URL',
    meaning: 'The project’s address, starting with https://',
  },
  !key && {
    name: 'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY',
    meaning: 'Its publishable or anon key',
  },
].filter(Boolean);
