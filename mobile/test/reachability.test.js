import { onlineManager } from '@tanstack/react-query';
import { watchConnection } from '../src/api/online';
import { reportConnection } from './support/device';

const ANDROID_SEES_INTERNET = { isConnected: true, isInternetReachable: true };
const ANDROID_SEES_NONE = { isConnected: true, isInternetReachable: false };

let serverIsUp;
let stop;

async function onlineAfter(ms) {
  await jest.advanceTimersByTimeAsync(ms);
  return onlineManager.isOnline();
}

beforeEach(async () => {
  jest.useFakeTimers();
  serverIsUp = true;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => ({ ok: serverIsUp }));
  stop = watchConnection();
  await onlineAfter(0);
});

afterEach(() => {
  stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('on Wi-Fi with no internet the app is online while its server answers', async () => {
  reportConnection(ANDROID_SEES_NONE);
  expect(await onlineAfter(0)).toBe(true);
  expect(await onlineAfter(120_000)).toBe(true);
});

test('the internet does not make up for a server that is down', async () => {
  serverIsUp = false;
  expect(await onlineAfter(60_000)).toBe(false);
  reportConnection(ANDROID_SEES_INTERNET);
  expect(onlineManager.isOnline()).toBe(false);

  serverIsUp = true;
  expect(await onlineAfter(2000)).toBe(true);
});

test('with no network nothing is asked, and a late answer does not count', async () => {
  reportConnection(ANDROID_SEES_INTERNET);
  reportConnection({ isConnected: false });
  fetch.mockClear();
  expect(await onlineAfter(120_000)).toBe(false);
  expect(fetch).not.toHaveBeenCalled();

  reportConnection();
  expect(onlineManager.isOnline()).toBe(true);
});

test('a server that stays silent counts as down', async () => {
  fetch.mockImplementation(
    (url, { signal }) => new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
  );
  reportConnection({ isConnected: null });
  expect(await onlineAfter(14_000)).toBe(true);
  expect(await onlineAfter(1000)).toBe(false);
});

test('only our own server is ever asked', async () => {
  reportConnection(ANDROID_SEES_NONE);
  await onlineAfter(120_000);
  const asked = new Set(fetch.mock.calls.map(([url]) => url));
  expect([...asked]).toEqual([`${process.env.SERVER_URL}/health`]);
});
