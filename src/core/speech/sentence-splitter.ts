import type { OffsetRange } from '../text/positions';

/** Speech engines refuse long input: Android's limit is 4,000 characters. */
export const MAX_SENTENCE_LENGTH = 1000;

/** A run of end marks, which may be spaced as in ". . .", and the closing quotes and brackets after it. */
const SENTENCE_END_PATTERN = /[.!?…‥⋯。！？．](?:[.!?…‥⋯。！？．"'”’»」』》〉】）)\]_*~]| \.(?!\w))*/g;
const FULL_WIDTH_MARK_PATTERN = /[。！？]/;
const HANGUL_PATTERN = /[가-힣]/;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/** How much text on each side of a period decides whether it ends a sentence. */
const CONTEXT_LENGTH = 12;
const TITLE_PATTERN =
  /(?:^|[^a-z])(?:mrs?|ms|mx|messrs|mme|mlle|dr|prof|rev|capt|lt|lieut|sgt|mt|vs|viz|cf|e\.g|i\.e)$/i;
/** In lower case, these are ordinary words or word endings. */
const CAPITALIZED_TITLE_PATTERN = /(?:^|[^A-Za-z\d])(?:St|ST|Col|Gen|Maj|Gov|Hon|Sen|Rep|Fr|Ft)$/;
/** "I" is left out, since it ends a sentence far more often than it is an initial. */
const INITIAL_PATTERN = /(?:^|[\s.("“‘_—-])[A-HJ-Z]$/;
/** These end a sentence only if a capital letter follows. */
const ABBREVIATION_PATTERN =
  /(?:^|[^a-z])(?:etc|jr|sr|esq|inc|ltd|co|vol|ch|fig|ft|lbs?|oz|cent|pp?|approx|jan|feb|aug|sept?|oct|nov|dec|[a-z]+\.[a-z])$/i;

/** Returns the ranges of the sentences in `text`, a single paragraph, without the white space around them. */
export function splitSentences(text: string): OffsetRange[] {
  const sentences: OffsetRange[] = [];
  let start = 0;
  for (const { 0: marks, index: marksStart } of text.matchAll(SENTENCE_END_PATTERN)) {
    const end = marksStart + marks.length;
    if (isSentenceEnd(text.slice(start, marksStart), marks, text.slice(end, end + CONTEXT_LENGTH))) {
      sentences.push(...splitAtMaxLength(text, { start, end }));
      start = end;
    }
  }
  return [...sentences, ...splitAtMaxLength(text, { start, end: text.length })];
}

export function endsWithSentenceMark(text: string): boolean {
  return [...text.matchAll(SENTENCE_END_PATTERN)].some(
    ({ 0: marks, index }) => index + marks.length === text.length,
  );
}

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT_PATTERN.test(text);
}

function isSentenceEnd(textBefore: string, marks: string, textAfter: string): boolean {
  if (!hasLetterOrDigit(textBefore)) return false;
  if (FULL_WIDTH_MARK_PATTERN.test(marks)) return true;
  if (/[”’」』]$/.test(marks) && /^[“‘「『]/.test(textAfter)) return true;
  if (/^\S/.test(textAfter)) {
    // Korean files often omit the space between sentences. After a quote, a particle continues the sentence.
    return (
      /^(?:\.|[!?]+)$/.test(marks) &&
      HANGUL_PATTERN.test(textBefore.slice(-1)) &&
      /^[가-힣“‘「『]/.test(textAfter)
    );
  }
  return marks !== '.' || !isPeriodInsideSentence(textBefore, textAfter);
}

function isPeriodInsideSentence(textBefore: string, textAfter: string): boolean {
  const lastWords = textBefore.slice(-CONTEXT_LENGTH);
  const isTitle = TITLE_PATTERN.test(lastWords) || CAPITALIZED_TITLE_PATTERN.test(lastWords);
  const isInitial =
    INITIAL_PATTERN.test(lastWords) ||
    /\b[A-Z]\. ?I$/.test(lastWords) ||
    (/\bI$/.test(lastWords) && /^ [A-Z]\./.test(textAfter));
  const isAbbreviation = ABBREVIATION_PATTERN.test(lastWords) && !/^\s+["'“‘]?[A-Z]/.test(textAfter);
  const isListNumber = /^(?:\d{1,4}|[IVX]{1,6})$/.test(textBefore);
  const isDateOrNumber = /(?:\d|\bNo)$/.test(lastWords) && /^\s+\d/.test(textAfter);
  return isTitle || isInitial || isAbbreviation || isListNumber || isDateOrNumber;
}

/** Trims `range`, and cuts it into parts of at most MAX_SENTENCE_LENGTH, at spaces where there are any. */
function splitAtMaxLength(text: string, range: OffsetRange): OffsetRange[] {
  const untrimmedText = text.slice(range.start, range.end);
  const start = range.end - untrimmedText.trimStart().length;
  const end = range.start + untrimmedText.trimEnd().length;
  if (start >= end) return [];
  if (end - start <= MAX_SENTENCE_LENGTH) return [{ start, end }];

  const head = text.slice(start, start + MAX_SENTENCE_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
  const spaceIndex = head.lastIndexOf(' ');
  const cutOffset = start + (spaceIndex > 0 ? spaceIndex : head.length);
  return [
    ...splitAtMaxLength(text, { start, end: cutOffset }),
    ...splitAtMaxLength(text, { start: cutOffset, end }),
  ];
}
