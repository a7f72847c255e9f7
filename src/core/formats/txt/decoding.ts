import { TextDecoder } from '@exodus/bytes/encoding.js';

import type { TextEncoding } from '../../book';
import { countOccurrences } from '../../text/characters';

export const REPLACEMENT_CHARACTER = '\uFFFD';
const MAX_REPLACEMENT_RATIO = 0.01;
const BYTE_ORDER_MARK = '\uFEFF';

/** Creating a decoder costs more than decoding a line. A decoder keeps no state between whole inputs. */
const decoders = new Map<TextEncoding, InstanceType<typeof TextDecoder>>();

/** Decodes `bytes`, replacing invalid sequences with U+FFFD. A byte order mark is dropped if `isFileStart`. */
export function decodeRawText(bytes: Uint8Array, encoding: TextEncoding, isFileStart = true): string {
  const decoder = decoders.get(encoding) ?? new TextDecoder(getWhatwgLabel(encoding), { ignoreBOM: true });
  decoders.set(encoding, decoder);
  const text = decoder.decode(bytes);
  return isFileStart && text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
}

/** Like `decodeRawText`, and replaces each CRLF and CR with LF. */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding, isFileStart = true): string {
  return decodeRawText(bytes, encoding, isFileStart).replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

/** The WHATWG encoding named 'euc-kr' is CP949. */
export function getWhatwgLabel(encoding: TextEncoding): string {
  return encoding === 'cp949' ? 'euc-kr' : encoding;
}

/** Whether so much of `text` is U+FFFD that it was probably decoded with the wrong encoding. */
export function isMisdecodedText(text: string): boolean {
  return countOccurrences(text, REPLACEMENT_CHARACTER) > text.length * MAX_REPLACEMENT_RATIO;
}

export function isUtf16(encoding: TextEncoding): encoding is 'utf-16le' | 'utf-16be' {
  return encoding === 'utf-16le' || encoding === 'utf-16be';
}
