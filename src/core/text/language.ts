import type { BookLanguage } from '../book';
import { isHangulSyllable } from './characters';

const KOREAN_HANGUL_RATIO = 0.3;
const ENGLISH_LATIN_RATIO = 0.5;
/** A Hangul ratio this close to KOREAN_HANGUL_RATIO is a near-tie. */
const TIE_MARGIN = 0.005;

/**
 * Returns 'ko' if more than 30% of the letters of `text` are Hangul, 'en' if most are Latin, else 'other'.
 * `tieBreakLanguage` decides only a near-tie between Korean and English, and text without letters.
 */
export function detectLanguage(text: string, tieBreakLanguage: BookLanguage = 'other'): BookLanguage {
  let hangulCount = 0;
  let latinCount = 0;
  let otherCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    if (codeUnit < 0x41) continue;
    if (isHangulLetter(codeUnit)) hangulCount += 1;
    else if (isLatinLetter(codeUnit)) latinCount += 1;
    else if (isOtherLetter(codeUnit)) otherCount += 1;
  }

  const letterCount = hangulCount + latinCount + otherCount;
  if (letterCount === 0) return tieBreakLanguage;
  const hangulRatio = hangulCount / letterCount;
  const isMostlyLatin = latinCount / letterCount > ENGLISH_LATIN_RATIO;
  const isNearTie = isMostlyLatin && Math.abs(hangulRatio - KOREAN_HANGUL_RATIO) <= TIE_MARGIN;
  if (isNearTie && tieBreakLanguage !== 'other') return tieBreakLanguage;
  if (hangulRatio > KOREAN_HANGUL_RATIO) return 'ko';
  return isMostlyLatin ? 'en' : 'other';
}

/** A decomposed syllable counts once, by its initial consonant. */
function isHangulLetter(codeUnit: number): boolean {
  return (
    isHangulSyllable(codeUnit) ||
    (codeUnit >= 0x1100 && codeUnit <= 0x115f) ||
    (codeUnit >= 0x3131 && codeUnit <= 0x318e)
  );
}

function isLatinLetter(codeUnit: number): boolean {
  return (
    (codeUnit >= 0x41 && codeUnit <= 0x5a) ||
    (codeUnit >= 0x61 && codeUnit <= 0x7a) ||
    (codeUnit >= 0xc0 && codeUnit <= 0x24f)
  );
}

/** The alphabets from Greek to Georgian, kana, and CJK ideographs. */
function isOtherLetter(codeUnit: number): boolean {
  return (
    (codeUnit >= 0x370 && codeUnit <= 0x10ff) ||
    (codeUnit >= 0x3041 && codeUnit <= 0x30fa) ||
    (codeUnit >= 0x3400 && codeUnit <= 0x9fff) ||
    (codeUnit >= 0xf900 && codeUnit <= 0xfaff)
  );
}
