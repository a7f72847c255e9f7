import { expect, test } from '@jest/globals';

import { getTapDirection } from '../../../src/core/tap-zones';

test.each([
  ['edges', false, [-1, null, 1]],
  ['edges', true, [1, null, -1]],
  ['one-handed', false, [1, null, 1]],
])(
  'left, centre and right taps in the %s layout (reversed: %s) turn by %j',
  (layout, isReversed, expected) => {
    expect([0.1, 0.5, 0.9].map((xFraction) => getTapDirection(xFraction, layout, isReversed))).toEqual(
      expected,
    );
  },
);
