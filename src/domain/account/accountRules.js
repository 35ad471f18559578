import { cleanLine, lengthError } from '../text.js';

export const PROFILE_LIMITS = { displayName: { min: 1, max: 60 }, place: { max: 80 } };
export const MIN_PASSWORD_LENGTH = 8;
// bcrypt, which Supabase Auth uses, reads no further.
const MAX_PASSWORD_BYTES = 72;

function cleanEmail(text) {
  const line = cleanLine(text).normalize('NFKC').toLowerCase();
  const address = /<(.+)>/.exec(line)?.[1] ?? line;
  return address.replace(/^mailto:|[\s"“”]/g, '').replace(/[‘’]/g, "'");
}

function newPasswordError(password) {
  if (password.length < MIN_PASSWORD_LENGTH)
    return `Use at least ${MIN_PASSWORD_LENGTH} characters`;
  return new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES && 'Use a shorter password';
}

const asTyped = (text) => text;

const FIELDS = {
  email: {
    clean: cleanEmail,
    check: (email) => !/^[^@]+@[^@.]+(\.[^@.]+)+$/.test(email) && 'Enter a valid email address',
  },
  password: { clean: asTyped, check: (password) => !password && 'Enter your password' },
  newPassword: { clean: asTyped, check: newPasswordError },
  code: {
    clean: (text) => text.normalize('NFKC').replace(/\D/g, ''),
    check: (code) => !/^\d{6,10}$/.test(code) && 'Enter all the digits of the code',
  },
  displayName: {
    clean: cleanLine,
    check: (name) => lengthError(name, PROFILE_LIMITS.displayName, 'Enter your name'),
  },
  place: { clean: cleanLine, check: (place) => lengthError(place, PROFILE_LIMITS.place) },
};

/** Cleans the named fields and gives `{ values, errors }`. */
export function checkAccountFields(typed, names = Object.keys(typed)) {
  const values = {};
  const errors = {};
  for (const name of names) {
    values[name] = FIELDS[name].clean(typed[name]);
    const message = FIELDS[name].check(values[name]);
    if (message) errors[name] = message;
  }
  return { values, errors };
}
