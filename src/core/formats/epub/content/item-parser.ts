import type { Parser } from 'htmlparser2';

import { LIMITS } from '../../../limits';
import type { ByteSource } from '../../../ports/files';
import { isSvgPath } from '../container/hrefs';
import { createMarkupParser, MARKUP_CHUNK_BYTES, readMarkupChunks } from '../container/markup-reader';
import type { SpineItem } from '../container/package-document';
import { ContentHandler } from './content-handler';
import { SectionBuffer, type ItemSection } from './section-buffer';
import type { StyleSheetFinder } from './style-resolver';
import { TextFlow } from './text-flow';

/** The count follows from the size alone, so that a book's sections are numbered without reading it. */
export function countItemSections({ entry, isImage }: SpineItem): number {
  return isImage ? 1 : Math.max(Math.ceil(entry.uncompressedSize / MARKUP_CHUNK_BYTES), 1);
}

/** Parses `item` as a stream, and yields exactly `countItemSections(item)` sections, which may be empty. */
export async function* parseItemSections(
  source: ByteSource,
  { entry, isImage }: SpineItem,
  findStyleSheet: StyleSheetFinder,
): AsyncGenerator<ItemSection, void> {
  const buffer = new SectionBuffer();
  if (!isImage) {
    let parser: Parser | null = null;
    for await (const { markup, isLast } of readMarkupChunks(source, entry, LIMITS.markupEntryBytes)) {
      const isFirst = parser === null;
      // Without entities to look for, the parser skips text with the native `indexOf`.
      const mayHaveEntities = !isLast || markup.includes('&');
      parser ??= createMarkupParser(new ContentHandler(entry.name, buffer, findStyleSheet), mayHaveEntities);
      parser.write(isFirst ? closeHeadElements(markup) : markup);
      if (!isLast) yield buffer.takeSection();
    }
    parser?.end();
  }
  if (isImage || (buffer.isItemEmpty() && isSvgPath(entry.name))) {
    new TextFlow(buffer).appendObject({ kind: 'image', resourcePath: entry.name, description: '' });
  }
  yield buffer.takeLastSection();
}

/** An unclosed raw text element in the head would hide the whole body. The parser ignores surplus end tags. */
function closeHeadElements(markup: string): string {
  return markup.replace(/<\/head>\s*<body/i, '</title></style></script>$&');
}
