import { set, useForm } from 'react-hook-form';

/** A form ruled by a domain function: `check(typed)` gives cleaned `values` and `errors` by path. */
export const useCheckedForm = (check, options) =>
  useForm({
    ...options,
    resolver(typed) {
      const { values, errors } = check(typed);
      const nested = {};
      for (const [path, message] of Object.entries(errors)) {
        set(nested, path, { type: 'rule', message });
      }
      return { values, errors: nested };
    },
  });
