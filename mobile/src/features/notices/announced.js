import { MAX_PAGE_SIZE } from '#rules/limits.js';

// What this device has told its user, open or closed, so that it tells them nothing twice. It is in
// the account's `storage`: the `ids` of the latest notices, and the time `upTo` which they saw the badge.

const KEY = 'announced';

const read = async (storage) => ({
  ids: [],
  upTo: '',
  ...(await storage.read(KEY).catch(() => null)),
});

let updating;

/** One at a time, as notices come in bursts. At worst, a failure shows a notice again. */
function update(storage, change) {
  async function apply() {
    const before = await read(storage);
    await Promise.allSettled([storage.write(KEY, { ...before, ...change(before) })]);
  }
  return (updating = Promise.resolve(updating).then(apply));
}

export const noteAnnounced = (storage, notices) =>
  update(storage, ({ ids }) => ({
    ids: [...notices.map(({ id }) => id), ...ids].slice(0, MAX_PAGE_SIZE),
  }));

export const noteSeenUpTo = (storage, upTo) => update(storage, () => ({ upTo }));

export async function unannounced(storage, notices) {
  await updating;
  const { ids, upTo } = await read(storage);
  return notices.filter(({ id, createdAt }) => createdAt > upTo && !ids.includes(id));
}
