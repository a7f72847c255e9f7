import type { TextEncoding } from '../../book';
import { CARRIAGE_RETURN, LINE_FEED } from '../../text/characters';
import { isUtf16 } from './decoding';

/** Bytes, or 16-bit code units for UTF-16. */
export type CodeUnits = Uint8Array | Uint16Array;

export function toCodeUnits(bytes: Uint8Array, encoding: TextEncoding): CodeUnits {
  if (!isUtf16(encoding)) return bytes;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const isLittleEndian = encoding === 'utf-16le';
  return new Uint16Array(bytes.length >> 1).map((_, index) => view.getUint16(index * 2, isLittleEndian));
}

/**
 * Returns a function that gives the index after the first LF, CR or CRLF from `fromIndex`, or Infinity if
 * there is none. Call it with ascending indexes.
 */
export function createLineFinder(units: CodeUnits): (fromIndex: number) => number {
  let lineFeedIndex = -1;
  let carriageReturnIndex = -1;
  return (fromIndex) => {
    if (lineFeedIndex < fromIndex) lineFeedIndex = findCodeUnit(units, LINE_FEED, fromIndex);
    if (carriageReturnIndex < fromIndex)
      carriageReturnIndex = findCodeUnit(units, CARRIAGE_RETURN, fromIndex);
    return (carriageReturnIndex + 1 < lineFeedIndex ? carriageReturnIndex : lineFeedIndex) + 1;
  };
}

/** Returns Infinity if `codeUnit` is not found. */
export function findCodeUnit(units: CodeUnits, codeUnit: number, fromIndex: number): number {
  const index = units.indexOf(codeUnit, fromIndex);
  return index < 0 ? Infinity : index;
}
