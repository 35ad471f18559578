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

// The SDK would read a portal's empty 200 or 404 as a success with no data.
function requireJson(response) {
  const isJson = response.headers.get('content-type')?.includes('json');
  if ([200, 404].includes(response.status) && !isJson) throw new ServiceError('offline');
  return response;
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
      global: { fetch: (url, init) => send(url, init).then(requireJson) },
    });
    return client;
  };
}
