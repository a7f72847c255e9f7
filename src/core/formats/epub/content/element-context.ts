import type { InlineFormat, TextBlockFormat, TextLink } from '../../../text/formatting';
import type { ElementStyle } from './element-style';

const INLINE_FLAGS = ['isBold', 'isItalic', 'isMonospace', 'isSmall'] as const;

/** The computed style of an open element: its own `ElementStyle` on top of what it inherits. */
export interface ElementContext {
  /** What separates the element from the text around it. Not inherited. */
  boundary: 'block' | 'line' | 'none';
  blockFormat: TextBlockFormat;
  /** Null for plain text. */
  inlineFormat: InlineFormat | null;
  isHidden: boolean;
  isPageMarker: boolean;
  joinsBlocks: boolean;
  preservesLineBreaks: boolean;
  hasListMarkers: boolean;
}

export const ROOT_CONTEXT: ElementContext = {
  boundary: 'none',
  blockFormat: { kind: 'body' },
  inlineFormat: null,
  isHidden: false,
  isPageMarker: false,
  joinsBlocks: false,
  preservesLineBreaks: false,
  hasListMarkers: true,
};

export function deriveContext(
  parent: ElementContext,
  style: ElementStyle,
  link: TextLink | null,
): ElementContext {
  // Books hide notes that they expect to open as pop-ups, and a hidden note could not be opened.
  const isHidden = !style.isNote && (parent.isHidden || style.display === 'none');
  const boundary = isHidden ? 'none' : getBoundary(parent, style);
  return {
    boundary,
    blockFormat: style.isBlock ? deriveBlockFormat(parent.blockFormat, style) : parent.blockFormat,
    inlineFormat: deriveInlineFormat(parent.inlineFormat, style, link),
    isHidden,
    isPageMarker: style.isPageMarker ?? parent.isPageMarker,
    joinsBlocks: style.joinsBlocks ?? parent.joinsBlocks,
    preservesLineBreaks: style.preservesLineBreaks ?? parent.preservesLineBreaks,
    hasListMarkers: style.hasListMarkers ?? parent.hasListMarkers,
  };
}

function getBoundary(parent: ElementContext, style: ElementStyle): ElementContext['boundary'] {
  if (!style.isBlock) return style.display === 'block' ? 'line' : 'none';
  if (style.kind === 'heading' || style.kind === 'preformatted') return 'block';
  if (style.display === 'inline') return 'none';
  return parent.joinsBlocks && !style.joinsBlocks ? 'line' : 'block';
}

function deriveBlockFormat(parent: TextBlockFormat, style: ElementStyle): TextBlockFormat {
  if (!style.kind && !style.isIndented && !style.alignment) return parent;
  const format: TextBlockFormat = { kind: style.kind ?? parent.kind };
  if (format.kind === 'heading') format.headingLevel = style.headingLevel ?? parent.headingLevel;

  const alignment = style.alignment ?? parent.alignment ?? 'start';
  if (alignment !== 'start') format.alignment = alignment;

  const minIndentLevel = format.kind === 'verse' && alignment === 'start' ? 1 : 0;
  const indentLevel = Math.max((parent.indentLevel ?? 0) + (style.isIndented ? 1 : 0), minIndentLevel);
  if (indentLevel > 0) format.indentLevel = indentLevel;
  return format;
}

/** Returns `parent` itself if nothing changes, so that adjacent runs of text share one span. */
function deriveInlineFormat(
  parent: InlineFormat | null,
  style: ElementStyle,
  link: TextLink | null,
): InlineFormat | null {
  if (!link && (style.isBold ?? style.isItalic ?? style.isMonospace ?? style.isSmall) === undefined) {
    return parent;
  }
  const format: InlineFormat = {};
  for (const flag of INLINE_FLAGS) {
    if (style[flag] ?? parent?.[flag]) format[flag] = true;
  }
  const effectiveLink = link ?? parent?.link;
  if (effectiveLink) format.link = effectiveLink;
  return Object.keys(format).length > 0 ? format : null;
}
