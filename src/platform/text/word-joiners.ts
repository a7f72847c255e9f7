const WORD_JOINER = '\u2060';
const ZERO_WIDTH_JOINER = '\u200D';
const ANDROID_10_API_LEVEL = 29;

/** A particle may follow these inside a word, as in "검(劍)을" and "50%가". */
const WORD_SUFFIX_CHARACTERS = ')]}%’”〉》」』】';

/**
 * U+200D needs no glyph and merges into the previous cluster, so it causes no font fallback and receives no
 * letter spacing. It forbids a line break only since Unicode 11 (Android 10); older versions need U+2060.
 */
export function getAndroidJoiner(apiLevel: number): string {
  return apiLevel >= ANDROID_10_API_LEVEL ? ZERO_WIDTH_JOINER : WORD_JOINER;
}

/**
 * Inserts `joiner` inside Korean words, which Android would break between any two syllables. Each insertion
 * depends only on the two adjacent characters, so neither run boundaries nor page boundaries change a break.
 */
export function insertWordJoiners(runTexts: readonly string[], joiner: string): string[] {
  const text = runTexts.join('');
  let index = 0;
  return runTexts.map((runText) => {
    const runEnd = index + runText.length;
    const segments: string[] = [];
    let segmentStart = index;
    for (; index < runEnd; index += 1) {
      if (!isJoinedToNext(text, index)) continue;
      segments.push(text.slice(segmentStart, index + 1));
      segmentStart = index + 1;
    }
    segments.push(text.slice(segmentStart, runEnd));
    return segments.join(joiner);
  });
}

function isJoinedToNext(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  const nextCode = text.charCodeAt(index + 1);
  if (isHangul(code)) return isHangul(nextCode) || isOtherWordCharacter(nextCode) || text[index + 1] === '(';
  return (
    isHangul(nextCode) && (isOtherWordCharacter(code) || WORD_SUFFIX_CHARACTERS.includes(text.charAt(index)))
  );
}

/** Matches syllables and compatibility jamo. */
function isHangul(code: number): boolean {
  return (code >= 0xac00 && code <= 0xd7a3) || (code >= 0x3131 && code <= 0x318e);
}

function isOtherWordCharacter(code: number): boolean {
  const isDigit = code >= 0x30 && code <= 0x39;
  const isLatinLetter = (code >= 0x41 && code <= 0x5a) || (code >= 0x61 && code <= 0x7a);
  const isHanja = (code >= 0x3400 && code <= 0x9fff) || (code >= 0xf900 && code <= 0xfaff);
  return isDigit || isLatinLetter || isHanja;
}
