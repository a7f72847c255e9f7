const CARDINALS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const ORDINALS =
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety hundred';

const NUMBER_WORD_VALUES = new Map([
  ...CARDINALS.split(' ').map((word, index) => [word, index] as const),
  ...ORDINALS.split(' ').map((word, index) => [word, index] as const),
  ...TENS.split(' ').map((word, index) => [word, 20 + 10 * index] as const),
]);
const ROMAN_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };
/** The characters for each value from 0 to 9, and for 10, 100 and 1,000. */
const CJK_DIGITS = ['〇○零영', '一일', '二两兩이', '三삼', '四사', '五오', '六육', '七칠', '八팔', '九구'];
const CJK_MULTIPLIERS = ['十십', '百백', '千천'];
/** The forms of the native Korean numbers from 1 to 9 that come before 째 or 번째. */
const KOREAN_UNITS = ['첫|한', '두|둘', '세|셋', '네|넷', '다섯', '여섯', '일곱', '여덟', '아홉'];
const KOREAN_TENS = ['열', '스물|스무', '서른', '마흔'];

const NUMBER_WORD = `(?:${[...NUMBER_WORD_VALUES.keys()].join('|')})\\b`;

// Regular expression sources without capturing groups.
export const ARABIC_NUMERAL = '\\d{1,5}(?:\\.\\d(?!\\d))?(?!\\d)';
export const ROMAN_NUMERAL = "(?=[IVXLC])C{0,3}(?:X[CL]|L?X{0,3})(?:I[XV]|V?I{0,4})(?![A-Za-z'’])";
export const SPELLED_NUMERAL = `${NUMBER_WORD}(?:(?<=ty|hundred)(?: and |[ -])${NUMBER_WORD}|[ -]hundred\\b)*`;
export const CJK_NUMERAL = `[${CJK_DIGITS.join('')}${CJK_MULTIPLIERS.join('')}]{1,8}`;
export const ORDINAL_NUMERAL = `(?:${ORDINALS.replaceAll(' ', '|')})`;
export const KOREAN_NUMERAL = `(?:${[...KOREAN_TENS, ...KOREAN_UNITS].join('|')}){1,2}`;

const KOREAN_NUMERAL_PATTERN = new RegExp(`^${KOREAN_NUMERAL}$`);

/** `numeral` must match one of the numeral patterns, in any letter case. */
export function parseNumeral(numeral: string): number {
  // "12-1" is the first part of episode 12.
  if (/^\d/.test(numeral)) return Number(numeral.replace('-', '.'));
  if (/^[ivxlc]+$/i.test(numeral)) return parseRomanNumeral(numeral.toLowerCase());
  if (KOREAN_NUMERAL_PATTERN.test(numeral)) return parseKoreanNumeral(numeral);
  return /^[a-z]/i.test(numeral) ? parseSpelledNumeral(numeral.toLowerCase()) : parseCjkNumeral(numeral);
}

function parseRomanNumeral(numeral: string): number {
  const values = [...numeral].map((letter) => ROMAN_VALUES[letter] ?? 0);
  return values.reduce((sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}

function parseSpelledNumeral(numeral: string): number {
  return numeral
    .split(/[ -]/)
    .reduce(
      (sum, word) => (word === 'hundred' ? (sum || 1) * 100 : sum + (NUMBER_WORD_VALUES.get(word) ?? 0)),
      0,
    );
}

function parseKoreanNumeral(numeral: string): number {
  const findValue = (forms: string[]) => forms.findIndex((form) => new RegExp(form).test(numeral)) + 1;
  return 10 * findValue(KOREAN_TENS) + findValue(KOREAN_UNITS);
}

/** Reads both 一百二十 and the positional 一二〇. */
function parseCjkNumeral(numeral: string): number {
  let total = 0;
  let pendingDigits = 0;
  for (const character of numeral) {
    const exponent = CJK_MULTIPLIERS.findIndex((characters) => characters.includes(character)) + 1;
    if (exponent > 0) {
      total += (pendingDigits || 1) * 10 ** exponent;
      pendingDigits = 0;
    } else {
      pendingDigits =
        pendingDigits * 10 + CJK_DIGITS.findIndex((characters) => characters.includes(character));
    }
  }
  return total + pendingDigits;
}
