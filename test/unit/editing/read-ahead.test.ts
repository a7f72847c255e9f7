import { expect, jest, test } from '@jest/globals';
import fc from 'fast-check';

import { createReadAhead } from '../../../src/store/read-ahead';

function createReader(keys) {
  const loadRows = jest.fn(async (minKey, limit) => keys.filter((key) => key >= minKey).slice(0, limit));
  return { loadRows, readRange: createReadAhead(loadRows, (key) => key) };
}

test('returns exactly the rows of each range, in any order of ranges', async () => {
  const keysArbitrary = fc.array(fc.nat(20), { maxLength: 300, size: 'max' });
  const property = fc.asyncProperty(keysArbitrary, fc.array(fc.nat(20)), async (keys, minKeys) => {
    const { readRange } = createReader(keys.sort((left, right) => left - right));
    for (const minKey of minKeys) {
      expect(await readRange(minKey, minKey + 1)).toEqual(
        keys.filter((key) => key === minKey || key === minKey + 1),
      );
    }
  });
  await fc.assert(property);
});

test('reads a thousand ascending ranges with a few queries', async () => {
  const keys = Array.from({ length: 1000 }, (_, index) => index);
  const { loadRows, readRange } = createReader(keys);
  for (const key of keys) await readRange(key, key);
  expect(loadRows.mock.calls.length).toBeLessThan(10);
});
