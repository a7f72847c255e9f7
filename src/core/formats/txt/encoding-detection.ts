import { getBOMEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import type { TextEncoding } from '../../book';
import { countOccurrences, isHangulSyllable, LINE_FEED } from '../../text/characters';
import { decodeRawText, decodeText, REPLACEMENT_CHARACTER } from './decoding';

/** chardet makes dozens of passes over its input, so it gets only this many bytes. */
const EXCERPT_BYTES = 4096;
const EXCERPT_CONTEXT_BYTES = 32;
/** A UTF-8 character that the edge of a sample cuts decodes to at most this many U+FFFD. */
const MAX_CUT_CHARACTER_LENGTH = 3;
/** Zero bytes are not counted instead, because that of 가 or 一 suggests the opposite byte order. */
const UTF16_SEPARATORS = ' \r\n、。，';

/** Text in a legacy encoding forms valid UTF-8 sequences by chance, for up to a third of its characters. */
const MAX_INVALID_UTF8_RATIO = 0.5;
/** Allows for characters cut at the edges of samples, and for local damage. */
const MAX_INVALID_RATIO = 0.05;
/** Each list is about 30% of the non-ASCII characters of prose, and a few percent of wrongly decoded text. */
const FREQUENT_SYLLABLES = '이다는에을고하의가지은한그를서도로었나';
const FREQUENT_JAPANESE = 'のにはをたがでてとしいなかるっ、。「」';
const FREQUENT_CHINESE = '的一是了不在人有我他之也大中上，。';
/** CP949 and GB18030 have the same bytes for curly quotes. The earlier entry wins such a tie. */
const FREQUENT_CHARACTERS: readonly (readonly [TextEncoding, string])[] = [
  ['cp949', `${FREQUENT_SYLLABLES}“”‘’…―`],
  ['shift_jis', FREQUENT_JAPANESE],
  ['euc-jp', FREQUENT_JAPANESE],
  ['gb18030', `${FREQUENT_CHINESE}“”‘’…、「」`],
  ['big5', `${FREQUENT_CHINESE}、「」`],
  ['windows-1251', 'оеаи'],
  ['windows-1252', 'çãäöß“”…—'],
];
const MIN_FREQUENT_CHARACTER_RATIO = 0.2;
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

function detectUtf16(samples: readonly Uint8Array[]): TextEncoding | null {
  const countSeparators = (encoding: TextEncoding) =>
    countCharacters(samples.map((sample) => decodeRawText(sample, encoding)).join(''), UTF16_SEPARATORS);
  const littleEndianCount = countSeparators('utf-16le');
  const bigEndianCount = countSeparators('utf-16be');
  const byteCount = samples.reduce((sum, sample) => sum + sample.length, 0);
  // A stray zero byte in 8-bit text can also follow a space.
  if (Math.abs(littleEndianCount - bigEndianCount) < Math.max(2, byteCount / 1000)) return null;
  return littleEndianCount > bigEndianCount ? 'utf-16le' : 'utf-16be';
}

function detectLegacyEncoding(excerpt: Uint8Array): TextEncoding {
  if (!hasPairedHighBytes(excerpt)) return detectWithChardet(excerpt) ?? 'windows-1252';
  if (isKoreanInCp949(excerpt)) return 'cp949';
  return detectByFrequentCharacters(excerpt) ?? detectWithChardet(excerpt) ?? 'cp949';
}

/** Decides what chardet cannot: a few words, and English whose only other characters are punctuation. */
function detectByFrequentCharacters(excerpt: Uint8Array): TextEncoding | undefined {
  const ratios = FREQUENT_CHARACTERS.map(([encoding, characters]) => {
    const text = decodeText(excerpt, encoding);
    return getInvalidRatio(text) > MAX_INVALID_RATIO ? 0 : getNonAsciiRatio(text, characters);
  });
  const maxRatio = Math.max(...ratios, MIN_FREQUENT_CHARACTER_RATIO);
  return FREQUENT_CHARACTERS[ratios.indexOf(maxRatio)]?.[0];
}

function detectWithChardet(excerpt: Uint8Array): TextEncoding | undefined {
  const isValidEncoding = (encoding: TextEncoding) =>
    getInvalidRatio(decodeText(excerpt, encoding)) <= MAX_INVALID_RATIO;
  return analyse(excerpt)
    .filter(({ confidence }) => confidence > CHARDET_BASE_CONFIDENCE)
    .flatMap(({ name }) => ENCODING_BY_CHARDET_NAME[name] ?? [])
    .find(isValidEncoding);
}

/** chardet is unreliable on short input, and knows only the 2,350 syllables of EUC-KR. */
function isKoreanInCp949(excerpt: Uint8Array): boolean {
  const text = decodeText(excerpt, 'cp949');
  if (getNonAsciiRatio(text, FREQUENT_SYLLABLES) >= MIN_FREQUENT_SYLLABLE_RATIO) return true;

  // Shift_JIS text also decodes to Hangul, but to the rare syllables whose lead bytes are below 0xA1.
  const rareLeadCount = excerpt.filter((byte) => isNonAscii(byte) && byte < 0xa1).length;
  return (
    countCodeUnits(text, isHangulSyllable) - rareLeadCount >=
    countCodeUnits(text, isNonAscii) * MIN_COMMON_SYLLABLE_RATIO
  );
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

function getInvalidRatio(text: string): number {
  return getNonAsciiRatio(text, REPLACEMENT_CHARACTER);
}

/** Returns the fraction of the non-ASCII characters of `text` that are among `characters`. */
function getNonAsciiRatio(text: string, characters: string): number {
  const count = countCharacters(text, characters);
  return count === 0 ? 0 : count / countCodeUnits(text, isNonAscii);
}

function countCharacters(text: string, characters: string): number {
  return [...characters].reduce((sum, character) => sum + countOccurrences(text, character), 0);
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
