import { expect, test } from '@jest/globals';

import { createPhoneImageProcessor } from '../../src/platform/image-processor';
import { createJpegHeader, createPng } from '../fixtures/images';
import { imageStatistics, savedBackgroundColors } from './native/image-manipulator';
import { writeUserFile } from './native/user-files';

const REGIONS = [0, 2000, 4000].map((y) => ({ x: 0, y, width: 800, height: 2000 }));

function cutTiles() {
  return createPhoneImageProcessor().cutTiles(
    writeUserFile('strip.jpg', createJpegHeader(800, 6000)).uri,
    REGIONS,
  );
}

test('a tall image is decoded once for all its tiles', async () => {
  for await (const tile of cutTiles()) await tile.release();
  expect(imageStatistics.decodeCount).toBe(1);
});

test('only the source bitmap is held between tiles', async () => {
  const unreleasedCounts: number[] = [];
  for await (const tile of cutTiles()) {
    unreleasedCounts.push(imageStatistics.unreleasedCount);
    await tile.release();
  }
  expect(unreleasedCounts).toEqual([1, 1, 1]);
});

test('stopping after the first tile releases every bitmap', async () => {
  const tiles = cutTiles()[Symbol.asyncIterator]();
  await tiles.next();
  await tiles.return();
  expect(imageStatistics.unreleasedCount).toBe(0);
});

test('a failed thumbnail releases its context', async () => {
  const { uri } = writeUserFile('corrupt.jpg', 'not an image');
  await Promise.allSettled([createPhoneImageProcessor().createThumbnail(uri, REGIONS[0], 100)]);
  expect(imageStatistics).toEqual({ decodeCount: 1, unreleasedCount: 0 });
});

test('a thumbnail gets a white background', async () => {
  const { uri } = writeUserFile('cover.png', createPng(4, 6));
  await createPhoneImageProcessor().createThumbnail(uri, { x: 0, y: 0, width: 4, height: 6 }, 2);
  expect(savedBackgroundColors).toEqual(['white']);
});

test('every tile gets a white background', async () => {
  for await (const tile of cutTiles()) await tile.release();
  expect(savedBackgroundColors).toEqual(['white', 'white', 'white']);
});
