import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod/v3';
import { createMemoryStorageDriver } from '../../../test/support/memoryStorageDriver';
import { createDeviceStorage } from './deviceStorage';
import { MAX_ROW_LENGTH } from './rowStorage';

const KEY = 'shaddah/durable/user/notes';
const NOTES = { name: 'notes', scope: 'durable', version: 2, schema: z.string(), defaultValue: '' };

function encodeRow(data, version = 2) {
  return JSON.stringify({ version, data });
}

function openStorage(rows = {}) {
  const items = new Map(Object.entries(rows));
  const driver = createMemoryStorageDriver(items);
  return { items, driver, storage: createDeviceStorage(driver) };
}

async function loadStore(storage, definition = NOTES, ownerId = 'user') {
  const store = storage.getStore(definition, ownerId);
  await store.load();
  return store;
}

beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(() => undefined));

test('an update changes the value in memory synchronously', async () => {
  const store = await loadStore(openStorage().storage);
  void store.update(() => 'ikh');
  expect(store.getState().value).toBe('ikh');
});

test('a burst of updates is stored with one write', async () => {
  const { storage, driver, items } = openStorage();
  const store = await loadStore(storage);
  const setItem = vi.spyOn(driver, 'setItem');
  await Promise.all([...'ikhfa'].map((letter) => store.update((text) => text + letter)));
  expect(items.get(KEY)).toBe(encodeRow('ikhfa'));
  expect(setItem).toHaveBeenCalledOnce();
});

test('an update made before the read finishes applies to the stored value', async () => {
  const { storage, items } = openStorage({ [KEY]: encodeRow('ikh') });
  await storage.getStore(NOTES, 'user').update((text) => `${text}fa`);
  expect(items.get(KEY)).toBe(encodeRow('ikhfa'));
});

test.each([
  ['malformed JSON', '{"version":'],
  ['a value that fails the schema', encodeRow(7)],
  ['a newer version', encodeRow('text', 3)],
])('%s is moved to another key', async (_name, text) => {
  const { storage, items } = openStorage({ [KEY]: text });
  const store = await loadStore(storage);
  expect(store.getState()).toEqual({ status: 'ready', value: '' });
  expect([...items]).toEqual([[expect.stringContaining(`${KEY}~unreadable-`), text]]);
});

test('an older version is migrated', async () => {
  const { storage } = openStorage({ [KEY]: encodeRow(['a', 'b'], 1) });
  const store = await loadStore(storage, { ...NOTES, migrate: (lines) => lines.join() });
  expect(store.getState().value).toBe('a,b');
});

test('a row that could not be read is not overwritten', async () => {
  const { storage, driver, items } = openStorage({ [KEY]: encodeRow('answers') });
  vi.spyOn(driver, 'getItem').mockRejectedValue(new Error('I/O error'));
  const store = await loadStore(storage);
  await expect(store.update(() => 'new')).rejects.toMatchObject({ code: 'storage' });
  expect(items.get(KEY)).toBe(encodeRow('answers'));
});

test('a failed write is reported, and the value stays in memory', async () => {
  const { storage, driver } = openStorage();
  const store = await loadStore(storage);
  vi.spyOn(driver, 'setItem').mockRejectedValue(new Error('Disk full'));
  await expect(store.update(() => 'ikh')).rejects.toMatchObject({ code: 'storage' });
  expect(store.getState().value).toBe('ikh');
});

test('a full database evicts query results to store work', async () => {
  const { storage, driver, items } = openStorage({ 'shaddah/cache/other/query-["users"]': '{}' });
  vi.spyOn(driver, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await storage.getStore(NOTES, 'user').update(() => 'ikh');
  expect([...items.keys()]).toEqual([KEY]);
});

test('a value too long for Android to read back is refused', async () => {
  const store = await loadStore(openStorage().storage);
  const update = store.update(() => 'ق'.repeat(MAX_ROW_LENGTH));
  await expect(update).rejects.toMatchObject({ code: 'storage' });
});

test("wiping a cache leaves the owner's work and other owners' caches", async () => {
  const keptKeys = [KEY, 'shaddah/cache/user2/list'];
  const rows = Object.fromEntries([...keptKeys, 'shaddah/cache/user/list'].map((key) => [key, '']));
  const { storage, items } = openStorage(rows);
  await storage.wipeScope('cache', 'user');
  expect([...items.keys()]).toEqual(keptKeys);
});

test('a write queued before a wipe does not recreate the row', async () => {
  const { storage, items } = openStorage();
  const store = await loadStore(storage);
  await Promise.all([store.update(() => 'ikh'), storage.wipeScope('durable', 'user')]);
  expect(items.size).toBe(0);
});
