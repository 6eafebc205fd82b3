import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createQueryClient, persistCache } from '../src/api/cache';
import { MAX_BYTES, MAX_OF_A_KIND, MAX_PAGES } from '../src/api/cacheBudget';
import { openStorage } from '../src/api/storage';

const many = (length, make) => Array.from({ length }, (_, index) => make(index));
const grounds = (label) => ({ items: many(500, (id) => ({ id, label, about: 'खेल'.repeat(70) })) });

/** Fills a cache, and gives what a restart finds of it. */
async function afterRestart(fill, storage = openStorage('test:')) {
  const client = createQueryClient();
  const stop = await persistCache(client, storage);
  let updatedAt = Date.now() - 10_000;
  fill((key, data) => client.setQueryData(key, data, { updatedAt: updatedAt++ }));
  client.setQueryData(['me'], { name: 'Saved last' });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('test:cache')).toContain('Saved last'),
  );
  stop();
  const restored = createQueryClient();
  await persistCache(restored, openStorage('test:'));
  return restored;
}

test('however much is browsed, the copy fits, with the teams and the latest grounds', async () => {
  const restored = await afterRestart((put) => {
    many(20, (id) => put(['team', id], { about: 'x'.repeat(8000) }));
    many(30, (filter) => put(['grounds', filter], grounds(filter)));
    many(500, (id) => put(['player', id], { id }));
  });
  const count = (kind) => restored.getQueriesData({ queryKey: [kind] }).length;
  expect(Buffer.byteLength(await AsyncStorage.getItem('test:cache'))).toBeLessThan(MAX_BYTES);
  expect(count('team')).toBe(20);
  expect(count('player')).toBe(MAX_OF_A_KIND);
  expect(restored.getQueryData(['player', 499])).toEqual({ id: 499 });
  expect(restored.getQueryData(['grounds', 29]).items).toHaveLength(500);
});

test('a long list keeps its first pages, and can go on from them', async () => {
  const list = (length) => ({
    pages: many(length, (page) => ({ items: [page], nextCursor: page + 1 })),
    pageParams: many(length, (page) => page),
  });
  const restored = await afterRestart((put) => put(['notices'], list(40)));
  expect(restored.getQueryData(['notices'])).toEqual(list(MAX_PAGES));
});

test('a nearly full device keeps what is most wanted', async () => {
  const storage = openStorage('test:');
  const write = (key, value) =>
    JSON.stringify(value).length > 5000
      ? Promise.reject(new Error('Full'))
      : storage.write(key, value);
  const restored = await afterRestart((put) => put(['grounds'], grounds()), { ...storage, write });
  expect(restored.getQueryData(['me'])).toEqual({ name: 'Saved last' });
  expect(restored.getQueryData(['grounds'])).toBeUndefined();
});

test('a device that saves nothing is given up on, and the cache works on', async () => {
  const write = jest.fn(() => Promise.reject(new Error('Full')));
  const client = createQueryClient();
  await persistCache(client, { ...openStorage('test:'), write });
  client.setQueryData(['me'], { name: 'Asha' });
  const sizes = () => write.mock.calls.map(([, saved]) => saved.clientState.queries.length);
  await waitFor(() => expect(sizes().slice(-2)).toEqual([1, 0]));
  expect(client.getQueryData(['me'])).toEqual({ name: 'Asha' });
});
