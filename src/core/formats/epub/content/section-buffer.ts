import type {
  BlockFormat,
  BlockRange,
  FormattedText,
  InlineFormat,
  InlineSpan,
} from '../../../text/formatting';
import type { OffsetRange } from '../../../text/positions';
import type { SourceSection } from '../../../text/text-source';

/** The most text of an unfinished block that moves to the next section. Stored section indexes depend on it. */
const MAX_CARRIED_LENGTH = 4096;
/** Where a longer block is cut, in order of preference. */
const CUT_DELIMITERS = ['\n', '. ', '。', ' '];

/** An element with an id. The range is in item offsets, and is empty if the element ends in a later section. */
export interface Anchor extends OffsetRange {
  id: string;
}

/** A section of one spine item. The item's text is the concatenation of its sections. Plain JSON data. */
export interface ItemSection extends FormattedText, Pick<SourceSection, 'boundary'> {
  /** The item offset of the first character. */
  startOffset: number;
  anchors: readonly Anchor[];
}

/** Collects the formatted text of a spine item, and releases it one section at a time. */
export class SectionBuffer {
  /** All offsets in this class are item offsets. */
  private startOffset = 0;
  private endOffset = 0;
  private lastBlockEndOffset = 0;
  private lastRunStartOffset = 0;
  private boundary: ItemSection['boundary'] = 'page';
  private textParts: string[] = [];
  private blocks: BlockRange[] = [];
  private spans: InlineSpan[] = [];
  private anchors: Anchor[] = [];
  /** Anchors that start at the next run of text. */
  private pendingAnchors: Anchor[] = [];
  private openBlock: BlockRange | null = null;

  hasOpenBlock(): boolean {
    return this.openBlock !== null;
  }

  isItemEmpty(): boolean {
    return this.endOffset === 0;
  }

  beginBlock(format: BlockFormat): void {
    this.openBlock = { start: this.endOffset, end: this.endOffset, format };
    this.blocks.push(this.openBlock);
  }

  endBlock(): void {
    if (!this.openBlock) return;
    this.openBlock = null;
    this.appendSeparator('\n');
    this.lastBlockEndOffset = this.endOffset;
  }

  appendSeparator(separator: string): void {
    this.textParts.push(separator);
    this.endOffset += separator.length;
  }

  /** Appends `text`, which has no line feed, to the open block. */
  appendRun(text: string, format: InlineFormat | null): void {
    const start = this.endOffset;
    if (this.pendingAnchors.length > 0) this.resolvePendingAnchors();
    this.textParts.push(text);
    this.endOffset += text.length;
    this.lastRunStartOffset = start;
    if (this.openBlock) this.openBlock.end = this.endOffset;
    if (!format) return;
    const lastSpan = this.spans.at(-1);
    if (lastSpan?.format === format && lastSpan.end === start) lastSpan.end = this.endOffset;
    else this.spans.push({ start, end: this.endOffset, format });
  }

  annotateLastRun(annotation: string): void {
    if (!this.openBlock) return;
    const lastSpan = this.spans.at(-1);
    if (lastSpan?.end === this.endOffset) {
      lastSpan.format = { ...lastSpan.format, annotation: (lastSpan.format.annotation ?? '') + annotation };
    } else {
      this.spans.push({ start: this.lastRunStartOffset, end: this.endOffset, format: { annotation } });
    }
  }

  beginAnchor(id: string): Anchor {
    const anchor = { id, start: this.endOffset, end: this.endOffset };
    this.pendingAnchors.push(anchor);
    return anchor;
  }

  endAnchor(anchor: Anchor): void {
    anchor.end = this.endOffset;
  }

  /** Removes and returns the finished blocks, and the start of an unfinished block that is long. */
  takeSection(): ItemSection {
    const { startOffset, boundary } = this;
    const bufferedText = this.textParts.join('');
    const text = bufferedText.slice(0, findCutIndex(bufferedText, this.lastBlockEndOffset - startOffset));
    const cutOffset = startOffset + text.length;
    const isCarried = (anchor: Anchor) => anchor.start >= cutOffset && cutOffset < this.endOffset;
    const section = {
      startOffset,
      boundary,
      text,
      blocks: sliceRanges(this.blocks, startOffset, cutOffset),
      spans: sliceRanges(this.spans, startOffset, cutOffset),
      anchors: this.anchors.filter((anchor) => !isCarried(anchor)).map((anchor) => ({ ...anchor })),
    };

    this.startOffset = cutOffset;
    this.textParts = [bufferedText.slice(text.length)];
    this.blocks = this.openBlock ? [this.openBlock] : [];
    this.spans = this.spans.filter((span) => span.end > cutOffset);
    this.anchors = this.anchors.filter(isCarried);
    if (text !== '') this.boundary = text.endsWith('\n') ? 'line' : 'inline';
    return section;
  }

  /** Removes and returns everything, at the end of the item. */
  takeLastSection(): ItemSection {
    this.endBlock();
    this.resolvePendingAnchors();
    return this.takeSection();
  }

  private resolvePendingAnchors(): void {
    for (const anchor of this.pendingAnchors) {
      anchor.start = this.endOffset;
      anchor.end = this.endOffset;
      this.anchors.push(anchor);
    }
    this.pendingAnchors = [];
  }
}

/** `finishedLength` is the length of the finished blocks in `text`; it is negative if there are none. */
function findCutIndex(text: string, finishedLength: number): number {
  const minCutIndex = Math.max(text.length - MAX_CARRIED_LENGTH, 0);
  if (finishedLength >= minCutIndex) return finishedLength;
  const tail = text.slice(minCutIndex);
  const delimiter = CUT_DELIMITERS.find((candidate) => tail.includes(candidate));
  return delimiter ? minCutIndex + tail.lastIndexOf(delimiter) + delimiter.length : text.length;
}

/** Clips `ranges` to the offsets from `start` to `end`, and makes them relative to `start`. */
function sliceRanges<Format>(
  ranges: readonly (OffsetRange & { format: Format })[],
  start: number,
  end: number,
): (OffsetRange & { format: Format })[] {
  return ranges
    .map((range) => ({
      start: Math.max(range.start, start) - start,
      end: Math.min(range.end, end) - start,
      format: range.format,
    }))
    .filter((range) => range.end > range.start);
}
