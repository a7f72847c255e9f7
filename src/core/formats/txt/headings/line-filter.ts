import type { HeadingCandidate } from './heading';

export const MAX_LINE_LENGTH = 120;
const MAX_UNNUMBERED_TITLE_LENGTH = 24;

const SENTENCE_ENDS = new Set('.!?,"”\'’…。！？，、');
/** Start the headings that need no digit and may end like a sentence, as "CHAPTER I." does. */
const KEYWORD_INITIALS = new Set('ABCDEFGHIJKLMNOPQRSTUVWXYZⅠⅡⅢⅣⅤⅥⅦⅧⅨⅩⅪⅫГЧ第프에외');
const OTHER_INITIALS =
  '0123456789０１２３４５６７８９bceplv제서종번특후막챕파완ПЭ序終终楔尾番プエ一二三四五六七八九十' +
  '#＃[［(（<＜{〈《『【〔=*_~+|■□◆◇◈▣●○◎★☆▶▷※§━─―—–-';

/** Rules out most lines of prose by their first and last character, before any regular expression runs. */
export class LineFilter {
  private readonly initials = new Set([...KEYWORD_INITIALS, ...OTHER_INITIALS]);

  classifyLine(
    firstCharacter: string,
    lastCharacter: string,
    length: number,
  ): 'possible' | 'needs-digit' | 'prose' {
    const endsLikeSentence = SENTENCE_ENDS.has(lastCharacter);
    if (this.initials.has(firstCharacter)) {
      return endsLikeSentence && !KEYWORD_INITIALS.has(firstCharacter) ? 'needs-digit' : 'possible';
    }
    if (endsLikeSentence) return 'prose';
    return length <= MAX_UNNUMBERED_TITLE_LENGTH ? 'possible' : 'needs-digit';
  }

  /** After "Title 12화", lets through lines with the same start, such as "Title 13화 - Who is there?". */
  learnFromCandidate({ level, strength, title }: HeadingCandidate): void {
    if (level === 'episode' && strength !== 'weak') this.initials.add(title.charAt(0));
  }
}
