// Checks for values that come from outside the app: a reply, or what the device has stored.

export const isText = (value) => typeof value === 'string';
export const isFlag = (value) => typeof value === 'boolean';

export const orNull = (check) => (value) => value === null || check(value);

export const listOf = (check) => (value) =>
  Array.isArray(value) && value.every((entry) => check(entry));

/** An object whose named fields pass their checks. It may have other fields. */
export function shaped(checks) {
  const fields = Object.entries(checks);
  return (value) =>
    typeof value === 'object' &&
    value !== null &&
    fields.every(([name, check]) => check(value[name]));
}
