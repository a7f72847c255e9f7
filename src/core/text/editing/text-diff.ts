import { diffArrays } from 'diff';

import { isLowSurrogate } from '../characters';
import type { TextChange } from '../working-text';

/** Bounds the quadratic cost of the comparison. Texts that differ by more tokens yield a single change. */
const MAX_DIFFERING_TOKEN_COUNT = 600;

/** A digit, a letter of an alphabet or a Hangul syllable. Han and kana have no word spaces, so each stands alone. */
export const WORD_CHARACTER = /[0-9A-Za-z\u00C0-\u1FFF\uAC00-\uD7A3]/;
const TOKEN_PATTERN = new RegExp(`${WORD_CHARACTER.source}+|[^]`, 'gu');

/** Returns the small, separate changes that turn `oldText` into `newText`. */
export function diffTexts(oldText: string, newText: string): TextChange[] {
  const parts = diffArrays(splitTokens(oldText), splitTokens(newText), {
    maxEditLength: MAX_DIFFERING_TOKEN_COUNT,
  });
  if (!parts) return [trimChange(oldText, { start: 0, end: oldText.length, newText })];

  const changes: TextChange[] = [];
  let offset = 0;
  for (const { value, added, removed } of parts) {
    const text = value.join('');
    const end = added ? offset : offset + text.length;
    if (added || removed) {
      const touchingChange = changes.at(-1)?.end === offset ? changes.pop() : undefined;
      changes.push({
        start: touchingChange?.start ?? offset,
        end,
        newText: (touchingChange?.newText ?? '') + (added ? text : ''),
      });
    }
    offset = end;
  }
  return changes.map((change) => trimChange(oldText, change));
}

/** Narrows `change` to the characters of `text` that it alters. It never splits a surrogate pair. */
export function trimChange(text: string, { start, end, newText }: TextChange): TextChange {
  const maxCommonLength = Math.min(end - start, newText.length);

  let prefixLength = 0;
  while (prefixLength < maxCommonLength && text[start + prefixLength] === newText[prefixLength]) {
    prefixLength += 1;
  }
  if (prefixLength > 0 && isLowSurrogate(text.charCodeAt(start + prefixLength))) prefixLength -= 1;

  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    text[end - 1 - suffixLength] === newText[newText.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  if (suffixLength > 0 && isLowSurrogate(text.charCodeAt(end - suffixLength))) suffixLength -= 1;

  return {
    start: start + prefixLength,
    end: end - suffixLength,
    newText: newText.slice(prefixLength, newText.length - suffixLength),
  };
}

export function isEmptyChange({ start, end, newText }: TextChange): boolean {
  return start === end && newText === '';
}

function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}
