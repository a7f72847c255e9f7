import type { Handler } from 'htmlparser2';

import { AppError } from '../../../errors';
import { decodePercentEscapes, getImagePath } from '../container/hrefs';
import { collapseWhitespace, getLocalName, hasToken, type Attributes } from '../container/markup-reader';
import { deriveContext, ROOT_CONTEXT, type ElementContext } from './element-context';
import type { ElementStyle } from './element-style';
import { createLink, inferNoteReference } from './links';
import { ListCounter } from './list-counter';
import type { Anchor, SectionBuffer } from './section-buffer';
import { StyleResolver, type StyleSheetFinder } from './style-resolver';
import { parseStyleSheet } from './style-sheet';
import { TextFlow } from './text-flow';

/** A tag left unclosed in every paragraph of a long book nests deeply. The limit bounds memory. */
const MAX_ELEMENT_DEPTH = 200_000;
const MAX_STYLE_ELEMENT_LENGTH = 256 * 1024;
const MAX_ANNOTATION_LENGTH = 100;
/** Longer text in a page marker is prose that the book has marked up wrongly. */
const MAX_PAGE_LABEL_LENGTH = 12;
/** Elements whose text is not part of the book's text. `case` is the unsupported branch of `epub:switch`. */
const NON_CONTENT_TAGS = new Set(
  'annotation annotation-xml case desc iframe metadata rp rt script style template title'.split(' '),
);
/** An image of a single character: a rare ideograph or a decorated initial. */
const GLYPH_IMAGE_CLASS_PATTERN = /gaiji|drop-?cap|initial/i;

interface OpenElement {
  name: string;
  scope: string;
  context: ElementContext;
  anchor: Anchor | null;
}

const ROOT_ELEMENT: OpenElement = { name: '', scope: '', context: ROOT_CONTEXT, anchor: null };
const HIDDEN_STYLE: ElementStyle = { display: 'none' };

/**
 * Converts the parser events of the content document at `path` to formatted text in `buffer`.
 * Stored positions and edits are offsets into that text, so any change to it needs a data migration.
 */
export class ContentHandler implements Partial<Handler> {
  private readonly flow: TextFlow;
  private readonly styles: StyleResolver;
  private readonly lists = new ListCounter();
  private readonly ancestors: OpenElement[] = [];
  private element = ROOT_ELEMENT;
  /** The text of the open `style` or `rt` element. */
  private capturedText: string | null = null;

  constructor(
    private readonly path: string,
    private readonly buffer: SectionBuffer,
    findStyleSheet: StyleSheetFinder,
  ) {
    this.flow = new TextFlow(buffer);
    this.styles = new StyleResolver(findStyleSheet);
  }

  onopentag(qualifiedName: string, attributes: Attributes): void {
    if (this.ancestors.length >= MAX_ELEMENT_DEPTH) {
      throw new AppError('corrupt-file', `element depth in "${this.path}" exceeds ${MAX_ELEMENT_DEPTH}`);
    }
    const name = getLocalName(qualifiedName);
    const { style, scope } = this.styles.resolveStyle(name, attributes, this.element.scope);
    const link = name === 'a' ? createLink(this.path, attributes) : null;
    const context = deriveContext(
      this.element.context,
      NON_CONTENT_TAGS.has(name) ? HIDDEN_STYLE : style,
      link,
    );
    this.applyBoundary(context);
    if (style.hasSpaceAbove && context.boundary === 'block') this.flow.requestBlankLine();

    if (name === 'a' && attributes.name) this.buffer.beginAnchor(decodePercentEscapes(attributes.name));
    const anchor = attributes.id ? this.buffer.beginAnchor(decodePercentEscapes(attributes.id)) : null;
    this.ancestors.push(this.element);
    this.element = { name, scope, context, anchor };
    this.handleStartTag(name, attributes, context);
  }

  ontext(text: string): void {
    if (this.capturedText !== null) {
      if (this.capturedText.length < MAX_STYLE_ELEMENT_LENGTH) this.capturedText += text;
      return;
    }
    const { context } = this.element;
    if (context.isHidden || (context.isPageMarker && isPageLabel(text))) return;
    const inlineFormat = inferNoteReference(context.inlineFormat, text);
    if (context.preservesLineBreaks) this.flow.appendLines(text, context.blockFormat, inlineFormat);
    else this.flow.appendText(text, context.blockFormat, inlineFormat);
  }

  /** The parser balances the tags, so each call closes the innermost open element. */
  onclosetag(): void {
    const { name, context, anchor } = this.element;
    this.element = this.ancestors.pop() ?? ROOT_ELEMENT;
    this.handleEndTag(name);
    if (anchor) this.buffer.endAnchor(anchor);
    this.applyBoundary(context);
  }

  private applyBoundary({ boundary }: ElementContext): void {
    if (boundary === 'block') this.flow.endBlock();
    else if (boundary === 'line') this.flow.requestLineBreak();
  }

  private handleStartTag(name: string, attributes: Attributes, context: ElementContext): void {
    if (name === 'style' || name === 'rt') this.capturedText = '';
    else if (name === 'ol' || name === 'ul') this.lists.beginList(name, attributes);
    else if (context.isHidden) return;
    else if (name === 'br') this.flow.forceLineBreak();
    else if (name === 'hr') this.flow.appendObject({ kind: 'rule' });
    else if (name === 'img' || name === 'image') this.appendImage(attributes, context);
    else if (name === 'td' || name === 'th') this.flow.requestCellSeparator();
    else if (name === 'li' && context.hasListMarkers) this.flow.setMarker(this.lists.takeMarker(attributes));
    else if (name === 'link' && attributes.href && !hasToken(attributes.rel, 'alternate')) {
      this.styles.linkSheet(this.path, attributes.href);
    }
  }

  private handleEndTag(name: string): void {
    if (name === 'ol' || name === 'ul') this.lists.endList();
    else if (name === 'li') this.flow.setMarker(null);
    else if (name === 'style') this.styles.addSheet(this.path, parseStyleSheet(this.takeCapturedText()));
    else if (name === 'rt') {
      const annotation = collapseWhitespace(this.takeCapturedText()).slice(0, MAX_ANNOTATION_LENGTH);
      if (annotation !== '' && !this.element.context.isHidden) this.buffer.annotateLastRun(annotation);
    }
  }

  private takeCapturedText(): string {
    const text = this.capturedText ?? '';
    this.capturedText = null;
    return text;
  }

  private appendImage(attributes: Attributes, { blockFormat, inlineFormat }: ElementContext): void {
    const description = collapseWhitespace(attributes.alt ?? '');
    // Images are blocks, so one that stands for a character or a note reference would split its sentence.
    if (inlineFormat?.link?.isNoteReference) {
      this.flow.appendText('*', blockFormat, inlineFormat);
    } else if (description !== '' && GLYPH_IMAGE_CLASS_PATTERN.test(attributes.class ?? '')) {
      this.flow.appendText(description, blockFormat, inlineFormat);
    } else {
      this.flow.appendObject({
        kind: 'image',
        resourcePath: getImagePath(this.path, attributes),
        description,
      });
    }
  }
}

function isPageLabel(text: string): boolean {
  return text.trim().length <= MAX_PAGE_LABEL_LENGTH;
}
