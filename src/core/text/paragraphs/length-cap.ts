import { isLowSurrogate } from '../characters';
import { getPositionInParagraph, type Paragraph } from '../paragraph';

/** A paragraph is measured whole, so this bounds the cost of laying out a page. */
export const MAX_PARAGRAPH_LENGTH = 4000;
/** A paragraph over the maximum is cut into pieces of at most this length. */
const MAX_PIECE_LENGTH = 2000;
const SENTENCE_ENDS = ['. ', '! ', '? ', '” ', '" ', '… ', '。', '！', '？'];

/** Cuts an overlong paragraph at sentence ends, else at spaces, else between characters. */
export function capParagraphLength(paragraph: Paragraph): Paragraph[] {
  const { text } = paragraph;
  if (text.length <= MAX_PARAGRAPH_LENGTH) return [paragraph];

  const pieces: Paragraph[] = [];
  for (let cutStart = 0; cutStart < text.length;) {
    const cutEnd = findPieceEnd(text, cutStart);
    const untrimmedText = text.slice(cutStart, cutEnd);
    const start = cutEnd - untrimmedText.trimStart().length;
    const end = cutStart + untrimmedText.trimEnd().length;
    if (start < end) pieces.push(sliceParagraph(paragraph, start, end));
    cutStart = cutEnd;
  }
  return pieces.map((piece, index) =>
    index === 0 ? piece : { ...piece, breakBefore: 'none', isChapterStart: false, startsPage: false },
  );
}

function findPieceEnd(text: string, start: number): number {
  const maxEnd = start + MAX_PIECE_LENGTH;
  if (maxEnd >= text.length) return text.length;
  const minEnd = start + MAX_PIECE_LENGTH / 2;
  const candidateText = text.slice(minEnd, maxEnd);
  const findEndOfLast = (separator: string) => {
    const index = candidateText.lastIndexOf(separator);
    return index < 0 ? 0 : minEnd + index + separator.length;
  };
  const characterEnd = isLowSurrogate(text.charCodeAt(maxEnd)) ? maxEnd - 1 : maxEnd;
  return Math.max(...SENTENCE_ENDS.map(findEndOfLast)) || findEndOfLast(' ') || characterEnd;
}

/** `start` and `end` are display offsets. */
function sliceParagraph(paragraph: Paragraph, start: number, end: number): Paragraph {
  const workingStart = getPositionInParagraph(paragraph, start).offset;
  const laterOrigins = paragraph.lineOrigins
    .filter(({ displayOffset }) => displayOffset > start && displayOffset < end)
    .map((origin) => ({ ...origin, displayOffset: origin.displayOffset - start }));
  return {
    ...paragraph,
    start: workingStart,
    end: getPositionInParagraph(paragraph, end - 1).offset + 1,
    text: paragraph.text.slice(start, end),
    lineOrigins: [{ displayOffset: 0, workingOffset: workingStart }, ...laterOrigins],
  };
}
