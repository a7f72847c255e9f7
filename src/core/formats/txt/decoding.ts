import { TextDecoder } from '@exodus/bytes/encoding.js';

import type { TextEncoding } from '../../book';
import { countOccurrences } from '../../text/characters';

const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * Decodes `bytes`, replacing invalid sequences with U+FFFD and each line end with LF.
 * A leading byte order mark is dropped only if `isFileStart`.
 */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding, isFileStart = true): string {
  // The WHATWG encoding named 'euc-kr' is CP949.
  const label = encoding === 'cp949' ? 'euc-kr' : encoding;
  const text = new TextDecoder(label, { ignoreBOM: !isFileStart }).decode(bytes);
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

/** Returns the fraction of `text` that is U+FFFD, from 0 to 1. */
export function getReplacementRatio(text: string): number {
  return text.length === 0 ? 0 : countOccurrences(text, REPLACEMENT_CHARACTER) / text.length;
}

export function isUtf16(encoding: TextEncoding): encoding is 'utf-16le' | 'utf-16be' {
  return encoding === 'utf-16le' || encoding === 'utf-16be';
}
