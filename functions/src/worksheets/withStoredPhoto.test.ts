import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createLocalMediaStore } from '../../../dev/functions/localMediaStore';
import { withStoredPhoto } from './withStoredPhoto';

const PHOTO = Uint8Array.of(1, 2, 3);

async function createStore() {
  const directory = await mkdtemp(path.join(tmpdir(), 'media-store-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return { store: createLocalMediaStore(directory), listFiles: () => readdir(directory) };
}

it('processes the photo without a store', async () => {
  expect(await withStoredPhoto(undefined, PHOTO, async (photo) => [...photo])).toEqual([1, 2, 3]);
});

it('stores the photo only while it is processed', async () => {
  const { store, listFiles } = await createStore();
  expect(await withStoredPhoto(store, PHOTO, listFiles)).toHaveLength(1);
  expect(await listFiles()).toEqual([]);
});

it('removes the photo when processing fails', async () => {
  const { store, listFiles } = await createStore();
  await expect(
    withStoredPhoto(store, PHOTO, () => Promise.reject(new Error('OCR failed'))),
  ).rejects.toThrow('OCR failed');
  expect(await listFiles()).toEqual([]);
});

it('removes the photo when the store cannot read it', async () => {
  const { store, listFiles } = await createStore();
  const failingStore = { ...store, get: () => Promise.reject(new Error('Read failed')) };
  await expect(withStoredPhoto(failingStore, PHOTO, listFiles)).rejects.toThrow('Read failed');
  expect(await listFiles()).toEqual([]);
});
