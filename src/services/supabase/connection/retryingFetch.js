import withRetries from 'fetch-retry';

/** Repeats a request whose connection broke. Only for calls that are harmless when they arrive twice. */
export const retryingFetch = withRetries(fetch, {
  retries: 3,
  retryDelay: (attempt) => 200 * 2 ** attempt,
});
