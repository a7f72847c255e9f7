import { OBJECT_PLACEHOLDER } from '../text/formatting';
import { getPositionInParagraph, type Paragraph } from '../text/paragraph';
import { iterateParagraphsBackward, iterateParagraphsForward } from '../text/paragraph-iteration';
import { comparePositions, type TextPosition, type TextRange } from '../text/positions';
import type { TextDocument } from '../text/text-document';
import {
  endsWithSentenceMark,
  hasLetterOrDigit,
  MAX_SENTENCE_LENGTH,
  splitSentences,
} from './sentence-splitter';

/** Dividers that are drawn with letters, such as "ㅡㅡㅡ", "x x x" and "-o0o-". */
const LETTER_DIVIDER_PATTERN = /^[-=~*\s]*(?:[ㅡー][ㅡー\s]*|x[x\s]{2,}|X(?: X){2,}|o[oO0]+o)[-=~*\s]*$/;

export interface Sentence {
  range: TextRange;
  text: string;
  /** Whether it is the first spoken sentence of a chapter. */
  isChapterStart: boolean;
}

/** Yields the sentences that read-aloud speaks, from the one that contains or follows `position`. */
export async function* iterateSentences(
  document: TextDocument,
  position: TextPosition,
): AsyncGenerator<Sentence, void> {
  /** A paragraph's last sentence that has no end mark. The next paragraph may continue it. */
  let unfinishedSentence: Sentence | undefined;
  let isChapterStart = false;

  for await (const paragraph of iterateParagraphsForward(document, position)) {
    // A chapter may open with an image or a divider, so the flag waits for the first spoken sentence.
    isChapterStart ||= paragraph.isChapterStart;
    let sentences = listParagraphSentences(paragraph, isChapterStart);
    if (sentences.length > 0) isChapterStart = false;

    sentences = sentences.filter(({ range }) => comparePositions(range.end, position) > 0);
    if (unfinishedSentence) sentences = prependSentence(unfinishedSentence, sentences, paragraph);
    const lastSentence = sentences.at(-1);
    unfinishedSentence =
      lastSentence && !endsWithSentenceMark(lastSentence.text) ? sentences.pop() : undefined;
    yield* sentences;
  }
  if (unfinishedSentence) yield unfinishedSentence;
}

/** Resolves with the sentence that contains or follows `position`, or with null if there is none. */
export async function findSentenceAt(
  document: TextDocument,
  position: TextPosition,
): Promise<Sentence | null> {
  const { value } = await iterateSentences(document, position).next();
  return value ?? null;
}

/** Resolves with the last sentence that ends at or before `position`, or with null if there is none. */
export async function findPreviousSentence(
  document: TextDocument,
  position: TextPosition,
): Promise<Sentence | null> {
  for await (const paragraph of iterateParagraphsBackward(document, position)) {
    const sentence = listParagraphSentences(paragraph, paragraph.isChapterStart)
      .filter(({ range }) => comparePositions(range.end, position) <= 0)
      .at(-1);
    if (sentence) return sentence;
  }
  return null;
}

function listParagraphSentences(paragraph: Paragraph, isChapterStart: boolean): Sentence[] {
  const paragraphText = maskUnspokenText(paragraph);
  if (LETTER_DIVIDER_PATTERN.test(paragraphText)) return [];
  return splitSentences(paragraphText)
    .map(({ start, end }) => ({
      range: { start: getPositionInParagraph(paragraph, start), end: getPositionInParagraph(paragraph, end) },
      text: paragraphText.slice(start, end),
    }))
    .filter(({ text }) => hasLetterOrDigit(text))
    .map((sentence, index) => ({ ...sentence, isChapterStart: isChapterStart && index === 0 }));
}

/** Replaces note references and object placeholders with spaces, which keeps every display offset. */
function maskUnspokenText({ text, spans }: Paragraph): string {
  let maskedText = text.replaceAll(OBJECT_PLACEHOLDER, ' ');
  for (const { start, end, format } of spans) {
    if (format.link?.isNoteReference) {
      maskedText = maskedText.slice(0, start) + ' '.repeat(end - start) + maskedText.slice(end);
    }
  }
  return maskedText;
}

/** Puts `head` before the `sentences` of `paragraph`, and merges it with the first if a cut separated them. */
function prependSentence(head: Sentence, sentences: Sentence[], paragraph: Paragraph): Sentence[] {
  const [tail, ...otherSentences] = sentences;
  if (
    !tail ||
    paragraph.breakBefore !== 'none' ||
    head.text.length + tail.text.length >= MAX_SENTENCE_LENGTH
  ) {
    return [head, ...sentences];
  }
  const range = { start: head.range.start, end: tail.range.end };
  return [{ ...head, range, text: `${head.text} ${tail.text}` }, ...otherSentences];
}
