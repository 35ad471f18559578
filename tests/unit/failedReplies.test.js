import {
  dataApiError,
  functionError,
  guestCallError,
} from '../../src/services/supabase/connection/failedReplies';
import { signInError } from '../../src/services/supabase/signInErrors';

test.each([
  ['no answer', 'offline', 0, { code: '', message: 'TypeError: Failed to fetch' }],
  ['a proxy’s page', 'offline', 403, { message: '<h1>Blocked.</h1>' }],
  ['a proxy’s JSON', 'offline', 400, { code: 'ERROR', message: 'Log in first.' }],
  ['a proxy’s number', 'offline', 403, { code: 42501, message: 'Log in first.' }],
  ['a gateway that is down', 'server', 503, null],
  ['a wrong key', 'server', 401, { message: 'Invalid API key' }],
  ['a missing function', 'server', 404, { code: 'PGRST202', message: 'Could not find it.' }],
  ['a statement that timed out', 'server', 500, { code: '57014', message: 'canceling statement' }],
  ['a half-pushed migration', 'server', 400, { code: '42703', message: 'no such column' }],
  ['a doubted token', 'expired', 401, { code: 'PGRST303', message: 'JWT expired' }],
  ['a missing grant', 'refused', 401, { code: '42501', message: 'permission denied' }],
  ['a broken constraint', 'invalid', 400, { code: '23514', message: 'violates check "x"' }],
])('%s is “%s”, in words of the app’s own', (cause, kind, status, reply) => {
  const error = dataApiError(status, reply);
  expect(error.kind).toBe(kind);
  expect(error.message).not.toBe(reply?.message);
});

test.each([
  ['22023', 400, 'invalid'],
  ['42501', 403, 'refused'],
  ['P0002', 500, 'gone'],
])('a sentence that our SQL raises as %s reaches the screen', (code, status, kind) => {
  const message = 'Send up to 500 changes.';
  expect(dataApiError(status, { code, message })).toMatchObject({ kind, message });
});

test.each([
  [undefined, undefined, 'offline'],
  [403, null, 'offline'],
  [404, { code: 'NOT_FOUND', message: 'Requested function was not found' }, 'server'],
  [500, { error: 'Something went wrong on our side.' }, 'server'],
  [401, { error: 'This account was deleted.', code: 'user_not_found' }, 'gone'],
  [422, { error: 'Add a link.' }, 'invalid'],
])('a function’s %s with %j is “%s”', (status, reply, kind) => {
  expect(functionError(status, reply).kind).toBe(kind);
});

test('a guest whose token is refused is told of the key, never of a session', () => {
  const words = (code) => guestCallError(401, { code, message: 'JWT refused' }).message;
  expect(words('PGRST301')).toContain('this app’s key');
  expect(words('PGRST303')).toContain('having trouble');
});

test('the pause between two mails to one address is given in seconds', () => {
  const message = 'For security purposes, you can only request this after 42 seconds.';
  const error = signInError({ status: 429, code: 'over_email_send_rate_limit', message });
  expect(error.message).toContain('42 seconds');
});
