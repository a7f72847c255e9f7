import { clamp } from '../../math';
import type { OffsetRange } from '../positions';
import type { TextChange } from '../working-text';
import { isEmptyChange } from './text-diff';

/** A range of a composed string that was copied from the working text of one section. */
export interface TextSegment extends OffsetRange {
  sectionIndex: number;
  /** The working offset that corresponds to `start`. */
  workingStart: number;
}

interface SegmentChange extends TextChange {
  sectionIndex: number;
}

/**
 * Converts a change of a composed string to changes of its sections. Text between the segments cannot change.
 * The new text goes to the first segment that loses text; an insertion between two segments goes to the second.
 */
export function splitChange(segments: readonly TextSegment[], change: TextChange): SegmentChange[] {
  const overlappedSegments = segments.filter(({ start, end }) => start < change.end && end > change.start);
  const changedSegments =
    overlappedSegments.length > 0
      ? overlappedSegments
      : segments.filter(({ start }) => start <= change.start).slice(-1);
  return changedSegments
    .map(({ sectionIndex, workingStart, start, end }, index) => ({
      sectionIndex,
      start: workingStart + clamp(change.start, start, end) - start,
      end: workingStart + clamp(change.end, start, end) - start,
      newText: index === 0 ? change.newText : '',
    }))
    .filter((segmentChange) => !isEmptyChange(segmentChange));
}
