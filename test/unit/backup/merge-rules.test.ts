import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { selectMergeableEdits } from '../../../src/core/formats/backup/merge-rules';

/** Generates sorted edits that do not touch. Some are insertions, whose range is empty. */
function generateEdits(newText: string) {
  return fc.array(fc.tuple(fc.integer({ min: 1, max: 8 }), fc.nat(4))).map((steps) => {
    let endOffset = -1;
    return steps.map(([gap, length]) => {
      const startOffset = endOffset + gap;
      endOffset = startOffset + length;
      return { startOffset, endOffset, newText };
    });
  });
}

describe('merging edits', () => {
  test('takes exactly the edits that touch no local edit', () => {
    fc.assert(
      fc.property(generateEdits('backup'), generateEdits('local'), (backupEdits, localEdits) => {
        const expectedEdits = backupEdits.filter((edit) =>
          localEdits.every(
            (local) => local.endOffset < edit.startOffset || edit.endOffset < local.startOffset,
          ),
        );
        expect(selectMergeableEdits(backupEdits, localEdits)).toEqual({
          edits: expectedEdits,
          conflictCount: backupEdits.length - expectedEdits.length,
        });
      }),
    );
  });

  test('takes only the first of two edits that overlap within the backup', () => {
    const firstEdit = { startOffset: 0, endOffset: 5, newText: 'first' };
    const secondEdit = { startOffset: 3, endOffset: 8, newText: 'second' };
    expect(selectMergeableEdits([secondEdit, firstEdit], []).edits).toEqual([firstEdit]);
  });
});
