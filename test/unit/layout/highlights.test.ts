import { expect, test } from '@jest/globals';

import { splitAtHighlights } from '../../../src/core/layout/highlights';

const TEXT = 'The fog lifted. A ship came.';
const MATCH = { start: 4, end: 7 };

function markHighlights(...highlights: { start: number; end: number }[]): string {
  return splitAtHighlights({ start: 0, end: TEXT.length }, highlights)
    .map(({ start, end, isHighlighted }) =>
      isHighlighted ? `[${TEXT.slice(start, end)}]` : TEXT.slice(start, end),
    )
    .join('');
}

test('a match and the spoken sentence are both highlighted in one paragraph', () => {
  expect(markHighlights(MATCH, { start: 16, end: 28 })).toBe('The [fog] lifted. [A ship came.]');
});

test('a match inside the spoken sentence repeats no text', () => {
  expect(markHighlights(MATCH, { start: 0, end: 15 })).toBe('[The ][fog][ lifted.] A ship came.');
});
