import { CARRIAGE_RETURN, LINE_FEED, SPACE } from '../../../text/characters';
import type { OffsetRange } from '../../../text/positions';
import { countCp949Characters } from '../cp949-counting';
import { decodeText } from '../decoding';
import type { LineFilter } from './line-filter';

const CONTEXT_LENGTH = 80;
const CP949_CONTEXT_BYTES = 96;
const DIGIT_PATTERN = /[0-9０-９]/;
const CP949_IDEOGRAPHIC_SPACE_BYTE = 0xa1;

export interface LineContext {
  /** The character offset of the line's text in its section. */
  offset: number;
  /** The fraction of the section that precedes the line. */
  sectionFraction: number;
  textBefore: string;
  textAfter: string;
}

/** A line that passed the `LineFilter`. */
export interface ScannedLine {
  /** Trimmed. */
  text: string;
  /** Costly, so it is called only for likely headings, in the order of their lines. */
  readContext(): LineContext;
}

export function* scanTextLines(sectionText: string, filter: LineFilter): Generator<ScannedLine> {
  let nextLineStart = 0;
  let isPreviousLineBlank = true;
  for (const rawLine of sectionText.split('\n')) {
    const lineStart = nextLineStart;
    nextLineStart += rawLine.length + 1;
    const text = rawLine.trim();
    const followsBlankLine = isPreviousLineBlank;
    isPreviousLineBlank = text === '';
    if (text === '') continue;
    const lineClass = filter.classifyLine(
      text.charCodeAt(0),
      text.charCodeAt(text.length - 1),
      text.length,
      followsBlankLine,
    );
    if (lineClass === 'possible' || (lineClass === 'needs-digit' && DIGIT_PATTERN.test(text))) {
      const offset = lineStart + rawLine.indexOf(text);
      const end = offset + text.length;
      const readContext = () => ({
        offset,
        sectionFraction: offset / sectionText.length,
        textBefore: sectionText.slice(Math.max(offset - CONTEXT_LENGTH, 0), offset),
        textAfter: sectionText.slice(end, end + CONTEXT_LENGTH),
      });
      yield { text, readContext };
    }
  }
}

/** Like `scanTextLines`, but decodes only the lines that pass `filter`. */
export function* scanCp949Lines(bytes: Uint8Array, filter: LineFilter): Generator<ScannedLine> {
  const decodeRange = (start: number, end: number) =>
    decodeText(bytes.subarray(Math.max(start, 0), end), 'cp949');
  let countedBytes = 0;
  let countedCharacters = 0;
  for (const { start, end } of filterCp949Lines(bytes, filter)) {
    const rawText = decodeRange(start, end);
    const text = rawText.trimEnd();
    const readContext = () => {
      countedCharacters += countCp949Characters(bytes.subarray(countedBytes, start));
      countedBytes = start;
      return {
        offset: countedCharacters,
        sectionFraction: start / bytes.length,
        textBefore: decodeRange(start - CP949_CONTEXT_BYTES, start),
        textAfter: rawText.slice(text.length) + decodeRange(end, end + CP949_CONTEXT_BYTES),
      };
    };
    // A lone CR in a file of LFs makes several lines of the range.
    if (!text.includes('\n')) yield { text, readContext };
  }
}

/** Yields the byte ranges, without surrounding white space, of the lines that pass `filter`. */
function* filterCp949Lines(bytes: Uint8Array, filter: LineFilter): Generator<OffsetRange> {
  const byteCount = bytes.length;
  const lineEndByte = bytes.includes(LINE_FEED) ? LINE_FEED : CARRIAGE_RETURN;
  let start = 0;
  let followsBlankLine = true;
  while (start < byteCount) {
    const firstByte = bytes[start] as number;
    if (firstByte <= SPACE) {
      if (firstByte === lineEndByte) followsBlankLine = true;
      start += 1;
    } else if (firstByte === CP949_IDEOGRAPHIC_SPACE_BYTE && bytes[start + 1] === firstByte) {
      start += 2;
    } else {
      const lineEndIndex = bytes.indexOf(lineEndByte, start);
      const lineEnd = lineEndIndex < 0 ? byteCount : lineEndIndex;
      let end = lineEnd;
      while ((bytes[end - 1] as number) <= SPACE) end -= 1;
      const lastCodeUnit = decodeCodeUnit(bytes, (bytes[end - 1] as number) < 0x80 ? end - 1 : end - 2);
      const lineClass = filter.classifyLine(
        decodeCodeUnit(bytes, start),
        lastCodeUnit,
        (end - start) >> 1,
        followsBlankLine,
      );
      if (lineClass !== 'prose' && (lineClass === 'possible' || hasDigit(bytes, start, end)))
        yield { start, end };
      followsBlankLine = false;
      start = lineEnd + 1;
    }
  }
}

function hasDigit(bytes: Uint8Array, start: number, end: number): boolean {
  for (let index = start; index < end; index += 1) {
    const byte = bytes[index] as number;
    if (byte >= 0x80) {
      index += 1;
      // The full-width digits are A3B0 to A3B9.
      if (byte === 0xa3 && (bytes[index] as number) >> 4 === 0xb) return true;
    } else if (byte >= 0x30 && byte <= 0x39) {
      return true;
    }
  }
  return false;
}

/** UTF-16 code units, indexed by their one or two CP949 bytes. */
const codeUnitCache = new Uint16Array(2 ** 16);

function decodeCodeUnit(bytes: Uint8Array, index: number): number {
  const firstByte = bytes[index] as number;
  const code = firstByte < 0x80 ? firstByte : (firstByte << 8) | (bytes[index + 1] as number);
  return (codeUnitCache[code] ||= decodeText(bytes.subarray(index, index + 2), 'cp949').charCodeAt(0));
}
