import { ARC_STYLE, WORD_STYLE_PREFIX, type HeadingForm } from './heading';
import {
  ARABIC_NUMERAL,
  CJK_NUMERAL,
  KOREAN_NUMERAL,
  ORDINAL_NUMERAL,
  parseNumeral,
  ROMAN_NUMERAL,
  SPELLED_NUMERAL,
} from './numerals';

const IDEOGRAPHIC_NUMERAL = `(?![가-힣])${CJK_NUMERAL}`;

const NUMERAL_CHARACTER_PATTERN = /[\dA-Za-z一-鿿째]/;
const HASH_PATTERN = new RegExp(`^S?# ?(${ARABIC_NUMERAL})(?![가-힣])`);
const BARE_NUMBER_PATTERN = new RegExp(
  `^(${ARABIC_NUMERAL}|${ROMAN_NUMERAL}|${SPELLED_NUMERAL}|${IDEOGRAPHIC_NUMERAL})\\.?$`,
  'i',
);
/** A colon before a digit is a time. A space after a Roman numeral needs capitals, since "I" is also a word. */
const NUMBERED_TITLE_PATTERN = new RegExp(
  `^(?:${ARABIC_NUMERAL}(?=[ .)\\]_、—–-]|:\\D)|${ROMAN_NUMERAL}(?=[.:、]| ?[—–-]+ ?[A-Z]| [^a-z]+$)|` +
    `${IDEOGRAPHIC_NUMERAL}(?=[ .:、)]))`,
);
/** "Title (3)", whose closing bracket was removed as decoration, and "2-3. Title". */
const ARC_PATTERN = /^.*[^\d\s] ?\((\d{1,3})$|^\d{1,3}-(\d{1,2})(?:$|\.? |\.$)/;

/** Each has the groups `word` and `numeral`. The headings of a series repeat the word. */
const WORD_FORM_PATTERNS = [
  // "Stave Three: Title", "Book Title Chapter 3: Title".
  `^(?<word>\\p{L}+|.+ (?:chapter|episode))\\.? (?<numeral>${ARABIC_NUMERAL}|${ROMAN_NUMERAL}|${SPELLED_NUMERAL}) ?(?:$|[.:—–-])`,
  // "Book Title 3".
  '^(?<word>[^:"“]*\\p{L}[!?]?)[ #_.<[-]*(?<numeral>\\d{1,4})$',
  // "The Third Night".
  `^(?:the )?(?<numeral>${ORDINAL_NUMERAL}) (?<word>\\p{L}+) ?(?:$|[.:—–-])`,
  // "세 번째 이야기", "3일째", "3회차".
  `^(?<numeral>${KOREAN_NUMERAL}|\\d+) ?(?<word>번?째 [가-힣]+|일 ?[째차]|회차) ?(?:$|[.:—–-] )`,
  // "卷三", "その三".
  `^(?<word>[卷巻][之第]?|其の?|その|章)(?<numeral>${IDEOGRAPHIC_NUMERAL}|\\d+)(?!\\p{L})`,
  // "第三夜", "제3과", "三章".
  `^(?:[제第] ?|(?=.{1,4}[章話]))(?<numeral>${IDEOGRAPHIC_NUMERAL}|\\d+) ?(?<word>\\p{L})(?!\\p{L})`,
].map((source) => new RegExp(source, 'iu'));
/** These words come with rising numbers in the text of many books. */
const COUNTER_WORD_PATTERN =
  /(?:^| )(?:레벨|조|항|lv|level|page|pg|p|fig|figure|table|note|footnote|illustration)$/;

/** "#3", "3", "III. Title", "Title (3)", "Stave Three". */
export function parseNumberForm(text: string): HeadingForm | null {
  if (!NUMERAL_CHARACTER_PATTERN.test(text)) return null;
  const hashNumeral = HASH_PATTERN.exec(text)?.[1];
  if (hashNumeral) return { ...createWeakForm('#', hashNumeral), strength: 'medium' };
  const bareNumeral = BARE_NUMBER_PATTERN.exec(text)?.[1];
  if (bareNumeral) return createWeakForm(`bare:${getNumeralSystem(bareNumeral)}`, bareNumeral);
  const [, bracketedNumeral, dashedNumeral] = ARC_PATTERN.exec(text) ?? [];
  if (dashedNumeral) return createWeakForm(ARC_STYLE, dashedNumeral);
  const leadingNumeral = NUMBERED_TITLE_PATTERN.exec(text)?.[0];
  if (leadingNumeral) return createWeakForm(`numbered:${getNumeralSystem(leadingNumeral)}`, leadingNumeral);
  return bracketedNumeral ? createWeakForm(ARC_STYLE, bracketedNumeral) : parseWordForm(text);
}

function parseWordForm(text: string): HeadingForm | null {
  for (const pattern of WORD_FORM_PATTERNS) {
    const { word, numeral } = pattern.exec(text)?.groups ?? {};
    if (!word || !numeral) continue;
    const lowerWord = word.toLowerCase();
    return COUNTER_WORD_PATTERN.test(lowerWord)
      ? null
      : createWeakForm(WORD_STYLE_PREFIX + lowerWord, numeral);
  }
  return null;
}

function createWeakForm(style: string, numeral: string): HeadingForm {
  return { style, level: 'chapter', number: parseNumeral(numeral), strength: 'weak' };
}

function getNumeralSystem(numeral: string): string {
  return /^\d/.test(numeral) ? 'digits' : 'letters';
}
