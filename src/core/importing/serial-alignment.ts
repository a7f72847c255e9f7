import type { TaskOptions } from '../async/checkpoint';
import { clamp } from '../math';
import type { TextSource } from '../text/text-source';
import { countCommonPrefix, countCommonSuffix } from './comparison';
import { readOpening } from './opening';
import { SequentialText, type SectionRange } from './sequential-text';

const COMPARISON_LENGTH = 16 * 1024;
/** The old text may end in this many characters that the new one lacks, such as "to be continued". */
const MAX_CHANGED_ENDING_LENGTH = 2048;
/** The changed title and ending together may be at most this fraction of the common text. */
const MAX_CHANGED_RATIO = 0.25;

/** Converts the source offsets of a text to those of a longer edition. */
export interface SerialAlignment {
  /** An offset in text that the new edition changed moves to the nearest common text. */
  mapOffset(sourceOffset: number): number;
  /** Returns one range for each new section that the text lies in; none if the new edition changed it. */
  mapRange(range: SectionRange): SectionRange[];
}

/** Stream offsets of the old text. It is unchanged up to `prefixEnd`, and from `start` to `end` it is shifted. */
interface CommonText {
  prefixEnd: number;
  start: number;
  end: number;
  shift: number;
}

/**
 * Resolves with null unless `next` holds the text of `previous` and more after it. The heading lines at the top
 * and the ending may differ. The caller has verified that the sections before `firstSectionIndex` are equal.
 */
export async function alignSerial(
  previous: TextSource,
  next: TextSource,
  firstSectionIndex: number,
  options: TaskOptions,
): Promise<SerialAlignment | null> {
  const previousText = new SequentialText(previous, firstSectionIndex);
  const nextText = new SequentialText(next, firstSectionIndex);
  const headLengths = firstSectionIndex === 0 ? await measureHeads(previous, next) : { previous: 0, next: 0 };
  const previousHead = await previousText.readText(headLengths.previous);
  const nextHead = await nextText.readText(headLengths.next);
  const { bodyLength, previousEnding, nextEnding } = await compareBodies(previousText, nextText, options);
  if (previousEnding.length > MAX_CHANGED_ENDING_LENGTH || nextEnding.length <= previousEnding.length)
    return null;

  const prefixEnd = countCommonPrefix(previousHead, nextHead);
  const suffixLength = countCommonSuffix(previousHead.slice(prefixEnd), nextHead.slice(prefixEnd));
  const start = previousHead.length - suffixLength;
  const changedLength = start - prefixEnd + previousEnding.trim().length;
  if (changedLength > (prefixEnd + suffixLength + bodyLength) * MAX_CHANGED_RATIO) return null;

  const end = previousHead.length + bodyLength;
  const shift = nextHead.length - previousHead.length;
  return createAlignment(previousText, nextText, { prefixEnd, start, end, shift });
}

/** Returns the length of each text before a line that both have. */
async function measureHeads(previous: TextSource, next: TextSource) {
  const [previousSection, nextSection] = await Promise.all([previous.loadSection(0), next.loadSection(0)]);
  const { key, lineOffset } = readOpening(previousSection.text);
  return { previous: lineOffset, next: readOpening(nextSection.text, key.length).lineOffset };
}

/** Reads both streams up to their first difference. An ending is cut off once it exceeds the allowed length. */
async function compareBodies(previousText: SequentialText, nextText: SequentialText, options: TaskOptions) {
  for (let offset = 0; ; offset += COMPARISON_LENGTH) {
    const previousChunk = await previousText.readText(COMPARISON_LENGTH);
    const nextChunk = await nextText.readText(COMPARISON_LENGTH);
    options.onProgress?.(previousText.getProgress());
    await options.checkpoint();
    if (previousChunk.length === COMPARISON_LENGTH && previousChunk === nextChunk) continue;

    const length = countCommonPrefix(previousChunk, nextChunk);
    return {
      bodyLength: offset + length,
      previousEnding:
        previousChunk.slice(length) + (await previousText.readText(MAX_CHANGED_ENDING_LENGTH + 1)),
      nextEnding: nextChunk.slice(length) + (await nextText.readText(MAX_CHANGED_ENDING_LENGTH + 1)),
    };
  }
}

function createAlignment(
  previousText: SequentialText,
  nextText: SequentialText,
  common: CommonText,
): SerialAlignment {
  const isHeadUnchanged = common.start === common.prefixEnd && common.shift === 0;
  const prefixEnd = isHeadUnchanged ? common.end : common.prefixEnd;
  return {
    mapOffset(sourceOffset) {
      const offset = previousText.toStreamOffset(sourceOffset);
      if (offset === null) return sourceOffset;
      const nextOffset =
        offset <= prefixEnd ? offset : clamp(offset, common.start, common.end) + common.shift;
      return nextText.toSectionRanges(nextOffset, nextOffset)[0]?.startOffset ?? sourceOffset;
    },
    mapRange(range) {
      const start = previousText.toStreamOffset(range.startOffset);
      if (start === null) return [range];
      const end = start + range.endOffset - range.startOffset;
      if (end <= prefixEnd) return nextText.toSectionRanges(start, end);
      if (start < common.start || end > common.end) return [];
      return nextText.toSectionRanges(start + common.shift, end + common.shift);
    },
  };
}
