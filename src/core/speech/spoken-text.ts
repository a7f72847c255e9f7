/** Hanja in brackets directly after a Hangul word, as in 무정(無情). */
const HANJA_GLOSS_PATTERN =
  /([가-힣]) ?[(（[〔][\u3400-\u9FFF\uF900-\uFAFF\u{20000}-\u{2FA1F} ,·ㆍ]+[)）\]〕]/gu;
/** Engines read decoration such as "===== 1화 =====" or "_very_" out by the name of each symbol. */
const DECORATION_PATTERN = /[_*\u2500-\u25FF★☆※]+|[-=+#~^<>|]{3,}/g;

/** Returns the text that the engine receives for a sentence. */
export function getSpokenText(sentenceText: string, skipHanjaGlosses: boolean): string {
  const text = skipHanjaGlosses ? sentenceText.replace(HANJA_GLOSS_PATTERN, '$1') : sentenceText;
  return text.replace(DECORATION_PATTERN, ' ').replace(/\s+/g, ' ').trim();
}
