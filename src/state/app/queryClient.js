import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Services fail fast when offline, and lifecycle.js reloads on reconnect and foreground.
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: false,
      staleTime: 30_000,
    },
  },
});

// A reader who scrolls on and on must not hold background work up for ever.
const LONGEST_WAIT_MS = 10_000;

/** Resolves once no screen is waiting for the server, so that background work leaves it the link. */
export const whenQueriesRest = () =>
  new Promise((resolve) => {
    if (queryClient.isFetching() === 0) return resolve();
    const timer = setTimeout(finish, LONGEST_WAIT_MS);
    const stop = queryClient.getQueryCache().subscribe(() => queryClient.isFetching() || finish());
    function finish() {
      clearTimeout(timer);
      stop();
      resolve();
    }
  });
