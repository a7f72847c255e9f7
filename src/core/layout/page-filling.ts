import { getDisplayOffset, getPositionInParagraph, type Paragraph } from '../text/paragraph';
import { iterateParagraphsBackward, iterateParagraphsForward } from '../text/paragraph-iteration';
import type { TextPosition } from '../text/positions';
import { getPageTopSpace, getSpaceBetween, type LayoutMetrics } from './block-style';
import {
  findLineIndex,
  getDisplayRange,
  getTextRange,
  sumLineHeights,
  type Fragment,
  type Page,
} from './page';
import type { Block, Line, Typesetter } from './typesetter';

/** Absorbs rounding in the fractional line heights that a phone reports. */
const HEIGHT_TOLERANCE = 0.5;

type UnplacedFragment = Omit<Fragment, 'top'>;

/**
 * Fills a page from the line that holds `start`, and stops before the line that starts at `limit`.
 * Resolves with null if there is no such line.
 */
export async function fillPageForward(
  typesetter: Typesetter,
  start: TextPosition,
  limit: TextPosition | null,
): Promise<Page | null> {
  const { document, metrics } = typesetter;
  const fragments: UnplacedFragment[] = [];
  let freeHeight = metrics.height;

  for await (const paragraph of iterateParagraphsForward(document, start)) {
    const previous = fragments.at(-1)?.block.paragraph;
    if (previous && paragraph.startsPage) break;

    const block = await typesetter.measureBlock(paragraph, 1);
    const candidateLines = getLinesBefore(block, limit).slice(findLineIndex(block, start));
    if (candidateLines.length === 0) break;

    freeHeight -= getSpaceAbove({ block, lines: candidateLines }, previous, metrics);
    // A page holds at least one line, even one that is taller than the page.
    const lineCount = Math.max(countFittingLines(candidateLines, freeHeight), previous ? 0 : 1);
    const lines = candidateLines.slice(0, lineCount);
    if (lineCount > 0) fragments.push({ block, lines });
    // A heading that would end the page moves to the next one, with its text.
    else if (previous?.format.kind === 'heading' && fragments.length > 1) fragments.pop();
    if (lineCount < candidateLines.length) break;
    freeHeight -= sumLineHeights(lines);
  }
  return assemblePage(typesetter, fragments);
}

/** Fills a page upwards from the last line before `end`. Resolves with null if there is no such line. */
export async function fillPageBackward(typesetter: Typesetter, end: TextPosition): Promise<Page | null> {
  const { document, metrics } = typesetter;
  const fragments: UnplacedFragment[] = [];
  let freeHeight = metrics.height;

  for await (const paragraph of iterateParagraphsBackward(document, end)) {
    const next = fragments[0]?.block.paragraph;
    const block = await typesetter.measureBlock(paragraph, -1);
    const candidateLines = getLinesBefore(block, end);

    freeHeight -=
      getPageTopSpace(paragraph, metrics) + (next ? getSpaceBetween(paragraph, next, metrics) : 0);
    const lineCount = Math.max(countFittingLines([...candidateLines].reverse(), freeHeight), next ? 0 : 1);
    const lines = candidateLines.slice(candidateLines.length - lineCount);
    if (lineCount > 0) fragments.unshift({ block, lines });
    if (lineCount < candidateLines.length || paragraph.startsPage) break;
    freeHeight -= sumLineHeights(lines);
  }
  return assemblePage(typesetter, fragments);
}

function getLinesBefore(block: Block, limit: TextPosition | null): readonly Line[] {
  if (!limit) return block.lines;
  const limitOffset = getDisplayOffset(block.paragraph, limit);
  return block.lines.filter((line) => line.start < limitOffset);
}

function countFittingLines(lines: readonly Line[], freeHeight: number): number {
  let usedHeight = 0;
  for (const [index, line] of lines.entries()) {
    usedHeight += line.height;
    if (usedHeight > freeHeight + HEIGHT_TOLERANCE) return index;
  }
  return lines.length;
}

function getSpaceAbove(
  { block, lines }: UnplacedFragment,
  previous: Paragraph | undefined,
  metrics: LayoutMetrics,
): number {
  if (previous) return getSpaceBetween(previous, block.paragraph, metrics);
  return getDisplayRange(lines).start === 0 ? getPageTopSpace(block.paragraph, metrics) : 0;
}

async function assemblePage(
  { document, metrics }: Typesetter,
  unplaced: UnplacedFragment[],
): Promise<Page | null> {
  const fragments: Fragment[] = [];
  let bottom = 0;
  for (const fragment of unplaced) {
    const top = bottom + getSpaceAbove(fragment, fragments.at(-1)?.block.paragraph, metrics);
    fragments.push({ ...fragment, top });
    bottom = top + sumLineHeights(fragment.lines);
  }

  const first = fragments[0];
  const last = fragments.at(-1);
  if (!first || !last) return null;
  const range = {
    start: getTextRange(first.block, getDisplayRange(first.lines)).start,
    end: getTextRange(last.block, getDisplayRange(last.lines)).end,
  };

  const lastParagraph = last.block.paragraph;
  if (range.end.offset < lastParagraph.end)
    return { fragments, range, nextStart: range.end, stackedHeight: bottom };

  const { value: nextParagraph } = await iterateParagraphsForward(document, range.end).next();
  if (!nextParagraph) return { fragments, range, nextStart: null, stackedHeight: bottom };
  return {
    fragments,
    range,
    nextStart: getPositionInParagraph(nextParagraph, 0),
    stackedHeight: bottom + getSpaceBetween(lastParagraph, nextParagraph, metrics),
  };
}
