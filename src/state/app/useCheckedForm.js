import { useEffect, useRef } from 'react';
import { set, useForm } from 'react-hook-form';

/** A form ruled by a domain function: `check(typed)` gives cleaned `values` and `errors` by path. */
export function useCheckedForm(check, options) {
  const everFailed = useRef(new Set());
  const form = useForm({
    ...options,
    resolver(typed) {
      const { values, errors } = check(typed);
      const nested = {};
      for (const [path, message] of Object.entries(errors)) {
        everFailed.current.add(path);
        set(nested, path, { type: 'rule', message });
      }
      return { values, errors: nested };
    },
  });

  // A rule can span fields, and the library rechecks only the field that changed.
  const { subscribe, getFieldState, trigger } = form;
  useEffect(() => {
    function recheckShownErrors() {
      const shown = [...everFailed.current].filter(
        (path) => getFieldState(path).error?.type === 'rule',
      );
      if (shown.length > 0) trigger(shown);
    }
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && recheckShownErrors(),
    });
  }, [subscribe, getFieldState, trigger]);

  return form;
}
