import { publicSettings } from '../../scripts/lib/publicSettings.cjs';
import { crashReport } from '../../src/domain/crashReport.js';

const jwt = (role) =>
  `e30.${Buffer.from(JSON.stringify({ role })).toString('base64url')}.signature`;
const withKey = (key) => ({ EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: key });

test.each(['sb_secret_abc', ' "sb_secret_abc" ', jwt('service_role')])(
  '%s is refused as a setting',
  (key) => {
    expect(() => publicSettings(withKey(key))).toThrow('holds a secret key');
  },
);

test.each(['sb_publishable_abc', jwt('anon')])('%s is taken', (key) => {
  expect(publicSettings({ ...withKey(key), OTHER: 'sb_secret_abc' })).toEqual(withKey(key));
});

test('a crash report says where, and quotes nothing', () => {
  const error = new TypeError('reader@example.org opened "Two weeks of proofs\n  at the seaside"');
  const report = crashReport(error, { version: '1.0.0', platform: 'ios' });
  expect(report).toMatch(/^Foothold 1.0.0 \(ios\)\nTypeError\n.*secrets.test.js/);
  expect(report).not.toMatch(/reader|proofs|seaside/);
});
