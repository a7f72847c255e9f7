import { isHangulSyllable } from '../characters';
import {
  endsWithClosingPunctuation,
  isDivider,
  startsWithKoreanSuffix,
  startsWithLowerCase,
  startsWithUpperCase,
} from './line-features';
import { splitSourceLines, type SourceLine } from './source-lines';
import { measureSyllableSpacing, type SyllableSpacing } from './syllable-spacing';

const WRAP_LENGTH_RANGE = { min: 16, max: 200 };
/** Word lengths, and the mix of narrow and wide characters, vary the length of full lines by this much. */
const WRAP_LENGTH_TOLERANCE = 0.2;
const MIN_FULL_LINE_RATIO = 0.75;
/** About 12% of lines start with a suffix if they break inside words, and none if they do not. */
const MIN_SUFFIX_LINE_SHARE = 0.04;

export interface WrapProfile {
  /** The typical length of a line that reaches the margin. */
  lineLength: number;
  /** The usual indent of a line that continues a paragraph. */
  continuationIndent: number;
  /** Whether a blank line or an indent marks nearly every new paragraph. */
  marksParagraphs: boolean;
  /** Whether lines break inside Korean words, and keep the space where they break between words. */
  splitsWords: boolean;
  /** Set if lines break inside Korean words, and drop the space where they break between words. */
  syllableSpacing?: SyllableSpacing;
}

/** How the lines of a TXT file are laid out. Measured once, from samples, and stored with the book. */
export interface JoinProfile {
  medianLineLength: number;
  /** The usual number of blank lines between paragraphs. */
  paragraphGap: number;
  /** Null unless the file is hard-wrapped. */
  wrap: WrapProfile | null;
}

interface LinePair {
  line: SourceLine;
  next: SourceLine;
}

export function measureJoinProfile(sampleTexts: readonly string[]): JoinProfile {
  const samples = sampleTexts.map(splitSourceLines);
  const pairs = samples.flatMap(listLinePairs).filter(({ line }) => !isDivider(line.text));
  const wrap = measureWrap(pairs);
  const paragraphEnds = wrap ? listParagraphEnds(pairs, wrap.lineLength) : pairs;
  return {
    medianLineLength: getMedian(samples.flat().map((line) => line.text.length)),
    paragraphGap: getMedian(paragraphEnds.map(({ next }) => next.blankLinesBefore)),
    wrap,
  };
}

/** Whether `line` is long enough for the margin to have ended it. */
export function isFullLine(line: SourceLine, wrapLength: number): boolean {
  return line.text.length >= wrapLength * MIN_FULL_LINE_RATIO;
}

/** A file is hard-wrapped if much of its text is in lines of one length that end in mid-sentence. */
function measureWrap(pairs: readonly LinePair[]): WrapProfile | null {
  const unfinishedPairs = pairs.filter(
    ({ line, next }) => next.blankLinesBefore === 0 && !endsWithClosingPunctuation(line.text),
  );
  const lineLength = getWeightedMedianLength(unfinishedPairs);
  if (lineLength < WRAP_LENGTH_RANGE.min || lineLength > WRAP_LENGTH_RANGE.max) return null;

  const wrappedPairs = unfinishedPairs.filter(({ line, next }) => {
    // A lower-case continuation is evidence enough to allow for a ragged margin.
    const tolerance = startsWithLowerCase(next.text) ? 2 * WRAP_LENGTH_TOLERANCE : WRAP_LENGTH_TOLERANCE;
    return Math.abs(line.text.length - lineLength) <= lineLength * tolerance;
  });
  const wrappedLength = sumLineLengths(wrappedPairs);
  const overlongLength = sumLineLengths(pairs.filter(({ line }) => line.text.length > lineLength * 1.4));
  const hasMargin =
    wrappedLength >= sumLineLengths(unfinishedPairs) * 0.7 && overlongLength <= wrappedLength * 0.3;
  // Lines of verse start with a capital, and an overlong one continues with a hanging indent.
  const isVerse =
    getShare(wrappedPairs, ({ line, next }) => startsWithUpperCase(next.text) || next.indent > line.indent) >
    0.6;
  if (!hasMargin || isVerse || wrappedLength < sumLineLengths(pairs) * 0.25) return null;

  const continuationIndent = getMedian(wrappedPairs.map(({ next }) => next.indent));
  const isMarked = ({ next }: LinePair) => next.blankLinesBefore > 0 || next.indent > continuationIndent;
  const hangulPairs = wrappedPairs.filter(({ next }) => isHangulSyllable(next.text.charCodeAt(0)));
  const trailingSpaceShare = getShare(hangulPairs, ({ line }) => line.hasTrailingSpace);
  const splitsWords = trailingSpaceShare >= 0.15 && trailingSpaceShare <= 0.75;
  const dropsSpaces =
    !splitsWords &&
    getShare(hangulPairs, ({ next }) => startsWithKoreanSuffix(next.text)) >= MIN_SUFFIX_LINE_SHARE;
  return {
    lineLength,
    continuationIndent,
    marksParagraphs: getShare(listParagraphEnds(pairs, lineLength), isMarked) >= 0.8,
    splitsWords,
    ...(dropsSpaces && {
      syllableSpacing: measureSyllableSpacing(pairs.map(({ line }) => line.text).join('\n')),
    }),
  };
}

function listLinePairs(lines: readonly SourceLine[]): LinePair[] {
  return lines.flatMap((line, index) => {
    const next = lines[index + 1];
    return next ? { line, next } : [];
  });
}

function listParagraphEnds(pairs: readonly LinePair[], wrapLength: number): LinePair[] {
  return pairs.filter(
    ({ line, next }) =>
      endsWithClosingPunctuation(line.text) && (next.blankLinesBefore > 0 || !isFullLine(line, wrapLength)),
  );
}

/** Weights each line by its length, so that many short lines, as in a list, do not hide the margin. */
function getWeightedMedianLength(pairs: readonly LinePair[]): number {
  let remainingLength = sumLineLengths(pairs) / 2;
  for (const length of Uint32Array.from(pairs, ({ line }) => line.text.length).sort()) {
    remainingLength -= length;
    if (remainingLength <= 0) return length;
  }
  return 0;
}

function getMedian(values: readonly number[]): number {
  return Uint32Array.from(values).sort()[values.length >> 1] ?? 0;
}

function sumLineLengths(pairs: readonly LinePair[]): number {
  return pairs.reduce((sum, { line }) => sum + line.text.length, 0);
}

function getShare(pairs: readonly LinePair[], predicate: (pair: LinePair) => boolean): number {
  return pairs.length === 0 ? 0 : pairs.filter(predicate).length / pairs.length;
}
