import { ServiceError } from '../../src/services/supabase/connection/errors';
import { probe } from '../../src/services/supabase/connection/probe';
import {
  readConnection,
  watchReachability,
} from '../../src/services/supabase/connection/reachability';
import { callServer } from '../../src/services/supabase/connection/serverCall';

const mockNetwork = { connected: true };

jest.mock('../../src/services/supabase/connection/probe', () => ({ probe: jest.fn() }));
jest.mock('../../src/services/device/NetworkService', () => ({
  NetworkService: {
    isConnected: () => mockNetwork.connected,
    onChange(listener) {
      mockNetwork.listener = listener;
      return () => {};
    },
  },
}));
jest.useFakeTimers();

const answer = async () => {};
const fail = () => Promise.reject(new ServiceError('offline'));
const hang = () => new Promise(() => {});
const call = (work) => void callServer(work).catch(() => {});
const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

function connect(connected) {
  mockNetwork.connected = connected;
  mockNetwork.listener();
}

let onReturn, stopWatching;

beforeEach(() => {
  mockNetwork.connected = true;
  probe.mockReset();
  onReturn = jest.fn();
  stopWatching = watchReachability({ onChange() {}, onReturn });
});

afterEach(() => stopWatching());

test('after an hour of silence, the server’s return is noticed within ten seconds', async () => {
  probe.mockImplementation(hang);
  call(hang);
  await wait(9);
  expect(readConnection().online).toBe(false);
  await wait(3600);
  expect(onReturn).not.toHaveBeenCalled();

  probe.mockImplementation(answer);
  await wait(10);
  expect(readConnection().online).toBe(true);
  expect(onReturn).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('a call that was lost just before the server’s return is repeated in under 20 seconds', async () => {
  probe.mockImplementation(answer);
  call(hang);
  await wait(19);
  expect(onReturn).toHaveBeenCalledTimes(1);
});

test('a call that fails before the watch begins is followed up too', async () => {
  stopWatching();
  probe.mockImplementation(fail);
  call(fail);
  await wait(1);
  stopWatching = watchReachability({ onChange() {}, onReturn });
  await wait(1);
  expect(readConnection().online).toBe(false);

  probe.mockImplementation(answer);
  await wait(10);
  expect(onReturn).toHaveBeenCalledTimes(1);
});

test('a call that always fails beside one that works makes no storm of requests', async () => {
  probe.mockImplementation(answer);
  onReturn.mockImplementation(() => [fail, answer].forEach(call));
  call(fail);
  await wait(60);
  expect(onReturn).toHaveBeenCalledTimes(6);
  expect(readConnection().online).toBe(true);
});

test.each([
  ['another call is answered', () => call(answer)],
  ['the network changes', () => [false, true].forEach(connect)],
])('a probe that was lost counts for nothing if %s meanwhile', async (what, happen) => {
  probe.mockImplementation(hang);
  call(fail);
  await wait(1);
  happen();
  await wait(6);
  expect(readConnection().online).toBe(true);
});

test('nothing is probed with no network, and reconnecting recovers at once', async () => {
  connect(false);
  call(answer);
  await wait(60);
  expect(probe).not.toHaveBeenCalled();
  connect(true);
  expect(onReturn).toHaveBeenCalledTimes(1);
});

test('a refusal casts no doubt on the server', async () => {
  call(() => Promise.reject(new ServiceError('invalid')));
  await wait(60);
  expect(probe).not.toHaveBeenCalled();
});
