import { isLowSurrogate } from './characters';
import { OBJECT_PLACEHOLDER } from './formatting';

const SEPARATOR_PATTERN = new RegExp(`[\\s\\0-\\x1F\\x7F-\\x9F${OBJECT_PLACEHOLDER}]+`, 'g');

/** Returns the start of `text` as one line of at most `maxLength` characters, with an ellipsis if it was cut. */
export function createExcerpt(text: string, maxLength: number): string {
  const line = text.replace(SEPARATOR_PATTERN, ' ').trim();
  if (line.length <= maxLength) return line;
  const end = isLowSurrogate(line.charCodeAt(maxLength - 1)) ? maxLength - 2 : maxLength - 1;
  return `${line.slice(0, end).trimEnd()}…`;
}
