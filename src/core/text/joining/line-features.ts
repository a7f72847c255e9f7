import { isHangulSyllable } from '../characters';

// These run for every line of a section, so each checks one character before it tries a regular expression.

const CLOSING_PUNCTUATION = '.!?"”\'’」』》〉»)]）】…⋯。！？．～~';
const DIVIDER_SYMBOLS = '*＊=_~#+§•·※⁂─━═―—–－＝◆◇◈■□▣●○◎★☆♠♣♥♦❖✦✧▽▼△▲-';
const DIVIDER_PATTERN = new RegExp(`^[\\s${DIVIDER_SYMBOLS}]+$`);
/** Particles and verb endings, which never start a Korean word. */
const KOREAN_SUFFIX_PATTERN =
  /^(?:[었았였겠]|습니[다까]|(?:[는를을에며]|에[게서][는도]?|에[는도]|으로|면서)(?![가-힣])|니?다[.!?])/;

export function endsWithClosingPunctuation(text: string): boolean {
  return CLOSING_PUNCTUATION.includes(text.charAt(text.length - 1));
}

/** Whether the trimmed, non-empty `text` is a line such as "* * *". */
export function isDivider(text: string): boolean {
  return DIVIDER_SYMBOLS.includes(text.charAt(0)) && DIVIDER_PATTERN.test(text);
}

export function startsWithUpperCase(text: string): boolean {
  const character = text.charAt(0);
  return character !== character.toLowerCase();
}

export function startsWithLowerCase(text: string): boolean {
  const character = text.charAt(0);
  return character !== character.toUpperCase();
}

export function startsWithKoreanSuffix(text: string): boolean {
  return isHangulSyllable(text.charCodeAt(0)) && KOREAN_SUFFIX_PATTERN.test(text);
}

/** Whether lines that end and start with these code units join without a space, as Chinese and Japanese do. */
export function joinsWithoutSpace(lastCodeUnit: number, firstCodeUnit: number): boolean {
  return isUnspacedScript(lastCodeUnit)
    ? isUnspacedScript(firstCodeUnit) || isGeneralPunctuation(firstCodeUnit)
    : isUnspacedScript(firstCodeUnit) && isGeneralPunctuation(lastCodeUnit);
}

/** CJK punctuation, kana, ideographs and full-width forms. */
function isUnspacedScript(codeUnit: number): boolean {
  return (
    (codeUnit >= 0x3000 && codeUnit <= 0x30ff) ||
    (codeUnit >= 0x3400 && codeUnit <= 0x9fff) ||
    (codeUnit >= 0xf900 && codeUnit <= 0xfaff) ||
    (codeUnit >= 0xff00 && codeUnit <= 0xff9f)
  );
}

/** Dashes, curly quotes and ellipses, which all scripts share. */
function isGeneralPunctuation(codeUnit: number): boolean {
  return codeUnit >= 0x2010 && codeUnit <= 0x2026;
}
