import {
  OBJECT_PLACEHOLDER,
  type BlockFormat,
  type InlineFormat,
  type TextBlockFormat,
} from '../../../text/formatting';
import type { SectionBuffer } from './section-buffer';

const CELL_SEPARATOR = ' | ';
const TAB_REPLACEMENT = '    ';
const MAX_BLANK_LINE_COUNT = 2;
/** A soft hyphen would hide its word from search, and `trim` would turn U+FEFF into a space. */
const RESERVED_CHARACTERS = ['\u00AD', '\uFEFF', OBJECT_PLACEHOLDER];
/** Matches every run of HTML white space but a single space. */
const COLLAPSIBLE_WHITESPACE_PATTERN = /[ \t\n\r]{2,}|[\t\n\r]/g;

/**
 * Applies HTML's rules for white space and line breaks. Separators stay pending until more text follows, so
 * that no line or block starts or ends with one.
 */
export class TextFlow {
  private pendingSeparator = '';
  private pendingBlankLineCount = 0;
  private pendingMarker: string | null = null;
  private isAfterForcedBreak = false;
  /** Whether the current block so far holds only white space that a browser would draw. */
  private isBlankBlock = false;

  constructor(private readonly buffer: SectionBuffer) {}

  appendText(rawText: string, blockFormat: TextBlockFormat, inlineFormat: InlineFormat | null): void {
    // Half of all text nodes are the line feed between two blocks.
    if (rawText === '\n' && !this.buffer.hasOpenBlock()) return;
    const text = removeReservedCharacters(rawText);
    const trimmedText = text.trim();
    if (trimmedText === '') {
      if (this.buffer.hasOpenBlock()) this.requestSpace(text);
      else this.isBlankBlock ||= text.includes('\u00A0') || text.includes('\u3000');
      return;
    }
    const leadingLength = text.length === trimmedText.length ? 0 : text.length - text.trimStart().length;
    this.requestSpace(text.slice(0, leadingLength));
    this.appendRun(collapseHtmlWhitespace(trimmedText), blockFormat, inlineFormat);
    this.requestSpace(text.slice(leadingLength + trimmedText.length));
  }

  /** Appends text whose line breaks are significant. Preformatted text also keeps its spaces. */
  appendLines(rawText: string, blockFormat: TextBlockFormat, inlineFormat: InlineFormat | null): void {
    for (const [index, line] of rawText.replaceAll('\r', '').split('\n').entries()) {
      if (index > 0) this.forceLineBreak();
      if (blockFormat.kind !== 'preformatted') {
        this.appendText(line, blockFormat, inlineFormat);
        continue;
      }
      const text = removeReservedCharacters(line).replaceAll('\t', TAB_REPLACEMENT);
      if (text !== '') this.appendRun(text, blockFormat, inlineFormat);
    }
  }

  /** Appends an image or a rule as a block of its own. */
  appendObject(format: BlockFormat): void {
    this.endBlock();
    this.beginBlock(format);
    this.buffer.appendRun(OBJECT_PLACEHOLDER, null);
    this.endBlock();
  }

  /** Handles `br`. In a sequence, the first ends the line, the second the block, and the rest are blank lines. */
  forceLineBreak(): void {
    if (!this.buffer.hasOpenBlock()) {
      this.pendingBlankLineCount += 1;
      this.isBlankBlock = false;
    } else if (this.isAfterForcedBreak) {
      this.endBlock();
    } else {
      this.pendingSeparator = '\n';
      this.isAfterForcedBreak = true;
    }
  }

  /** Starts a new line, unless a line or a table cell has just started. */
  requestLineBreak(): void {
    if (this.pendingSeparator !== CELL_SEPARATOR) this.pendingSeparator = '\n';
  }

  requestCellSeparator(): void {
    this.pendingSeparator = CELL_SEPARATOR;
    this.isAfterForcedBreak = false;
  }

  requestBlankLine(): void {
    this.pendingBlankLineCount ||= 1;
  }

  /** Sets the list marker of the next block of text. */
  setMarker(marker: string | null): void {
    this.pendingMarker = marker;
  }

  endBlock(): void {
    if (this.isBlankBlock) this.pendingBlankLineCount += 1;
    this.isBlankBlock = false;
    this.buffer.endBlock();
  }

  private requestSpace(whitespace: string): void {
    if (whitespace === '' || this.pendingSeparator !== '') return;
    // The parser reports an entity such as &nbsp; as a text of its own.
    this.pendingSeparator = whitespace === '\u00A0' || whitespace === '\u3000' ? whitespace : ' ';
  }

  private beginBlock(format: BlockFormat): void {
    if (this.pendingBlankLineCount > 0 && !this.buffer.isItemEmpty()) {
      this.buffer.appendSeparator('\n'.repeat(Math.min(this.pendingBlankLineCount, MAX_BLANK_LINE_COUNT)));
    }
    this.pendingBlankLineCount = 0;
    this.isBlankBlock = false;
    this.buffer.beginBlock(format);
  }

  private appendRun(text: string, blockFormat: TextBlockFormat, inlineFormat: InlineFormat | null): void {
    if (!this.buffer.hasOpenBlock()) {
      this.beginBlock(this.pendingMarker ? { ...blockFormat, marker: this.pendingMarker } : blockFormat);
      this.pendingMarker = null;
    } else if (this.pendingSeparator !== '') {
      this.buffer.appendSeparator(this.pendingSeparator);
    }
    this.pendingSeparator = '';
    this.isAfterForcedBreak = false;
    this.buffer.appendRun(text, inlineFormat);
  }
}

function removeReservedCharacters(text: string): string {
  let result = text;
  for (const character of RESERVED_CHARACTERS) {
    if (result.includes(character)) result = result.replaceAll(character, '');
  }
  return result;
}

/** Most text needs no change, and on Hermes `includes` is much faster than a regular expression. */
function collapseHtmlWhitespace(text: string): string {
  const isCollapsible =
    text.includes('\n') || text.includes('  ') || text.includes('\t') || text.includes('\r');
  return isCollapsible ? text.replace(COLLAPSIBLE_WHITESPACE_PATTERN, ' ') : text;
}
