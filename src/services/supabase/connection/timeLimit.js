import { ServiceError } from './errors';

/** Runs `work(signal)`, and gives up on it when the time is over. */
export function withTimeLimit(work, limitMs) {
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
