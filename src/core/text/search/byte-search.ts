import { decodeText } from '../../formats/txt/decoding';

export interface EncodedTerm {
  /** These differ only at ASCII letters. A CP949 trail byte can look like a letter, but has no case. */
  lowerBytes: Uint8Array;
  upperBytes: Uint8Array;
  /** The index of the term's rarest byte. The native `indexOf` looks for it, so few positions are compared. */
  anchorIndex: number;
}

export function findByteOccurrences(bytes: Uint8Array, term: EncodedTerm): number[] {
  const { anchorIndex } = term;
  const lowerByte = term.lowerBytes[anchorIndex] as number;
  const upperByte = term.upperBytes[anchorIndex] as number;
  let lowerOffset = bytes.indexOf(lowerByte, anchorIndex);
  let upperOffset = upperByte === lowerByte ? -1 : bytes.indexOf(upperByte, anchorIndex);

  const isSingleByte = term.lowerBytes.length === 1;
  const starts: number[] = [];
  while (lowerOffset >= 0 || upperOffset >= 0) {
    const isUpperNext = upperOffset >= 0 && (upperOffset < lowerOffset || lowerOffset < 0);
    const start = (isUpperNext ? upperOffset : lowerOffset) - anchorIndex;
    if (isSingleByte || hasTermAt(bytes, term, start)) starts.push(start);
    if (isUpperNext) upperOffset = bytes.indexOf(upperByte, upperOffset + 1);
    else lowerOffset = bytes.indexOf(lowerByte, lowerOffset + 1);
  }
  return starts;
}

export function hasTermAt(
  bytes: Uint8Array,
  { lowerBytes, upperBytes }: EncodedTerm,
  offset: number,
): boolean {
  for (let index = lowerBytes.length - 1; index >= 0; index -= 1) {
    const byte = bytes[offset + index];
    if (byte !== lowerBytes[index] && byte !== upperBytes[index]) return false;
  }
  return true;
}

/**
 * Drops the ascending `offsets` of trail bytes. A character ends at every byte that cannot be a lead byte, so an
 * offset starts a character if an even number of possible lead bytes precedes it.
 */
export function filterCp949CharacterStarts(bytes: Uint8Array, offsets: readonly number[]): number[] {
  let knownStart = 0;
  return offsets.filter((offset) => {
    let runStart = offset;
    for (; runStart > knownStart; runStart -= 1) {
      const byte = bytes[runStart - 1] as number;
      if (byte < 0x81 || byte > 0xfe) break;
    }
    knownStart = offset - ((offset - runStart) % 2);
    return knownStart === offset || isAsciiAfterInvalidLead(bytes, offset);
  });
}

function isAsciiAfterInvalidLead(bytes: Uint8Array, offset: number): boolean {
  const isAscii = (bytes[offset] as number) < 0x80;
  return isAscii && decodeText(bytes.subarray(offset - 1, offset + 1), 'cp949').length === 2;
}
