import type { OffsetRange } from './positions';

/** The only character on the line of an image or a rule. It is never shown, spoken or exported. */
export const OBJECT_PLACEHOLDER = '\uFFFC';

export interface TextBlockFormat {
  kind: 'body' | 'heading' | 'quote' | 'list-item' | 'verse' | 'preformatted' | 'caption' | 'table-row';
  /** 1 to 6, for a heading. */
  headingLevel?: number;
  /** Nesting depth of the enclosing quotes and lists. */
  indentLevel?: number;
  alignment?: 'center' | 'right';
  /** The bullet or number of a list item. It is drawn before the block, but is not part of its text. */
  marker?: string;
}

export type BlockFormat =
  TextBlockFormat | { kind: 'rule' } | { kind: 'image'; resourcePath: string; description: string };

/** One block of a section. A line feed inside the range is a line break within the block. */
export interface BlockRange extends OffsetRange {
  format: BlockFormat;
}

export interface TextLink {
  /** Opaque to everything but the `TextResources` of the same book. */
  target: string;
  isNoteReference: boolean;
}

export interface InlineFormat {
  isBold?: boolean;
  isItalic?: boolean;
  isMonospace?: boolean;
  /** Smaller type, as for superscripts. */
  isSmall?: boolean;
  link?: TextLink;
  /** A reading of this text (ruby). It is drawn after the text, but is not part of it. */
  annotation?: string;
}

export interface InlineSpan extends OffsetRange {
  format: InlineFormat;
}

/** Text whose only line separator is LF. Both lists are sorted and disjoint; uncovered text is plain. */
export interface FormattedText {
  text: string;
  blocks: readonly BlockRange[];
  spans: readonly InlineSpan[];
}
