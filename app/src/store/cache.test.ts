import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearCache, openCache } from './cache';
import { CACHE_BUDGET_BYTES } from './cacheBudget';
import { queryClient } from './queryClient';
import firstRelease from '../../test/fixtures/0.1.0.json';

const settle = () => jest.advanceTimersByTimeAsync(1000);
const keep = (id, data = {}) => queryClient.setQueryData(['attempt', id], data);
const row = (id) => `bedside.cache.["attempt","${id}"]`;
const written = () => AsyncStorage.setItem.mock.calls.map(([key]) => key);
const cached = () =>
  Object.fromEntries(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryHash, state }) => [queryHash, state.data]),
  );

beforeEach(async () => {
  jest.useFakeTimers();
  await clearCache();
  await openCache('maya');
  jest.clearAllMocks();
});

test('saves a change later, and writes no other reply again, even after a launch', async () => {
  keep('first', { turns: 1 });
  keep('second', { turns: 1 });
  expect(written()).toEqual([]);
  await settle();
  await openCache('maya');
  jest.clearAllMocks();

  keep('second', { turns: 2 });
  await settle();
  expect(written()).toEqual([row('second')]);
  await openCache('maya');
  expect(Object.values(cached())).toEqual([{ turns: 1 }, { turns: 2 }]);
});

test('removes the oldest reply once the budget is spent', async () => {
  for (const id of ['old', 'newer', 'newest']) {
    keep(id, { text: 'x'.repeat(0.4 * CACHE_BUDGET_BYTES) });
    await settle();
  }
  expect(await AsyncStorage.getAllKeys()).toEqual([row('newer'), row('newest')]);
});

test('tries a failed write again with the next save', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  keep('first');
  await settle();
  keep('second');
  await settle();
  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual([row('first'), row('second')]);
});

test("drops another user's replies", async () => {
  keep('first');
  await settle();
  await openCache('tom');
  expect(cached()).toEqual({});
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('leaves nothing after signing out, not even a save that was waiting', async () => {
  keep('saved');
  await settle();
  keep('waiting');
  await clearCache();
  await settle();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('drops a damaged row, and keeps the others', async () => {
  keep('first');
  await settle();
  await AsyncStorage.setItem(row('damaged'), '{"buster":');
  await openCache('maya');
  expect(Object.keys(cached())).toEqual(['["attempt","first"]']);
  expect(await AsyncStorage.getAllKeys()).toEqual([row('first')]);
});

test("splits release 0.1.0's single row, and loses no reply", async () => {
  const userId = JSON.parse(firstRelease['bedside.user']).state.user.id;
  await AsyncStorage.setItem('bedside.cache', firstRelease['bedside.cache']);
  await openCache(userId);
  keep('new');
  const before = cached();
  expect(Object.keys(before).length).toBeGreaterThan(3);
  await settle();
  expect(await AsyncStorage.getItem('bedside.cache')).toBeNull();
  await openCache(userId);
  expect(cached()).toEqual(before);
});
