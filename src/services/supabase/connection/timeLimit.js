import { ServiceError } from './errors';
import { NetworkService } from '../../device/NetworkService';

// A call that hangs must turn into Retry within ten seconds.
const CALL_LIMIT_MS = 9000;

/** Runs `work(signal)` if the device is online, and gives up on it when the time is over. */
export function withTimeLimit(work, limitMs = CALL_LIMIT_MS) {
  if (!NetworkService.isOnline()) return Promise.reject(new ServiceError('offline'));
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ServiceError('offline'));
      controller.abort();
    }, limitMs);
    work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
