import { getBOMEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import type { TextEncoding } from '../../book';
import type { ByteSource } from '../../ports/files';
import { CARRIAGE_RETURN, countOccurrences, isHangulSyllable, LINE_FEED, SPACE } from '../../text/characters';
import { decodeText, REPLACEMENT_CHARACTER } from './decoding';
import { readFileSamples } from './file-samples';

/** chardet makes dozens of passes over its input, so it gets only this many bytes. */
const EXCERPT_BYTES = 4096;
const EXCERPT_CONTEXT_BYTES = 32;
/** A UTF-8 character that the edge of a sample cuts decodes to at most this many U+FFFD. */
const MAX_CUT_CHARACTER_LENGTH = 3;

/** Text in a legacy encoding forms valid UTF-8 sequences by chance, for up to a third of its characters. */
const MAX_INVALID_UTF8_RATIO = 0.5;
/** Allows for characters cut at the edges of samples, and for local damage. */
const MAX_INVALID_RATIO = 0.05;
/** About 30% of the syllables in Korean prose, and about 1% when another encoding is read as CP949. */
const FREQUENT_SYLLABLES = [...'이다는에을고하의가지은한그를서도로었나'];
const MIN_FREQUENT_SYLLABLE_RATIO = 0.1;
const MIN_COMMON_SYLLABLE_RATIO = 0.9;
/** chardet gives this confidence to any multi-byte encoding in which a short input is merely valid. */
const CHARDET_BASE_CONFIDENCE = 10;

const ENCODING_BY_CHARDET_NAME: Partial<Record<string, TextEncoding>> = {
  'EUC-KR': 'cp949',
  Shift_JIS: 'shift_jis',
  'EUC-JP': 'euc-jp',
  GB18030: 'gb18030',
  Big5: 'big5',
  'windows-1251': 'windows-1251',
  'windows-1252': 'windows-1252',
  'ISO-8859-1': 'windows-1252',
};

/** Detects the encoding of a text file from a bounded number of bytes. */
export async function detectEncoding(file: ByteSource): Promise<TextEncoding> {
  return detectSampleEncoding(await readFileSamples(file));
}

/** `samples` is the result of `readFileSamples`. */
export function detectSampleEncoding(samples: readonly Uint8Array[]): TextEncoding {
  const unicodeEncoding = getBOMEncoding(samples[0] ?? new Uint8Array()) ?? detectUtf16(samples);
  if (unicodeEncoding) return unicodeEncoding;
  const utf8Text = samples
    .map((sample) => decodeText(sample, 'utf-8'))
    .map((text) =>
      samples.length > 1 ? text.slice(MAX_CUT_CHARACTER_LENGTH, -MAX_CUT_CHARACTER_LENGTH) : text,
    )
    .join('\n');
  if (getInvalidRatio(utf8Text) <= MAX_INVALID_UTF8_RATIO) return 'utf-8';
  return detectLegacyEncoding(extractNonAsciiExcerpt(samples));
}

/** Counts only spaces and line ends, because the zero byte of 가 or 一 suggests the opposite byte order. */
function detectUtf16(samples: readonly Uint8Array[]): TextEncoding | null {
  const isSeparator = (byte?: number) => byte === SPACE || byte === LINE_FEED || byte === CARRIAGE_RETURN;
  let littleEndianCount = 0;
  let bigEndianCount = 0;
  let byteCount = 0;
  for (const sample of samples) {
    byteCount += sample.length;
    for (let index = sample.indexOf(0); index >= 0; index = sample.indexOf(0, index + 1)) {
      if (index % 2 === 1 && isSeparator(sample[index - 1])) littleEndianCount += 1;
      if (index % 2 === 0 && isSeparator(sample[index + 1])) bigEndianCount += 1;
    }
  }
  // A stray zero byte in 8-bit text can also follow a space.
  if (Math.abs(littleEndianCount - bigEndianCount) < Math.max(2, byteCount / 2000)) return null;
  return littleEndianCount > bigEndianCount ? 'utf-16le' : 'utf-16be';
}

function detectLegacyEncoding(excerpt: Uint8Array): TextEncoding {
  if (isKoreanInCp949(excerpt)) return 'cp949';
  const isValidEncoding = (encoding: TextEncoding) =>
    getInvalidRatio(decodeText(excerpt, encoding)) <= MAX_INVALID_RATIO;
  const detectedEncoding = analyse(excerpt)
    .filter(({ confidence }) => confidence > CHARDET_BASE_CONFIDENCE)
    .flatMap(({ name }) => ENCODING_BY_CHARDET_NAME[name] ?? [])
    .find(isValidEncoding);
  return detectedEncoding ?? (hasPairedHighBytes(excerpt) ? 'cp949' : 'windows-1252');
}

/** chardet is unreliable on short input, and knows only the 2,350 syllables of EUC-KR. */
function isKoreanInCp949(excerpt: Uint8Array): boolean {
  if (!hasPairedHighBytes(excerpt)) return false;
  const text = decodeText(excerpt, 'cp949');
  const nonAsciiCount = countCodeUnits(text, isNonAscii);
  const frequentCount = FREQUENT_SYLLABLES.reduce(
    (sum, syllable) => sum + countOccurrences(text, syllable),
    0,
  );
  if (frequentCount >= nonAsciiCount * MIN_FREQUENT_SYLLABLE_RATIO) return true;

  // Shift_JIS text also decodes to Hangul, but to the rare syllables whose lead bytes are below 0xA1.
  const rareLeadCount = excerpt.filter((byte) => isNonAscii(byte) && byte < 0xa1).length;
  return countCodeUnits(text, isHangulSyllable) - rareLeadCount >= nonAsciiCount * MIN_COMMON_SYLLABLE_RATIO;
}

/** Western text has mostly isolated non-ASCII bytes, which CP949 would merge with the next letter. */
function hasPairedHighBytes(bytes: Uint8Array): boolean {
  const pairCount = bytes.filter(
    (byte, index) => isNonAscii(byte) && isNonAscii(bytes[index + 1] ?? 0),
  ).length;
  return pairCount * 3 >= bytes.filter(isNonAscii).length;
}

/** Joins the text around the first non-ASCII bytes of the samples, because ASCII fits every encoding. */
function extractNonAsciiExcerpt(samples: readonly Uint8Array[]): Uint8Array {
  const parts = samples.flatMap((sample, sampleIndex) => {
    // A character ends at any ASCII byte, so the text after the first one is aligned.
    const alignedSample =
      sampleIndex === 0 ? sample : sample.subarray(sample.findIndex((byte) => !isNonAscii(byte)) + 1);
    const firstIndex = alignedSample.findIndex(isNonAscii);
    return firstIndex < 0 ? [] : [alignedSample.subarray(Math.max(firstIndex - EXCERPT_CONTEXT_BYTES, 0))];
  });
  const partBytes = Math.floor(EXCERPT_BYTES / parts.length);
  return Uint8Array.from(parts.flatMap((part) => [...part.subarray(0, partBytes), LINE_FEED]));
}

/** Returns the fraction of the non-ASCII characters of `text` that are U+FFFD. */
function getInvalidRatio(text: string): number {
  const invalidCount = countOccurrences(text, REPLACEMENT_CHARACTER);
  return invalidCount === 0 ? 0 : invalidCount / countCodeUnits(text, isNonAscii);
}

function countCodeUnits(text: string, predicate: (codeUnit: number) => boolean): number {
  let count = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (predicate(text.charCodeAt(index))) count += 1;
  }
  return count;
}

function isNonAscii(codeUnit: number): boolean {
  return codeUnit >= 0x80;
}
