import {
  endsWithClosingPunctuation,
  isDivider,
  startsWithLowerCase,
} from '../../../text/joining/line-features';
import { toChapterTitle } from '../../../text/chapters/chapter-title';
import type { SourceSection } from '../../../text/text-source';
import type { HeadingCandidate } from './heading';
import { parseHeadingForm } from './heading-forms';
import type { LineContext, ScannedLine } from './line-scanning';

/** A shorter line is not one that a margin ended. */
const MIN_WRAPPED_LINE_LENGTH = 28;
const PARAGRAPH_END_PATTERN = /(?:[.,;:。"”'’]\)?|[a-z][!?])$/;
/** A long Korean heading has a digit or a symbol. One test is far cheaper than trying every form. */
const KOREAN_PROSE_PATTERN = /^[가-힣 .,]+$/;

type SectionExtent = Pick<SourceSection, 'baseOffset' | 'startProgress' | 'endProgress'>;

/** Returns null if `line` cannot be a heading. */
export function createCandidate(line: ScannedLine, section: SectionExtent): HeadingCandidate | null {
  if (line.text.length >= MIN_WRAPPED_LINE_LENGTH && KOREAN_PROSE_PATTERN.test(line.text)) return null;
  const title = toChapterTitle(line.text);
  const form = parseHeadingForm(title);
  if (!form) return null;
  const context = line.readContext();
  const isWrapped = isInWrappedSentence(title, context);
  if (isWrapped && (form.strength === 'weak' || form.number === null)) return null;

  const offset = section.baseOffset + context.offset;
  const whiteSpaceLength = context.textAfter.length - context.textAfter.trimStart().length;
  return {
    ...form,
    strength: isWrapped ? 'weak' : form.strength,
    title,
    offset,
    nextTextOffset: offset + line.text.length + whiteSpaceLength,
    progress: section.startProgress + context.sectionFraction * (section.endProgress - section.startProgress),
  };
}

function isInWrappedSentence(text: string, { textBefore, textAfter }: LineContext): boolean {
  const previousLine = textBefore.split('\n').at(-2)?.trim() ?? '';
  const nextLine = textAfter.split('\n')[1]?.trim() ?? '';
  if (isUnfinishedLine(text) && startsWithLowerCase(nextLine) && /[a-z]{2} [a-z]+ [a-z]/.test(nextLine))
    return true;
  const canContinueSentence = text.length >= MIN_WRAPPED_LINE_LENGTH || PARAGRAPH_END_PATTERN.test(text);
  return canContinueSentence && isUnfinishedLine(previousLine) && parseHeadingForm(previousLine) === null;
}

function isUnfinishedLine(text: string): boolean {
  return text.length >= MIN_WRAPPED_LINE_LENGTH && !endsWithClosingPunctuation(text) && !isDivider(text);
}
