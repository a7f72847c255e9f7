import { TextDecoder } from '@exodus/bytes/encoding.js';

import type { TextEncoding } from '../../book';
import { countOccurrences } from '../../text/characters';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Decodes `bytes`, replacing invalid sequences with U+FFFD. A byte order mark is dropped if `isFileStart`. */
export function decodeRawText(bytes: Uint8Array, encoding: TextEncoding, isFileStart = true): string {
  return new TextDecoder(getWhatwgLabel(encoding), { ignoreBOM: !isFileStart }).decode(bytes);
}

/** Like `decodeRawText`, and replaces each CRLF and CR with LF. */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding, isFileStart = true): string {
  return decodeRawText(bytes, encoding, isFileStart).replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

/** The WHATWG encoding named 'euc-kr' is CP949. */
export function getWhatwgLabel(encoding: TextEncoding): string {
  return encoding === 'cp949' ? 'euc-kr' : encoding;
}

/** Returns the fraction of `text` that is U+FFFD, from 0 to 1. */
export function getReplacementRatio(text: string): number {
  return text.length === 0 ? 0 : countOccurrences(text, REPLACEMENT_CHARACTER) / text.length;
}

export function isUtf16(encoding: TextEncoding): encoding is 'utf-16le' | 'utf-16be' {
  return encoding === 'utf-16le' || encoding === 'utf-16be';
}
