import type { Paragraph } from '../text/paragraph';
import type { TextPosition } from '../text/positions';
import type { TextDocument } from '../text/text-document';
import type { LayoutMetrics } from './block-style';

const FIRST_WIDE_CODE_UNIT = 0x2e80;
/** Average advance of a character, in em. */
const WIDE_CHARACTER_WIDTH = 0.98;
const NARROW_CHARACTER_WIDTH = 0.45;
const SAMPLED_CHARACTER_COUNT = 12;

/** Estimates a paragraph's height, with its spacing, from a sample of its characters. */
export function estimateParagraphHeight({ text, format }: Paragraph, metrics: LayoutMetrics): number {
  if (format.kind === 'image') return metrics.height / 2;

  const sampleLength = Math.min(text.length, SAMPLED_CHARACTER_COUNT);
  let sampleWidth = 0;
  for (let index = 0; index < sampleLength; index += 1) sampleWidth += estimateAdvance(text, index, metrics);
  const lineCount = Math.ceil((text.length * sampleWidth) / sampleLength / metrics.width);
  return lineCount * metrics.size * metrics.lineSpacing + metrics.paragraphSpacing;
}

/** Estimates the width in pixels of the character at `index`. */
export function estimateAdvance(text: string, index: number, metrics: LayoutMetrics): number {
  const isWide = text.charCodeAt(index) >= FIRST_WIDE_CODE_UNIT;
  return (isWide ? WIDE_CHARACTER_WIDTH : NARROW_CHARACTER_WIDTH) * metrics.size + metrics.letterSpacing;
}

/** Estimates the number of pages before `position`, by extrapolating from its section. */
export async function estimatePrecedingPageCount(
  document: TextDocument,
  position: TextPosition,
  metrics: LayoutMetrics,
): Promise<number> {
  const { source, paragraphs } = await document.loadSection(position.sectionIndex);
  const progressSpan = source.endProgress - source.startProgress;
  if (progressSpan <= 0) return 0;
  const sectionHeight = paragraphs.reduce(
    (sum, paragraph) => sum + estimateParagraphHeight(paragraph, metrics),
    0,
  );
  const bookPageCount = sectionHeight / metrics.height / progressSpan;
  return Math.round(bookPageCount * (await document.getProgress(position)));
}
