import { randomUUID } from 'node:crypto';
import { createMember } from '../../support/backend.js';
import { rowsOf } from '../../support/records.js';
import { dataOf, registerDevice, times } from '../helpers.js';

let member;
beforeEach(async () => {
  member = await createMember();
});

const storedTokens = async () =>
  (await rowsOf('device_tokens', member)).map(({ token }) => token).sort();

test('an eleventh device takes the place of the one that registered longest ago', async () => {
  const tokens = times(11, () => randomUUID());
  for (const token of [...tokens.slice(0, 10), tokens[0], tokens[10]]) {
    await registerDevice(member, token);
  }
  expect(await storedTokens()).toEqual(tokens.toSpliced(1, 1).sort());
});

test('registrations at once keep to the limit', async () => {
  await Promise.all(times(30, () => registerDevice(member)));
  expect(await storedTokens()).toHaveLength(10);
});

test('a direct insert keeps to the limit', async () => {
  const rows = times(2000, () => ({ token: randomUUID(), platform: 'ios' }));
  await dataOf(member.client.from('device_tokens').insert(rows));
  expect(await storedTokens()).toHaveLength(10);
});

test('a token that comes from another account counts too', async () => {
  const { token } = await registerDevice(await createMember());
  await Promise.all(times(10, () => registerDevice(member)));
  await registerDevice(member, token);
  expect(await storedTokens()).toHaveLength(10);
  expect(await storedTokens()).toContain(token);
});
