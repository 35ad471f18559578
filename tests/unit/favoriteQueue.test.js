import { applyChanges } from '../../src/domain/favorites/favorites.js';
import { anItem } from '../support/items.js';
import { pass, QueueRig } from '../support/queueRig.js';

jest.useFakeTimers();

let phone;
beforeEach(async () => {
  phone = new QueueRig();
  await phone.start();
});

describe('1. a change is stored before it is sent, and removed only once the server has taken it', () => {
  test('with a slow disk and a failed first try', async () => {
    phone.slowDisk = true;
    await phone.tap('a');
    expect(phone.writes).toEqual([]);

    await phone.finishDisk();
    expect(phone.writes).toEqual([{ member: 'first', changes: [{ id: 'a', saved: true }] }]);
    await phone.requests[0].fail();
    await phone.wake();
    await phone.finishDisk();
    expect(phone.storedQueue()).toEqual(['a']);

    await phone.answerAll();
    await phone.finishDisk();
    expect(phone.storedQueue()).toEqual([]);
  });
});

describe('2. it survives a restart at any point, and a replay is harmless', () => {
  test.each([
    ['before the request arrives', () => {}],
    ['before the reply', (request) => request.arrive()],
    ['before the reply is stored', (request) => request.answer()],
  ])('%s', async (_, getFurther) => {
    await phone.tap('a');
    phone.slowDisk = true;
    await getFurther(phone.requests[0]);
    phone.slowDisk = false;
    await phone.start();
    expect(phone.heart('a')).toBe(true);
    await phone.answerAll();
    expect([...phone.serverOf()]).toEqual(['a']);
    expect(phone.storedQueue()).toEqual([]);
  });
});

describe('3. the last tap wins', () => {
  test('five offline taps send one write', async () => {
    phone.online = false;
    for (let taps = 0; taps < 5; taps += 1) await phone.tap('a');
    phone.online = true;
    await phone.wake();
    await phone.answerAll();
    expect(phone.writes).toMatchObject([{ changes: [{ id: 'a', saved: true }] }]);
  });

  test('a tap during a request in flight is kept', async () => {
    await phone.tap('a');
    await phone.tap('a');
    await phone.requests[0].answer();
    expect(phone.heart('a')).toBe(false);
    expect(phone.storedQueue()).toEqual(['a']);
    await phone.answerAll();
    expect([...phone.serverOf()]).toEqual([]);
  });

  test('a request that timed out cannot undo a later tap', async () => {
    await phone.tap('a');
    await phone.requests[0].fail();
    await phone.tap('a');
    await phone.answerAll();
    phone.abandoned[0].arrive();
    expect([...phone.serverOf()]).toEqual([]);
  });

  test('a tap after a restart takes one request', async () => {
    for (const id of ['a', 'b']) {
      await phone.start();
      await phone.tap(id);
      await phone.answerAll();
    }
    expect(phone.writes).toHaveLength(2);
  });
});

describe('4. a refresh never flips a heart back', () => {
  test('while its change is pending', async () => {
    await phone.tap('a');
    await phone.refresh().answer();
    expect(phone.heart('a')).toBe(true);
  });

  test('when it was read just before the change arrived', async () => {
    const refresh = phone.refresh();
    refresh.arrive();
    await phone.tap('a');
    await phone.requests[1].answer();
    await refresh.answer();
    expect(phone.heart('a')).toBe(true);
  });
});

test('5. it is retried with backoff while the server is down', async () => {
  await phone.tap('a');
  for (const delay of [1000, 2000, 4000, 8000, 15_000, 15_000]) {
    await phone.requests[0].fail('server');
    expect(phone.store.getState().stalled).toBe(true);
    await pass(delay - 1);
    expect(phone.requests).toEqual([]);
    await pass(1);
  }
  await phone.answerAll();
  expect(phone.store.getState()).toMatchObject({ stalled: false, confirmed: { a: {} } });
});

test('6. an item favorited offline is among the favorites at once, whole', async () => {
  phone.online = false;
  await phone.tap('a');
  await phone.start();
  const { confirmed, waiting } = phone.store.getState();
  expect(applyChanges(confirmed, Object.values(waiting))).toEqual({ a: anItem({ id: 'a' }) });
});

test('7. a change to a deleted or archived item is dropped with a message, and the others go on', async () => {
  phone.unavailable.add('a');
  await phone.tap('a');
  await phone.tap('b');
  await phone.answerAll();
  expect(phone.dropped).toMatchObject([{ id: 'a' }]);
  expect([phone.heart('a'), phone.heart('b')]).toEqual([false, true]);
  expect(phone.storedQueue()).toEqual([]);
});

test('8. it outlives an expired session', async () => {
  await phone.tap('a');
  await phone.requests[0].fail('expired');
  await pass(60_000);
  expect(phone.writes).toHaveLength(1);
  await phone.switchTo('first');
  await phone.answerAll();
  expect([...phone.serverOf()]).toEqual(['a']);
});

test('9. queue and caches belong to one account', async () => {
  await phone.tap('a');
  await phone.tap('b');
  phone.refresh();
  await phone.switchTo('second');
  await phone.answerAll();
  expect([phone.heart('a'), phone.heart('b')]).toEqual([false, false]);
  expect(phone.writes).toHaveLength(1);
  expect(phone.storedQueue('first')).toEqual(['a', 'b']);
});

test('a reconnect during a doomed request sends again as soon as that fails', async () => {
  await phone.tap('a');
  await phone.wake();
  await phone.requests[0].fail();
  expect(phone.writes).toHaveLength(2);
});
