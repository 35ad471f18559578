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

/** Reloads the queries whose keys start with the given names. */
export const reload = (...names) =>
  Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [name] })));
