import type { OffsetRange } from '../positions';
import {
  applyChanges,
  shiftRange,
  toOriginalOffset,
  toWorkingOffset,
  type OriginalOffset,
  type SectionEdit,
  type TextChange,
} from '../working-text';
import { locateOffset } from './edit-lookup';

export interface MergedEdit<Edit> extends SectionEdit {
  /** The existing edits that this one replaces. Its range contains theirs. */
  supersededEdits: Edit[];
}

/** How the edits of a section change in one write. */
export interface EditTransition {
  previousEdits: readonly SectionEdit[];
  nextEdits: readonly SectionEdit[];
  /** These turn the previous working text into the next one. */
  changes: readonly TextChange[];
  isRevert: boolean;
}

/** Where a position goes when text is typed exactly at it. */
export type Affinity = 'before-insertion' | 'after-insertion';

/** Edits and changes that overlap or touch. The range is in working offsets. */
interface Cluster<Edit> extends OffsetRange {
  edits: Edit[];
  changes: TextChange[];
}

/**
 * Converts `changes` of a section's working text to edits of its original text. A change is merged with the
 * edits that it overlaps or touches; the other `edits` stay valid as they are.
 */
export function mergeChanges<Edit extends SectionEdit>(
  workingText: string,
  edits: readonly Edit[],
  changes: readonly TextChange[],
): MergedEdit<Edit>[] {
  const mergedEdits: MergedEdit<Edit>[] = [];
  let shift = 0;
  for (const cluster of findClusters(edits, changes)) {
    const start = cluster.start - shift;
    for (const edit of cluster.edits) shift += getLengthDifference(edit);
    if (cluster.changes.length === 0) continue;
    const newText = applyChanges(
      workingText.slice(cluster.start, cluster.end),
      cluster.changes.map((change) => shiftRange(change, -cluster.start)),
    );
    mergedEdits.push({ start, end: cluster.end - shift, newText, supersededEdits: cluster.edits });
  }
  return mergedEdits;
}

/**
 * Returns the stored offset that keeps `position` on its text. That is `position` itself wherever possible, so
 * that a position inside replaced text returns to its character when the edit is reverted.
 */
export function remapOffset(
  transition: EditTransition,
  position: OriginalOffset,
  affinity: Affinity,
): OriginalOffset {
  const { previousEdits, nextEdits, changes, isRevert } = transition;
  const { offset, replacementOffset } = position;
  const isOnOriginalText = replacementOffset === 0 && locateOffset(nextEdits, offset).edit === null;
  if (isRevert && isOnOriginalText) return position;

  const previousOffset = toWorkingOffset(previousEdits, offset, replacementOffset);
  const insertion = changes.find(({ start, end }) => start === previousOffset && end === previousOffset);
  const skippedLength =
    insertion && (isRevert || affinity === 'after-insertion') ? insertion.newText.length : 0;
  const expectedOffset = toWorkingOffset(changes, previousOffset, skippedLength);
  const isStillValid = toWorkingOffset(nextEdits, offset, replacementOffset) === expectedOffset;
  return isStillValid ? position : toOriginalOffset(nextEdits, expectedOffset);
}

function findClusters<Edit extends SectionEdit>(
  edits: readonly Edit[],
  changes: readonly TextChange[],
): Cluster<Edit>[] {
  const items: Cluster<Edit>[] = [];
  let shift = 0;
  for (const edit of edits) {
    const start = edit.start + shift;
    items.push({ start, end: start + edit.newText.length, edits: [edit], changes: [] });
    shift += getLengthDifference(edit);
  }
  for (const change of changes)
    items.push({ start: change.start, end: change.end, edits: [], changes: [change] });
  items.sort((left, right) => left.start - right.start || left.end - right.end);

  const clusters: Cluster<Edit>[] = [];
  for (const item of items) {
    const cluster = clusters.at(-1);
    if (cluster && item.start <= cluster.end) {
      cluster.end = Math.max(cluster.end, item.end);
      cluster.edits.push(...item.edits);
      cluster.changes.push(...item.changes);
    } else {
      clusters.push(item);
    }
  }
  return clusters;
}

function getLengthDifference({ start, end, newText }: SectionEdit): number {
  return newText.length - (end - start);
}
