import type { TextLink } from './formatting';
import { getDisplayOffset, getPositionInParagraph, type Paragraph } from './paragraph';
import { iterateParagraphsForward } from './paragraph-iteration';
import { comparePositions, type TextPosition, type TextRange } from './positions';
import type { TextDocument } from './text-document';

const MAX_NOTE_PARAGRAPH_COUNT = 20;
/** The length of a note's own label, such as "[123] ". */
const MAX_NOTE_LABEL_LENGTH = 6;
const NOTE_LABEL_PATTERN = /^[\d\s.*†‡()[\]]+$/;

export interface LinkDestination {
  position: TextPosition;
  /** The text of the note at `position`. Empty if the link does not lead to a note. */
  noteParagraphs: Paragraph[];
}

/** Resolves with null if the target of `link` is not in the book. */
export async function findLinkDestination(
  document: TextDocument,
  link: TextLink,
): Promise<LinkDestination | null> {
  const target = await document.source.resources?.resolveLink(link);
  if (!target) return null;
  const position = await document.resolveSourceOffset(target.start);
  if (!link.isNoteReference) return { position, noteParagraphs: [] };
  const range = { start: position, end: await document.resolveSourceOffset(target.end) };
  return { position, noteParagraphs: await readNoteParagraphs(document, range) };
}

/** A note is every paragraph that `range` touches, and the next one if those hold only its label. */
async function readNoteParagraphs(document: TextDocument, range: TextRange): Promise<Paragraph[]> {
  const paragraphs: Paragraph[] = [];
  for await (const paragraph of iterateParagraphsForward(document, range.start)) {
    // The link from a note back to its reference looks like a reference too, but leads into a paragraph.
    if (paragraphs.length === 0 && getDisplayOffset(paragraph, range.start) > MAX_NOTE_LABEL_LENGTH) break;

    const hasNoteText = paragraphs.some(({ text }) => !NOTE_LABEL_PATTERN.test(text));
    const isAfterRange = comparePositions(getPositionInParagraph(paragraph, 0), range.end) >= 0;
    if ((isAfterRange && hasNoteText) || paragraphs.length === MAX_NOTE_PARAGRAPH_COUNT) break;
    paragraphs.push(paragraph);
  }
  return paragraphs.filter(({ format }) => format.kind !== 'image' && format.kind !== 'rule');
}
