import type { InlineFormat, TextLink } from '../../../text/formatting';
import { formatLinkTarget, resolveHref } from '../container/hrefs';
import type { Attributes } from '../container/markup-reader';
import { getSemanticTokens } from './element-style';

const NOTE_REFERENCE_TOKEN_PATTERN = /note-?ref|footnote|endnote|fnanchor|fnref/i;
/** Such as "[1]", "(a)", "12)", "주3" and "*". A bare number is as likely a chapter or page number. */
const NOTE_LABEL_PATTERN = /^(?:[[(](?:주 ?)?\w{1,4}[\])]|\d{1,4}\)|주 ?\d{1,4}\)?|[*†‡※]{1,3}\d{0,4})$/;

/** Returns the link of an `a` element, or null if it has no target in the book and so is plain text. */
export function createLink(documentPath: string, attributes: Attributes): TextLink | null {
  const target = attributes.href ? resolveHref(documentPath, attributes.href) : null;
  if (!target) return null;
  const tokens = `${getSemanticTokens(attributes)} ${attributes.class ?? ''}`;
  return { target: formatLinkTarget(target), isNoteReference: NOTE_REFERENCE_TOKEN_PATTERN.test(tokens) };
}

/** EPUB 2 has no markup for notes, so a link counts as a note reference if its `text` looks like one. */
export function inferNoteReference(format: InlineFormat | null, text: string): InlineFormat | null {
  if (!format?.link || format.link.isNoteReference) return format;
  if (!format.isSmall && !NOTE_LABEL_PATTERN.test(text.trim())) return format;
  return { ...format, link: { ...format.link, isNoteReference: true } };
}
