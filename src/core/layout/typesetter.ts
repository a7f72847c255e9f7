import { findFloorIndex } from '../binary-search';
import type { Size } from '../ports/images';
import type { LineMeasurer, MeasuredLine } from '../ports/line-measurer';
import { getDisplayOffset, type Paragraph } from '../text/paragraph';
import type { OffsetRange, TextPosition } from '../text/positions';
import type { TextDocument } from '../text/text-document';
import { getBlockStyle, type BlockStyle, type LayoutMetrics } from './block-style';
import { estimateParagraphHeight } from './estimates';
import { createRuns, toDisplayOffset, type ParagraphRun } from './text-runs';

/** One batch covers a little more than a page, so that a page rarely needs a second round trip. */
const BATCH_HEIGHT_IN_PAGES = 1.2;

/** The range is in display offsets. */
export interface Line extends OffsetRange {
  height: number;
}

/** A measured paragraph. An image or a rule is a block of one line. */
export interface Block {
  paragraph: Paragraph;
  style: BlockStyle;
  lines: readonly Line[];
  /** The drawn size of an image. Null for text, and for an image that cannot be read. */
  imageSize: Size | null;
}

/** Breaks the paragraphs of a document into lines, on demand, for one set of metrics. */
export class Typesetter {
  private readonly blocks = new WeakMap<Paragraph, Promise<Block>>();

  /** A line is forced to start at `forcedLineStart`, if given. */
  constructor(
    readonly document: TextDocument,
    readonly metrics: LayoutMetrics,
    private readonly measurer: LineMeasurer,
    private readonly forcedLineStart: TextPosition | null = null,
  ) {}

  /** Measures `paragraph`, in one batch with the paragraphs that follow it in `direction`. */
  async measureBlock(paragraph: Paragraph, direction: 1 | -1): Promise<Block> {
    if (!this.blocks.has(paragraph)) {
      const batch = await this.collectBatch(paragraph, direction);
      const measuredBlocks = this.measureBatch(batch);
      for (const [index, member] of batch.entries()) {
        const block = measuredBlocks.then((blocks) => blocks[index] as Block);
        this.blocks.set(member, block);
        block.catch(() => this.blocks.delete(member));
      }
    }
    return this.blocks.get(paragraph) as Promise<Block>;
  }

  private async collectBatch(first: Paragraph, direction: 1 | -1): Promise<Paragraph[]> {
    const { paragraphs } = await this.document.loadSection(first.sectionIndex);
    const batch = [first];
    let height = estimateParagraphHeight(first, this.metrics);
    let index = findFloorIndex(paragraphs, first.start, (paragraph) => paragraph.start);
    while (height < BATCH_HEIGHT_IN_PAGES * this.metrics.height) {
      index += direction;
      const paragraph = paragraphs[index];
      if (!paragraph || paragraph.startsPage || this.blocks.has(paragraph)) break;
      batch.push(paragraph);
      height += estimateParagraphHeight(paragraph, this.metrics);
    }
    return batch;
  }

  private async measureBatch(paragraphs: Paragraph[]): Promise<Block[]> {
    const items = paragraphs.map((paragraph) => {
      const style = getBlockStyle(paragraph, this.metrics);
      const segments = this.getTextRanges(paragraph).map((range) =>
        createRuns(paragraph, range, style, this.metrics),
      );
      return { paragraph, style, segments };
    });
    const results = await this.measurer.measureParagraphs(
      items.flatMap(({ style, segments }) => segments.map((runs) => ({ runs, style: style.text }))),
    );
    return Promise.all(
      items.map(({ paragraph, style, segments }) => {
        if (segments.length === 0) return this.measureObject(paragraph, style);
        const lines = segments.flatMap((runs) => toLines(runs, results.shift() ?? []));
        return { paragraph, style, lines, imageSize: null };
      }),
    );
  }

  /** Returns the ranges that are measured separately: none for an object, two around a forced line start. */
  private getTextRanges(paragraph: Paragraph): OffsetRange[] {
    if (paragraph.format.kind === 'image' || paragraph.format.kind === 'rule') return [];
    const splitOffset = this.forcedLineStart ? getDisplayOffset(paragraph, this.forcedLineStart) : 0;
    return [
      { start: 0, end: splitOffset },
      { start: splitOffset, end: paragraph.text.length },
    ].filter((range) => range.end > range.start);
  }

  private async measureObject(paragraph: Paragraph, style: BlockStyle): Promise<Block> {
    const { format, text } = paragraph;
    const naturalSize =
      format.kind === 'image' ? await this.document.source.resources?.openImage(format.resourcePath) : null;
    const imageSize = naturalSize ? shrinkToFit(naturalSize, this.metrics) : null;
    const height = imageSize?.height ?? style.text.lineHeight;
    return { paragraph, style, imageSize, lines: [{ start: 0, end: text.length, height }] };
  }
}

function toLines(runs: readonly ParagraphRun[], measuredLines: readonly MeasuredLine[]): Line[] {
  const lines: Line[] = [];
  let start = runs[0]?.start ?? 0;
  let runTextOffset = 0;
  // A line that holds only an indent or a reading has no position, so its height joins a neighbour's.
  let pendingHeight = 0;
  for (const { length, height } of measuredLines) {
    runTextOffset += length;
    const end = toDisplayOffset(runs, runTextOffset);
    const previousLine = lines.at(-1);
    if (end > start) lines.push({ start, end, height: height + (previousLine ? 0 : pendingHeight) });
    else if (previousLine) previousLine.height += height;
    else pendingHeight += height;
    start = end;
  }
  return lines;
}

function shrinkToFit(size: Size, bounds: Size): Size {
  const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(Math.floor(size.width * scale), 1),
    height: Math.max(Math.floor(size.height * scale), 1),
  };
}
