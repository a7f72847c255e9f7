import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { StripWindow } from '../../../src/ui/strip/strip-window';

const ITEM_HEIGHT = 300;
const VIEWPORT_HEIGHT = 800;

async function createLoadedWindow(initialItem, itemCount) {
  const source = {
    initialItem,
    initialOffset: 0,
    getKey: String,
    getHeight: () => ITEM_HEIGHT,
    loadPreviousItem: async (item) => (item > 0 ? item - 1 : null),
    loadNextItem: async (item) => (item < itemCount - 1 ? item + 1 : null),
  };
  const itemWindow = new StripWindow(source, VIEWPORT_HEIGHT);
  await scrollBy(itemWindow, 0);
  return itemWindow;
}

async function scrollBy(itemWindow, distance) {
  itemWindow.setScrollY(itemWindow.getScrollY() + distance);
  await itemWindow.updateItems();
  itemWindow.rebaseCanvas();
}

test('loading, dropping and rebasing never move the content under the viewport', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: -200_000, max: 300_000 })), async (distances) => {
      const itemWindow = await createLoadedWindow(50_000, 100_000);
      let expectedOffset = 50_000 * ITEM_HEIGHT;
      for (const distance of distances) {
        await scrollBy(itemWindow, distance);
        expectedOffset += distance;
        const { item, offset } = itemWindow.getViewport().top;
        expect(item * ITEM_HEIGHT + offset).toBe(expectedOffset);
      }
    }),
    { numRuns: 25 },
  ));

test('a long scroll keeps a bounded number of items', async () => {
  const itemWindow = await createLoadedWindow(0, 100_000);
  for (let step = 0; step < 500; step += 1) await scrollBy(itemWindow, 700);
  expect(itemWindow.store.getState().items.length).toBeLessThan(25);
});

test('no empty canvas remains above the first item', async () => {
  const itemWindow = await createLoadedWindow(2, 100);
  expect(itemWindow.store.getState().items[0]).toMatchObject({ item: 0, top: 0 });
});

test('the end is reported once the last item is fully in view', async () => {
  const itemWindow = await createLoadedWindow(7, 10);
  expect(itemWindow.getViewport().isAtEnd).toBe(false);
  await scrollBy(itemWindow, 3 * ITEM_HEIGHT - VIEWPORT_HEIGHT);
  expect(itemWindow.getViewport().isAtEnd).toBe(true);
});
