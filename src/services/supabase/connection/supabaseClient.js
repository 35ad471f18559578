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
 * A portal's `[]`, `null` or empty 404 would pass for "no rows". Every success of the data API has
 * a Content-Range, which is also where the SDK reads counts from.
 */
export const onlyDataApiReplies = (send) => async (url, init) => {
  const response = await send(url, init);
  const { ok, status, headers } = response;
  const isJson = headers.get('content-type')?.includes('json');
  if (ok ? !headers.has('content-range') : status === 404 && !isJson)
    throw new ServiceError('offline');
  return response;
};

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
