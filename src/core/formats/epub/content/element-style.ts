import type { TextBlockFormat } from '../../../text/formatting';
import type { Attributes } from '../container/markup-reader';

/** The part of an element's presentation that survives in the reader's own font and theme. */
export interface ElementStyle {
  /** Set by the tag alone. */
  isBlock?: boolean;
  display?: 'none' | 'block' | 'inline' | 'other';
  kind?: TextBlockFormat['kind'];
  headingLevel?: number;
  isIndented?: boolean;
  alignment?: 'start' | 'center' | 'right';
  /** A top margin large enough to mark a scene break. */
  hasSpaceAbove?: boolean;
  /** Blocks inside the element are lines of one block, as in a stanza or a table row. */
  joinsBlocks?: boolean;
  preservesLineBreaks?: boolean;
  hasListMarkers?: boolean;
  isBold?: boolean;
  isItalic?: boolean;
  isMonospace?: boolean;
  isSmall?: boolean;
  isNote?: boolean;
  /** The element holds a page number of the print edition. */
  isPageMarker?: boolean;
}

const VERSE_STYLE: ElementStyle = { kind: 'verse' };

const TAG_STYLE_GROUPS: [tagNames: string, style: ElementStyle][] = [
  ['address article aside body details div dl fieldset figure footer form header', { isBlock: true }],
  ['hgroup legend main nav p section summary table text', { isBlock: true }],
  ['blockquote', { isBlock: true, kind: 'quote', isIndented: true }],
  ['ol ul', { isBlock: true, isIndented: true }],
  ['li', { isBlock: true, kind: 'list-item' }],
  ['dt', { isBlock: true, isBold: true }],
  ['dd', { isBlock: true, isIndented: true }],
  ['pre', { isBlock: true, kind: 'preformatted', preservesLineBreaks: true, alignment: 'start' }],
  ['caption figcaption', { isBlock: true, kind: 'caption' }],
  ['tr', { isBlock: true, kind: 'table-row', joinsBlocks: true }],
  ['center', { isBlock: true, alignment: 'center' }],
  ['b strong th', { isBold: true }],
  ['cite dfn em i var', { isItalic: true }],
  ['code kbd samp tt', { isMonospace: true }],
  ['sub sup', { isSmall: true }],
  ...[1, 2, 3, 4, 5, 6].map((headingLevel): [string, ElementStyle] => [
    `h${headingLevel}`,
    { isBlock: true, kind: 'heading', headingLevel },
  ]),
];

const TAG_STYLES = new Map(
  TAG_STYLE_GROUPS.flatMap(([tagNames, style]) => tagNames.split(' ').map((name) => [name, style] as const)),
);

/** Conventional class names, `epub:type` values and ARIA roles. */
const SEMANTIC_STYLES: [pattern: RegExp, style: ElementStyle][] = [
  [/\b(?:poem|poetry|z3998:(?:verse|song|hymn))\b/i, VERSE_STYLE],
  [/\b(?:stanza|linegroup)\b/i, { ...VERSE_STYLE, joinsBlocks: true }],
  [/\b(?:foot|end|rear)note\b/i, { isNote: true }],
  [/\b(?:pagenum|pageno)\b/i, { isPageMarker: true }],
];

export function getTagStyle(tagName: string): ElementStyle | undefined {
  return TAG_STYLES.get(tagName);
}

export function getSemanticStyle(tokenList: string): ElementStyle {
  const matchingStyles = SEMANTIC_STYLES.filter(([pattern]) => pattern.test(tokenList));
  return Object.assign({}, ...matchingStyles.map(([, style]) => style));
}

/** Returns the element's `epub:type` and `role` values as one token list, which may be empty. */
export function getSemanticTokens({ 'epub:type': type, role }: Attributes): string {
  return type && role ? `${type} ${role}` : (type ?? role ?? '');
}
