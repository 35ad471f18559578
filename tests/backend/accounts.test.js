import { randomUUID } from 'node:crypto';
import { readMailedCode } from '../../scripts/lib/localSupabase.js';
import {
  callFunction,
  createMember,
  guestClient,
  insertItem,
  instance,
  operator,
  sql,
} from '../support/backend.js';
import {
  changeFavorites,
  countRows,
  dataOf,
  errorCodeOf,
  favorite,
  publish,
  readItem,
  REFUSED,
  registerDevice,
} from './helpers.js';

const ownRow = ({ client }, table) => dataOf(client.from(table).select().single());

describe('sign-up', () => {
  test('makes a profile, and preferences with everything on', async () => {
    const member = await createMember({ displayName: '  Ada \n Lovelace ' });
    expect(await ownRow(member, 'profiles')).toMatchObject({
      id: member.id,
      email: member.email,
      display_name: 'Ada Lovelace',
      place: null,
      is_editor: false,
    });
    expect(await ownRow(member, 'notification_prefs')).toEqual({
      user_id: member.id,
      push_enabled: true,
      deadline_reminders: true,
      alarm_days: [7, 1, 0],
      alarm_hour: 9,
      categories: ['course', 'event', 'internship', 'grant', 'olympiad', 'scholarship'],
    });
  });

  test.each([undefined, '  '])(
    'takes the name from the address when given %j',
    async (displayName) => {
      const member = await createMember({ displayName });
      expect((await ownRow(member, 'profiles')).display_name).toBe(member.email.split('@')[0]);
    },
  );

  test('cuts a long name, and ignores a claim to be an editor', async () => {
    const client = guestClient();
    const data = { display_name: 'x'.repeat(200), is_editor: true };
    await client.auth.signUp({
      email: `${randomUUID()}@example.org`,
      password: randomUUID(),
      options: { data },
    });
    expect(await ownRow({ client }, 'profiles')).toMatchObject({
      display_name: 'x'.repeat(60),
      is_editor: false,
    });
  });
});

test("the profile follows a change of the account's address", async () => {
  const member = await createMember();
  const email = `new-${member.email}`;
  await sql('update auth.users set email = $1 where id = $2', [email, member.id]);
  expect((await ownRow(member, 'profiles')).email).toBe(email);
});

test.each([
  ['email', (auth, email) => auth.signInWithOtp({ email })],
  ['recovery', (auth, email) => auth.resetPasswordForEmail(email)],
])('a mailed %s code signs the member in, once', async (type, askForCode) => {
  const { id, email } = await createMember();
  const { auth } = guestClient();
  await askForCode(auth, email);
  const token = await readMailedCode(instance, email);
  expect((await auth.verifyOtp({ email, token, type })).data.user.id).toBe(id);
  expect((await auth.verifyOtp({ email, token, type })).data.user).toBeNull();
});

test('quick changes to several category switches all land', async () => {
  const member = await createMember();
  const flip = (category, enabled) =>
    dataOf(member.client.rpc('set_category_alerts', { p_category: category, p_enabled: enabled }));
  await flip('course', false);
  await Promise.all([
    ...['event', 'grant', 'olympiad'].map((category) => flip(category, false)),
    ...['course', 'internship'].map((category) => flip(category, true)),
  ]);
  expect((await ownRow(member, 'notification_prefs')).categories).toEqual([
    'course',
    'internship',
    'scholarship',
  ]);
});

describe('a device', () => {
  const release = ({ id, token }) =>
    dataOf(guestClient().rpc('release_device', { p_id: id, p_token: token }));
  const ownersOf = ({ token }) =>
    dataOf(operator.from('device_tokens').select('user_id').eq('token', token));

  test('keeps its receipt while it stays with one account', async () => {
    const member = await createMember();
    const device = await registerDevice(member);
    expect(await registerDevice(member, device.token)).toEqual(device);
  });

  test("belongs to the last account alone, and the first one's receipt no longer works", async () => {
    const [first, second] = [await createMember(), await createMember()];
    const device = await registerDevice(first);
    await registerDevice(second, device.token);
    await release(device);
    expect(await ownersOf(device)).toEqual([{ user_id: second.id }]);
  });

  test('is released after sign-out with its receipt, and not with the token alone', async () => {
    const device = await registerDevice(await createMember());
    await release({ ...device, id: randomUUID() });
    expect(await ownersOf(device)).toHaveLength(1);
    await release(device);
    expect(await ownersOf(device)).toEqual([]);
  });
});

describe('delete-account', () => {
  const deleteAccount = async (request) => (await callFunction('delete-account', request)).status;
  const rowCounts = ({ id }) =>
    Promise.all([
      countRows(`profiles where id = '${id}'`),
      ...['favorites', 'notices', 'notification_prefs', 'device_tokens'].map((table) =>
        countRows(`${table} where user_id = '${id}'`),
      ),
    ]);

  test('acceptance 11: removes the caller alone, with all their rows, and their sign-in fails', async () => {
    const [leaving, staying] = [await createMember(), await createMember({ editor: true })];
    const item = await insertItem({ status: 'draft' });
    await publish(staying, item);
    for (const member of [leaving, staying]) {
      await favorite(member, item);
      await registerDevice(member);
    }

    expect(await deleteAccount({ jwt: leaving.jwt, body: { userId: staying.id } })).toBe(200);

    expect(await rowCounts(leaving)).toEqual([0, 0, 0, 0, 0]);
    expect(await rowCounts(staying)).toEqual([1, 1, 1, 1, 1]);
    const { error } = await guestClient().auth.signInWithPassword(leaving);
    expect(error.code).toBe('invalid_credentials');
  });

  test("leaves an editor's items as they were", async () => {
    const editor = await createMember({ editor: true });
    const item = await insertItem();
    await sql('update opportunities set created_by = $1 where id = $2', [editor.id, item.id]);
    expect(await deleteAccount(editor)).toBe(200);
    expect(await readItem(guestClient(), item)).toEqual(item);
  });

  test("refuses the deleted account's JWT everywhere", async () => {
    const editor = await createMember({ editor: true });
    const draft = await insertItem({ status: 'draft' });
    await deleteAccount(editor);

    expect(await deleteAccount(editor)).toBe(401);
    expect((await publish(editor, draft)).status).toBe(401);
    expect(await errorCodeOf(changeFavorites(editor, []))).toBe(REFUSED);
    await expect(registerDevice(editor)).rejects.toMatchObject({ code: REFUSED });
    for (const name of ['list_favorites', 'notices_page', 'unread_notice_count', 'editor_page']) {
      expect(await errorCodeOf(editor.client.rpc(name))).toBe(REFUSED);
    }
  });

  test.each([
    ['no JWT', undefined],
    ['the publishable key', instance.publishableKey],
    ['a made-up JWT', 'not.a.jwt'],
  ])('answers 401 to %s', async (_name, jwt) => {
    expect(await deleteAccount({ jwt })).toBe(401);
  });
});
