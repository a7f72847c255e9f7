import { setImmediate } from 'node:timers/promises';

import { describe, expect, it, jest } from '@jest/globals';

import { AppError } from '../../../src/core/errors';
import { ImageCache } from '../../../src/library/images/image-cache';
import { createMemoryFileStore } from '../../fakes/memory-file-store';
import { createTestServices } from '../../support/test-services';

const IMAGE_BYTES = 100;
const CAPACITY = 20;

async function createTestCache() {
  const store = createMemoryFileStore();
  // A clock that stands still never yields, so eviction ends within the current turn of the event loop.
  const services = await createTestServices({ cache: store, clock: { now: () => 0 } });
  const createCache = () => new ImageCache(services, CAPACITY * IMAGE_BYTES);
  const readChunks = jest.fn(async function* () {
    yield new Uint8Array(IMAGE_BYTES);
  });
  async function fillCache(cache: ImageCache, bookId: string, imageCount: number) {
    for (let index = 0; index < imageCount; index++)
      await cache.getImageUri(bookId, `${index}.png`, readChunks);
    await setImmediate();
  }
  return { store, events: services.events, cache: createCache(), createCache, readChunks, fillCache };
}

describe('ImageCache', () => {
  it('unpacks an image once for concurrent and later requests', async () => {
    const { cache, readChunks } = await createTestCache();
    const requestImage = () => cache.getImageUri('first', '0.png', readChunks);
    await Promise.all([requestImage(), requestImage()]);
    await requestImage();
    expect(readChunks).toHaveBeenCalledTimes(1);
  });

  it('stays within its limit across books', async () => {
    const { store, cache, fillCache } = await createTestCache();
    await fillCache(cache, 'first', CAPACITY);
    await fillCache(cache, 'second', CAPACITY);
    expect(store.files.size).toBe(CAPACITY);
  });

  it('counts the images of an earlier launch', async () => {
    const { store, cache, createCache, fillCache } = await createTestCache();
    await fillCache(cache, 'first', CAPACITY);
    await fillCache(createCache(), 'second', 5);
    expect(store.files.size).toBe(CAPACITY);
  });

  it('evicts the least recently used image', async () => {
    const { cache, readChunks, fillCache } = await createTestCache();
    await fillCache(cache, 'first', CAPACITY);
    await cache.getImageUri('first', '0.png', readChunks);
    await fillCache(cache, 'second', 1);
    expect(await cache.findImageUri('first', '0.png')).not.toBeNull();
    expect(await cache.findImageUri('first', '1.png')).toBeNull();
  });

  it('unpacks an image again after the system clears the cache', async () => {
    const { store, cache, fillCache } = await createTestCache();
    await fillCache(cache, 'first', 1);
    store.files.clear();
    await fillCache(cache, 'first', 1);
    expect(store.files.size).toBe(1);
  });

  it('makes room by evicting when storage is full', async () => {
    const { store, cache, fillCache } = await createTestCache();
    await fillCache(cache, 'first', CAPACITY);
    jest.spyOn(store, 'createWriter').mockRejectedValueOnce(new AppError('storage-full', 'ENOSPC'));
    await fillCache(cache, 'second', 1);
    expect(await cache.findImageUri('second', '0.png')).not.toBeNull();
    expect(store.files.size).toBeLessThan(CAPACITY);
  });

  it('leaves no file behind for a book that is deleted during a load', async () => {
    const { store, events, cache, readChunks } = await createTestCache();
    const request = cache.getImageUri('first', '0.png', readChunks);
    events.bookClosing.emit({ bookId: 'first' });
    await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
    expect(store.files.size).toBe(0);
  });
});
