import { TextDecoder } from '@exodus/bytes/encoding.js';

import type { TextEncoding } from '../../book';

/** Decodes `bytes`, replacing invalid sequences with U+FFFD and each line end with LF. */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding): string {
  // The WHATWG encoding named 'euc-kr' is CP949.
  const label = encoding === 'cp949' ? 'euc-kr' : encoding;
  return new TextDecoder(label).decode(bytes).replace(/\r\n?/g, '\n');
}
