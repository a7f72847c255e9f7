import { createCheckpoint } from '../../core/async/checkpoint';
import { TEXT_ENCODINGS, type TextEncoding } from '../../core/book';
import { withFileSource } from '../../core/files/byte-sources';
import { decodePreview, readPreviewSample } from '../../core/formats/txt/encoding-preview';
import { TxtSections } from '../../core/formats/txt/txt-sections';
import { countOccurrences } from '../../core/text/characters';
import type { TextPosition } from '../../core/text/positions';
import type { LibraryContext } from '../context';
import type { BookDocument } from '../reading/book-document';

/** Decodes the line at `position` of a TXT book in each encoding. */
export async function loadEncodingPreviews(
  { platform }: LibraryContext,
  { book, document }: BookDocument,
  position: TextPosition,
): Promise<Map<TextEncoding, string>> {
  const { text, baseOffset } = (await document.loadSection(position.sectionIndex)).source;
  const { sourceOffset } = await document.toSourcePosition(position);
  // At the end of the book, the last line is previewed.
  const offset = Math.min(sourceOffset - baseOffset, text.trimEnd().length);
  const lineIndex = countOccurrences(text.slice(0, offset), '\n');
  const sample = await withFileSource(platform.documents.openSource(book.filePath), (file) =>
    readPreviewSample(new TxtSections(file, book.encoding ?? 'utf-8'), position.sectionIndex, lineIndex),
  );

  // The first use of a multi-byte decoder builds its table.
  const checkpoint = createCheckpoint(platform.clock);
  const previews = new Map<TextEncoding, string>();
  for (const encoding of TEXT_ENCODINGS) {
    previews.set(encoding, decodePreview(sample, encoding));
    await checkpoint();
  }
  return previews;
}
