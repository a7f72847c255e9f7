import { ARC_STYLE, type HeadingForm } from './heading';
import { ARABIC_NUMERAL, CJK_NUMERAL, parseNumeral, ROMAN_NUMERAL, SPELLED_NUMERAL } from './numerals';

const NUMERAL_CHARACTER_PATTERN = /[\dA-Za-z一-鿿]/;
const HASH_PATTERN = new RegExp(`^# ?(${ARABIC_NUMERAL})(?![가-힣])`);
const BARE_NUMBER_PATTERN = new RegExp(
  `^(${ARABIC_NUMERAL}|${ROMAN_NUMERAL}|${SPELLED_NUMERAL}|(?![가-힣])${CJK_NUMERAL})\\.?$`,
  'i',
);
const NUMBERED_TITLE_PATTERN = new RegExp(
  `^(?:(${ARABIC_NUMERAL})[ .:)\\]_-]|(${ROMAN_NUMERAL}|(?![가-힣])${CJK_NUMERAL})[.:、])`,
);
/** The closing bracket was removed as decoration. */
const ARC_PATTERN = /^.*[^\d\s] ?\((\d{1,2})$/;
const WORD_NUMBER_PATTERN = new RegExp(
  `^(\\p{L}+)\\.? (${ARABIC_NUMERAL}|${ROMAN_NUMERAL}|${SPELLED_NUMERAL}) ?(?:$|[.:—–-])`,
  'iu',
);
const TITLE_NUMBER_PATTERN = /^([^\d:"“]*\p{L}[!?]?)[ #_[-]+(\d{1,4})$/u;
/** These words come before rising numbers in the text of many books. */
const COUNTER_WORD_PATTERN = /(?:^| )(?:레벨|lv|level|page|fig|figure|table|note|footnote|illustration)$/;

/** "#3", "3", "III. Title", "Title (3)", "Stave Three". */
export function parseNumberForm(text: string): HeadingForm | null {
  if (!NUMERAL_CHARACTER_PATTERN.test(text)) return null;
  const hashNumeral = HASH_PATTERN.exec(text)?.[1];
  if (hashNumeral) return { ...createWeakForm('#', hashNumeral), strength: 'medium' };
  const bareNumeral = BARE_NUMBER_PATTERN.exec(text)?.[1];
  if (bareNumeral) return createWeakForm(`bare:${getNumeralSystem(bareNumeral)}`, bareNumeral);
  const [, arabicNumeral, otherNumeral] = NUMBERED_TITLE_PATTERN.exec(text) ?? [];
  const leadingNumeral = arabicNumeral ?? otherNumeral;
  if (leadingNumeral) return createWeakForm(`numbered:${getNumeralSystem(leadingNumeral)}`, leadingNumeral);
  const arcNumeral = ARC_PATTERN.exec(text)?.[1];
  if (arcNumeral) return createWeakForm(ARC_STYLE, arcNumeral);

  const [, words, numeral] = WORD_NUMBER_PATTERN.exec(text) ?? TITLE_NUMBER_PATTERN.exec(text) ?? [];
  if (!words || !numeral || COUNTER_WORD_PATTERN.test(words.toLowerCase())) return null;
  return createWeakForm(`word:${words.toLowerCase()}`, numeral);
}

function createWeakForm(style: string, numeral: string): HeadingForm {
  return { style, level: 'chapter', number: parseNumeral(numeral), strength: 'weak' };
}

function getNumeralSystem(numeral: string): string {
  return /^\d/.test(numeral) ? 'digits' : 'letters';
}
