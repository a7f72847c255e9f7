import { createMemorySource } from '../../../src/core/files/byte-sources';
import type { ByteSource } from '../../../src/core/ports/files';
import type { ChapterEntry, SourceSection, TextSource } from '../../../src/core/text/text-source';
import { openEpubSource } from '../../../src/library/formats/epub-book';
import { createFakePlatform } from '../../fakes/fake-platform';
import { createEpub, type EpubOptions } from '../../fixtures/epub';

export async function skipCheckpoint(): Promise<void> {}

export function openFile(file: ByteSource, platform = createFakePlatform()): Promise<TextSource> {
  return openEpubSource(platform, 'book', file);
}

export function openBook(options: EpubOptions): Promise<TextSource> {
  return openFile(createMemorySource(createEpub(options)));
}

/** Returns the first section of a chapter with `body`, styled by a linked sheet with `css`. */
export async function parseBody(body: string, css = ''): Promise<SourceSection> {
  const head = '<link rel="stylesheet" href="styles/book.css"/>';
  const source = await openBook({ chapters: [{ body, head }], files: { 'styles/book.css': css } });
  return source.loadSection(0);
}

export async function loadAllSections(source: TextSource): Promise<SourceSection[]> {
  const sections = [];
  for (let index = 0; index < source.sectionCount; index += 1) sections.push(await source.loadSection(index));
  return sections;
}

export async function scanAllChapters(
  source: TextSource,
  resumeState: string | null = null,
): Promise<ChapterEntry[]> {
  const chapters = [];
  for await (const step of source.scanChapters(resumeState, skipCheckpoint)) chapters.push(...step.chapters);
  return chapters;
}

/** Returns the text from `sourceOffset` to the end of its line. */
export async function readLineAt(source: TextSource, sourceOffset: number): Promise<string> {
  const { text, baseOffset } = await source.loadSection(await source.findSectionAtOffset(sourceOffset));
  return text.slice(sourceOffset - baseOffset).split('\n')[0];
}

export function describeBlocks({ text, blocks }: SourceSection) {
  return blocks.map(({ start, end, format }) => ({ text: text.slice(start, end), ...format }));
}

export function describeSpans({ text, spans }: SourceSection) {
  return spans.map(({ start, end, format }) => ({ text: text.slice(start, end), ...format }));
}
