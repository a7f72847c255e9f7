import type { TextEncoding } from '../../src/core/book';
import { createMemorySource } from '../../src/core/files/byte-sources';
import { createTxtSource } from '../../src/core/formats/txt/txt-source';
import type { ByteSource } from '../../src/core/ports/files';
import type { ChapterEntry, SourceSection, TextSource } from '../../src/core/text/text-source';
import { encodeText } from '../fixtures/txt';

export function createTestTxtSource(
  content: string | Uint8Array,
  encoding: TextEncoding = 'utf-8',
): TextSource {
  const bytes = typeof content === 'string' ? encodeText(content, encoding) : content;
  return createTxtSource(createMemorySource(bytes), encoding);
}

export function loadAllSections(source: TextSource): Promise<SourceSection[]> {
  return Promise.all(Array.from({ length: source.sectionCount }, (_, index) => source.loadSection(index)));
}

export async function scanAllChapters(source: TextSource): Promise<ChapterEntry[]> {
  let chapters: ChapterEntry[] = [];
  for await (const step of source.scanChapters(null, async () => {})) {
    chapters = [...chapters.slice(0, step.firstChapterIndex), ...step.chapters];
  }
  return chapters;
}

/** A file of `size` bytes that repeats `pattern`, and records the length of each read. */
export function createRepeatingFile(
  pattern: Uint8Array,
  size: number,
): ByteSource & { readLengths: number[] } {
  const readLengths: number[] = [];
  return {
    size,
    readLengths,
    async readBytes(offset, length) {
      readLengths.push(length);
      return new Uint8Array(Math.min(length, size - offset)).map(
        (_, index) => pattern[(offset + index) % pattern.length]!,
      );
    },
  };
}
