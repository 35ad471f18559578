// Two browser tabs share one storage. Here neither hears of the other's writes, as when a tab sleeps.
import { createMember, insertItems, sql } from '../../support/backend.js';
import { addFavorites, archive } from '../../support/records.js';
import { favoriteOn, savedIds } from './fields.js';
import { pass, Phone } from './Phone.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const HOLD = { holdMs: 10_000 };
let member, camp, fund, first;

const shownIn = (tab) => tab.data.favorite(camp.id);

beforeEach(async () => {
  member = await createMember();
  [camp, fund] = await insertItems([{}, {}]);
  await addFavorites(member, [camp]);
  first = await Phone.of(member, { isBrowser: true });
  first.online = false;
});

test('a tab that comes to the front has what the other changed, and writes on from there', async () => {
  const second = await first.openTab();
  await second.sync();
  await first.edit(camp, 'note', 'Ask Dana');
  await first.tap(fund);
  await second.wake();
  expect(second.data.favorite(fund.id).item).toEqual(fund);
  await second.edit(camp, 'note', `${shownIn(second).note}, pay the fee`);

  await first.start();
  await first.reconnect();
  expect((await favoriteOn(member, camp)).note).toBe('Ask Dana, pay the fee');
});

test('the start of a note, which waited when a tab opened, does not replace the whole', async () => {
  await first.edit(camp, 'note', 'Ask');
  const second = await first.openTab();
  await first.edit(camp, 'note', 'Ask Dana for a letter');
  await first.reconnect();
  await second.reconnect();
  expect((await favoriteOn(member, camp)).note).toBe('Ask Dana for a letter');
  expect([shownIn(second).note, second.batches()]).toEqual(['Ask Dana for a letter', []]);
});

test('a heart that one tab took back is not sent by the other', async () => {
  await first.tap(fund);
  const second = await first.openTab();
  await first.tap(fund);
  await second.reconnect();
  expect([second.heart(fund), await savedIds(member)]).toEqual([false, [camp.id]]);
});

test('a reply does not remove the newer change that the other tab stored', async () => {
  await first.edit(camp, 'stage', 'applying');
  const second = await first.openTab();
  first.online = true;
  await first.wake();
  await second.wake();
  await second.edit(camp, 'stage', 'applied');
  await first.answerAll();
  await first.start();
  await first.answerAll();
  expect((await favoriteOn(member, camp)).stage).toBe('applied');
});

test.each([
  ['reaches the server', () => {}],
  ['is answered', (request) => request.arrive()],
])('a batch that %s after the other tab’s newer one changes nothing', async (_, before) => {
  await first.edit(camp, 'stage', 'applying');
  const second = await first.openTab();
  second.online = true;
  await second.wake();
  await before(second.requests[0]);
  await first.wake();
  await first.edit(camp, 'stage', 'applied');
  await first.reconnect();
  await second.answerAll();

  await first.start();
  const favorites = [shownIn(first), shownIn(second), await favoriteOn(member, camp)];
  expect(favorites.map(({ stage }) => stage)).toEqual(['applied', 'applied', 'applied']);
});

test('a refresh in one tab does not flip back what the other has sent since', async () => {
  await sql("update favorites set stage = 'applying' where user_id = $1", [member.id]);
  first.online = true;
  const second = await first.openTab();
  await (await second.refresh()).answer();
  await second.requests[0].arrive();
  await first.edit(camp, 'note', 'Sent');
  await first.answerAll();
  await second.answerAll();

  await first.start();
  expect([shownIn(first).note, shownIn(second).note]).toEqual(['Sent', 'Sent']);
});

test('a refusal that both tabs hear of is reported once', async () => {
  await first.tap(fund);
  const second = await first.openTab();
  await archive(fund);
  for (const tab of [first, second]) await Object.assign(tab, { online: true }).wake();
  for (const tab of [first, second]) await tab.answerAll();
  expect([...first.refusals, ...second.refusals]).toHaveLength(1);
});

describe('a tab that opens while the other offers Undo', () => {
  let second;

  beforeEach(async () => {
    await first.edit(camp, 'note', 'Sent');
    await first.reconnect();
    await first.tap(camp, HOLD);
    second = await first.openTab();
    await second.answerAll();
  });

  test('does not send the removal, then or later', async () => {
    await first.tap(camp);
    await pass(HOLD.holdMs);
    for (const tab of [first, second]) await tab.answerAll();
    expect(await favoriteOn(member, camp)).toMatchObject({ note: 'Sent' });
    expect(shownIn(second).note).toBe('Sent');
  });

  test('does not end that Undo when it closes', async () => {
    second.data.endHolds();
    await second.reconnect();
    expect(await savedIds(member)).toEqual([camp.id]);
  });

  test('sends the removal in the end, if the other has gone', async () => {
    await first.data.close();
    await pass(HOLD.holdMs);
    await second.answerAll();
    expect([await savedIds(member), second.storedKeys('queue')]).toEqual([[], []]);
  });
});
