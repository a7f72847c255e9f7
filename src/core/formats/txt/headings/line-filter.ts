import type { HeadingCandidate } from './heading';

const MAX_LINE_LENGTH = 120;
const MAX_UNNUMBERED_TITLE_LENGTH = 24;
const MAX_SECTION_NAME_LINE_LENGTH = 20;
/** The full lines of a wrapped file differ in length by about this much. */
const MARGIN_TOLERANCE = 4;

const SENTENCE_ENDS = '.!?,"”\'’…。！？，、';
/** Start the headings that need no digit and may end like a sentence, as "CHAPTER I." does. */
const KEYWORD_INITIALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZⅠⅡⅢⅣⅤⅥⅦⅧⅨⅩⅪⅫГЧ第序卷';
/** The same for "에필로그. 봄이 왔다.", but these also start many sentences, so the line must be short. */
const SECTION_NAME_INITIALS = '프에외';
const OTHER_INITIALS =
  '0123456789０１２３４５６７８９bceplv제서종번특후막챕파완ПЭ終终楔尾番プエ一二三四五六七八九十' +
  '#＃[［(（<＜{〈《『【〔=*_~+|■□◆◇◈▣●○◎★☆▶▷※§━─―—–-';

const NO_MARGIN = 2 * MAX_LINE_LENGTH;

// Character classes.
const SENTENCE_END = 1;
const KEYWORD_INITIAL = 2;
const SECTION_NAME_INITIAL = 3;
const OTHER_INITIAL = 4;

type LineClass = 'possible' | 'needs-digit' | 'prose';

/** Rules out most lines of prose by their first and last character, before any regular expression runs. */
export class LineFilter {
  private readonly classByCodeUnit = new Uint8Array(2 ** 16);
  private isPreviousLineUnfinished = false;
  private previousFirstClass: number | undefined;
  /** The length of the last wrapped line, until a longer sentence shows that there is no margin. */
  private marginLength = NO_MARGIN;

  constructor() {
    this.setCharacterClass(SENTENCE_ENDS, SENTENCE_END);
    this.setCharacterClass(KEYWORD_INITIALS, KEYWORD_INITIAL);
    this.setCharacterClass(SECTION_NAME_INITIALS, SECTION_NAME_INITIAL);
    this.setCharacterClass(OTHER_INITIALS, OTHER_INITIAL);
  }

  /** Call it for each line that is not blank, in order. */
  classifyLine(
    firstCodeUnit: number,
    lastCodeUnit: number,
    length: number,
    followsBlankLine: boolean,
  ): LineClass {
    const firstClass = this.classByCodeUnit[firstCodeUnit];
    if (this.classByCodeUnit[lastCodeUnit] === SENTENCE_END) {
      this.isPreviousLineUnfinished = false;
      if (length > this.marginLength + MARGIN_TOLERANCE) this.marginLength = NO_MARGIN;
      if (!firstClass || firstClass === SENTENCE_END || length > MAX_LINE_LENGTH) return 'prose';
      const isSectionName = firstClass === SECTION_NAME_INITIAL && length <= MAX_SECTION_NAME_LINE_LENGTH;
      return firstClass === KEYWORD_INITIAL || isSectionName ? 'possible' : 'needs-digit';
    }

    const isLong = length > MAX_UNNUMBERED_TITLE_LENGTH;
    const isInWrappedParagraph = isLong && this.isPreviousLineUnfinished && !followsBlankLine;
    const followsKeywordLine = this.previousFirstClass === KEYWORD_INITIAL;
    this.previousFirstClass = firstClass;
    // A line that starts and ends with the same character may be a divider.
    this.isPreviousLineUnfinished = isLong && firstCodeUnit !== lastCodeUnit;
    if (length > MAX_LINE_LENGTH) return 'prose';
    // The entries of a contents list follow one another as wrapped lines do.
    if (!isLong || (firstClass === KEYWORD_INITIAL && (!isInWrappedParagraph || followsKeywordLine)))
      return 'possible';

    if (isInWrappedParagraph) this.marginLength = length;
    if (length < this.marginLength - MARGIN_TOLERANCE) return firstClass ? 'possible' : 'needs-digit';
    // What looks wrapped may be a long heading below an author's note.
    return firstClass === OTHER_INITIAL || firstClass === SECTION_NAME_INITIAL ? 'needs-digit' : 'prose';
  }

  /** After "Title 12화", lets through lines with the same start, such as "Title 13화 - Who is there?". */
  learnFromCandidate({ level, strength, title }: HeadingCandidate): void {
    if (level === 'episode' && strength !== 'weak') this.setCharacterClass(title.charAt(0), OTHER_INITIAL);
  }

  /** Leaves the characters that already have a class as they are. */
  private setCharacterClass(characters: string, characterClass: number): void {
    for (const character of characters) this.classByCodeUnit[character.charCodeAt(0)] ||= characterClass;
  }
}
