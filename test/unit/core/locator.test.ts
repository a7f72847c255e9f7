import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import {
  encodeSpineOffset,
  formatComicLocator,
  formatTextLocator,
  parseComicLocator,
  parseTextLocator,
} from '../../../src/core/locator';

test.each([
  ['offset:12345', 'txt', { sourceOffset: 12345, replacementOffset: 0 }],
  ['offset:7:edit:3', 'txt', { sourceOffset: 7, replacementOffset: 3 }],
  ['spine:3:offset:210', 'epub', { sourceOffset: encodeSpineOffset(3, 210), replacementOffset: 0 }],
])('the text locator %s round-trips', (locator, format, position) => {
  expect(parseTextLocator(locator)).toEqual(position);
  expect(formatTextLocator(format, position)).toBe(locator);
});

test.each([
  ['page:17', { pageIndex: 17, offsetY: 0 }],
  ['page:2:y:15600', { pageIndex: 2, offsetY: 15600 }],
])('the comic locator %s round-trips', (locator, position) => {
  expect(parseComicLocator(locator)).toEqual(position);
  expect(formatComicLocator(position)).toBe(locator);
});

test.each([parseTextLocator, parseComicLocator])(
  '%p gives safe integers or our own error for any input',
  (parseLocator) => {
    const tokenArbitrary = fc.oneof(
      fc.constantFrom('offset', 'spine', 'page', 'edit', 'y', '-1', '1e9', '9'.repeat(30)),
      fc.nat().map(String),
      fc.string(),
    );
    const getOutcome = (locator) => {
      try {
        return Object.values(parseLocator(locator)).every(Number.isSafeInteger) ? 'parsed' : 'unsafe';
      } catch (error) {
        return error.kind;
      }
    };
    fc.assert(
      fc.property(fc.array(tokenArbitrary, { maxLength: 6 }), (tokens) => {
        expect(['parsed', 'invalid-locator']).toContain(getOutcome(tokens.join(':')));
      }),
      { numRuns: 2000 },
    );
  },
);
