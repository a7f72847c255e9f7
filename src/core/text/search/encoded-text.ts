import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';

import type { TextEncoding } from '../../book';
import { decodeText, getWhatwgLabel } from '../../formats/txt/decoding';
import { CARRIAGE_RETURN, LINE_FEED, SPACE } from '../characters';
import { filterCp949CharacterStarts, findByteOccurrences, hasTermAt, type EncodedTerm } from './byte-search';
import { hasLetterCase } from './case-folding';
import type { SearchPattern } from './search-pattern';
import { SPACE_CHARACTERS, type SearchableText } from './searchable-text';

const BYTE_VALUE_COUNT = 256;

export type EncodedTextFactory = (bytes: Uint8Array) => SearchableText;

/**
 * Whether the encoded bytes give exactly the matches of the decoded text. In UTF-8 and CP949 each character has
 * one byte sequence, but only ASCII is folded in bytes, and decoding changes line ends, adds U+FFFD and drops a
 * leading U+FEFF.
 */
export function canSearchBytes(pattern: SearchPattern, encoding: TextEncoding): boolean {
  if (pattern.matchesWholeWords || (encoding !== 'utf-8' && encoding !== 'cp949')) return false;
  return pattern.spellings
    .flat()
    .every(({ text }) => !hasLetterCase(text.replace(/[a-z]/g, '')) && !/[\n\uFEFF\uFFFD]/.test(text));
}

/**
 * Returns a function that makes bytes searchable without decoding them, which a phone does slowly.
 * `sampleBytes` shows which byte values are rare in the book.
 */
export function createEncodedTextFactory(
  encoding: TextEncoding,
  sampleBytes: Uint8Array,
): EncodedTextFactory {
  const encodeTerm = createTermEncoder(encoding, sampleBytes);
  const spaces = SPACE_CHARACTERS.flatMap((space) => encodeTerm(space) ?? []);
  const spaceFirstBytes = new Set(spaces.map((space) => space.lowerBytes[0]));

  return (bytes) => ({
    findOccurrences(term) {
      const encodedTerm = encodeTerm(term);
      const starts = encodedTerm ? findByteOccurrences(bytes, encodedTerm) : [];
      return encoding === 'cp949' ? filterCp949CharacterStarts(bytes, starts) : starts;
    },
    getTermLength: (term) => encodeTerm(term)?.lowerBytes.length ?? 0,
    startsWith(term, offset) {
      const encodedTerm = encodeTerm(term);
      return encodedTerm !== null && hasTermAt(bytes, encodedTerm, offset);
    },
    getSpaceLength(offset) {
      if (bytes[offset] === SPACE) return 1;
      if (!spaceFirstBytes.has(bytes[offset])) return 0;
      return spaces.find((space) => hasTermAt(bytes, space, offset))?.lowerBytes.length ?? 0;
    },
    getLineBreakLength(offset) {
      const length = bytes[offset] === CARRIAGE_RETURN ? 1 : 0;
      return bytes[offset + length] === LINE_FEED ? length + 1 : length;
    },
    readText: (start, end) => decodeText(bytes.subarray(start, end), encoding, false),
  });
}

/** The returned function caches its results. It gives null for a term that `encoding` cannot represent. */
function createTermEncoder(
  encoding: TextEncoding,
  sampleBytes: Uint8Array,
): (term: string) => EncodedTerm | null {
  const encodeText: (text: string) => Uint8Array =
    encoding === 'cp949' ? createMultibyteEncoder(getWhatwgLabel(encoding)) : utf8fromString;
  const byteCounts = new Uint32Array(BYTE_VALUE_COUNT);
  sampleBytes.forEach((byte) => (byteCounts[byte] = (byteCounts[byte] ?? 0) + 1));

  function encodeTerm(term: string): EncodedTerm | null {
    try {
      const lowerBytes = encodeText(term);
      const upperBytes = encodeText(term.toUpperCase());
      const counts = Array.from(lowerBytes, (byte) => byteCounts[byte] ?? 0);
      return { lowerBytes, upperBytes, anchorIndex: counts.lastIndexOf(Math.min(...counts)) };
    } catch (error) {
      // The encoders report an unmappable character with a TypeError.
      if (error instanceof TypeError) return null;
      throw error;
    }
  }

  const encodedTerms = new Map<string, EncodedTerm | null>();
  return (term) => {
    let encodedTerm = encodedTerms.get(term);
    if (encodedTerm === undefined) {
      encodedTerm = encodeTerm(term);
      encodedTerms.set(term, encodedTerm);
    }
    return encodedTerm;
  };
}
