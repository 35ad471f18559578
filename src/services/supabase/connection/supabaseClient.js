import { settings } from '../../../config/settings';
import { AppService } from '../../device/AppService';
import { ServiceError } from './errors';

/** The SDK loads on first use, because the first screen is drawn from the cache without it. */
export async function openClient(options) {
  const { createClient } = await import('@supabase/supabase-js').catch(() => {
    throw new ServiceError('offline');
  });
  return createClient(AppService.reachableUrl(settings.url), settings.key, options);
}

/**
 * Gives a function that opens one client, which sends through `send`. The client knows no session:
 * a member's call names its token, so it can never slip out as a guest's.
 */
export function sessionlessClient(send) {
  let client;
  return async () => {
    client ??= await openClient({
      accessToken: async () => null,
      global: { fetch: send },
    });
    return client;
  };
}
