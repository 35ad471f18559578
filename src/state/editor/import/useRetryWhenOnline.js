import { useEffect } from 'react';
import { useDevice } from '../../app/device';

/** While there is an `error`, calls `retry` as soon as the connection returns. */
export function useRetryWhenOnline(error, retry) {
  useEffect(() => {
    if (!error) return undefined;
    return useDevice.subscribe((now, before) => now.online && !before.online && retry());
  }, [error, retry]);
}
