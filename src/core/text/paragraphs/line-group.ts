import type { BlockFormat } from '../formatting';
import type { SourceLine } from '../joining/source-lines';
import type { LineOrigin, ParagraphBreak } from '../paragraph';
import type { OffsetRange } from '../positions';

export const BODY_FORMAT: BlockFormat = { kind: 'body' };

/** The source lines of one paragraph, joined, before its length is capped. */
export interface LineGroup extends OffsetRange {
  text: string;
  lineOrigins: LineOrigin[];
  format: BlockFormat;
  breakBefore: ParagraphBreak;
  isChapterStart: boolean;
}

export function createLineGroup(
  { start, end, text }: Pick<SourceLine, 'start' | 'end' | 'text'>,
  format: BlockFormat,
  breakBefore: ParagraphBreak,
  isChapterStart: boolean,
): LineGroup {
  const lineOrigins = [{ displayOffset: 0, workingOffset: start }];
  return { start, end, text, lineOrigins, format, breakBefore, isChapterStart };
}
