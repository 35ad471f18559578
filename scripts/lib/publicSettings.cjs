const { Buffer } = require('node:buffer');

function isSecretKey(value) {
  const claims = Buffer.from(value.split('.')[1] ?? '', 'base64url').toString();
  return /sb_secret_/i.test(value) || /"role"\s*:\s*"service_role"/.test(claims);
}

/** The settings that Expo copies into the app. Throws if one would give away a secret key. */
function publicSettings(environment) {
  const entries = Object.entries(environment).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  for (const [name, value] of entries) {
    if (isSecretKey(value)) {
      throw new Error(
        `${name} holds a secret key, which anyone could read out of the app. Use the publishable (or anon) key.`,
      );
    }
  }
  return Object.fromEntries(entries.sort());
}

module.exports = { publicSettings };
