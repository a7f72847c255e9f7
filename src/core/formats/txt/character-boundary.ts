import { match } from 'ts-pattern';

import type { TextEncoding } from '../../book';
import { isLowSurrogate } from '../../text/characters';
import type { CodeUnits } from './code-units';

type MultiByteEncoding = 'cp949' | 'shift_jis' | 'euc-jp' | 'gb18030' | 'big5';
type ByteRange = readonly [min: number, max: number];

const UTF8_CONTINUATION_BYTES: ByteRange = [0x80, 0xbf];
const MAX_UTF8_CONTINUATION_COUNT = 3;
const ASCII_DIGITS: ByteRange = [0x30, 0x39];
const EUC_JP_THREE_BYTE_LEAD = 0x8f;

// prettier-ignore
const LEAD_BYTES: Record<MultiByteEncoding, { all: ByteRange[]; common: ByteRange }> = {
  'cp949': { all: [[0x81, 0xfe]], common: [0xa4, 0xc8] },
  'shift_jis': { all: [[0x81, 0x9f], [0xe0, 0xfc]], common: [0x82, 0x98] },
  'euc-jp': { all: [[0x8e, 0x8f], [0xa1, 0xfe]], common: [0xa4, 0xcf] },
  'gb18030': { all: [[0x81, 0xfe]], common: [0xa4, 0xd7] },
  'big5': { all: [[0x81, 0xfe]], common: [0xa4, 0xc6] },
};

/** Returns the first index from `minIndex` where a character starts. `units` may begin inside a character. */
export function findCharacterBoundary(units: CodeUnits, minIndex: number, encoding: TextEncoding): number {
  return match(encoding)
    .with('windows-1252', 'windows-1251', () => minIndex)
    .with('utf-16le', 'utf-16be', () => (isLowSurrogate(units[minIndex] ?? 0) ? minIndex + 1 : minIndex))
    .with('utf-8', () => findUtf8Boundary(units, minIndex))
    .with('cp949', 'shift_jis', 'euc-jp', 'gb18030', 'big5', (multiByteEncoding) =>
      findMultiByteBoundary(units, minIndex, multiByteEncoding),
    )
    .exhaustive();
}

function findUtf8Boundary(bytes: CodeUnits, minIndex: number): number {
  let index = minIndex;
  while (index < minIndex + MAX_UTF8_CONTINUATION_COUNT && isInRange(bytes[index], UTF8_CONTINUATION_BYTES)) {
    index += 1;
  }
  return index;
}

function findMultiByteBoundary(bytes: CodeUnits, minIndex: number, encoding: MultiByteEncoding): number {
  let index = minIndex;
  while (index > 0 && !endsCharacter(bytes[index - 1], encoding)) index -= 1;
  if (index === 0) index = guessFirstLeadIndex(bytes.subarray(0, minIndex), encoding);
  while (index < minIndex) index += getCharacterLength(bytes, index, encoding);
  return index;
}

/** Whether `byte` is always the last one of its character. */
function endsCharacter(byte: number | undefined, encoding: MultiByteEncoding): boolean {
  // The second byte of a four-byte GB18030 sequence is a digit.
  return !isLeadByte(byte, encoding) && !(encoding === 'gb18030' && isInRange(byte, ASCII_DIGITS));
}

/**
 * A run of double-byte characters is valid at both alignments, and its start may be megabytes away.
 * The correct alignment is the one at which more lead bytes are those of common characters.
 */
function guessFirstLeadIndex(bytes: CodeUnits, encoding: MultiByteEncoding): number {
  const { common } = LEAD_BYTES[encoding];
  let evenScore = 0;
  for (let index = 0; index + 1 < bytes.length; index += 2) {
    evenScore += Number(isInRange(bytes[index], common)) - Number(isInRange(bytes[index + 1], common));
  }
  return evenScore >= 0 ? 0 : 1;
}

function getCharacterLength(bytes: CodeUnits, index: number, encoding: MultiByteEncoding): number {
  if (!isLeadByte(bytes[index], encoding)) return 1;
  if (encoding === 'gb18030' && isInRange(bytes[index + 1], ASCII_DIGITS)) return 4;
  return encoding === 'euc-jp' && bytes[index] === EUC_JP_THREE_BYTE_LEAD ? 3 : 2;
}

function isLeadByte(byte: number | undefined, encoding: MultiByteEncoding): boolean {
  return LEAD_BYTES[encoding].all.some((range) => isInRange(byte, range));
}

function isInRange(byte: number | undefined, range: ByteRange): boolean {
  return byte !== undefined && byte >= range[0] && byte <= range[1];
}
