import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { TaskOptions } from '../../async/checkpoint';
import { decodeRawText } from '../../formats/txt/decoding';
import type { ByteSink } from '../../ports/files';
import { OBJECT_PLACEHOLDER } from '../formatting';
import type { TextSource } from '../text-source';
import { streamSections, type EditedBook } from './edited-book';

/** Sections are collected up to this length, because each write has a fixed cost. */
const MIN_WRITE_LENGTH = 256 * 1024;

/** Writes the working text of `book` as UTF-8. Lines are not joined, and keep the file's kind of line break. */
export async function writeWorkingText(
  book: EditedBook,
  sink: ByteSink,
  options: TaskOptions,
): Promise<void> {
  const lineBreak = await readFirstLineBreak(book.source);
  const writeText = (text: string) =>
    sink.writeBytes(utf8fromStringLoose(lineBreak === '\n' ? text : text.replaceAll('\n', lineBreak)));

  let pendingText = '';
  for await (const text of generatePlainText(book, options)) {
    pendingText += text;
    if (pendingText.length < MIN_WRITE_LENGTH) continue;
    await writeText(pendingText);
    pendingText = '';
  }
  await writeText(pendingText);
}

/** Of an EPUB, each image and rule leaves an empty line, and so does the start of each spine item. */
async function* generatePlainText(book: EditedBook, options: TaskOptions): AsyncGenerator<string, void> {
  const { format, sectionCount } = book.source;
  let pageSeparator = '';
  for await (const section of streamSections(book)) {
    await options.checkpoint();
    options.onProgress?.(section.index / sectionCount);
    const { text } = await section.load();
    if (format === 'txt') {
      yield text;
      continue;
    }

    const plainText = text.replaceAll(OBJECT_PLACEHOLDER, '');
    if (plainText.trim() === '') continue;
    yield section.boundary === 'page' ? pageSeparator + plainText.replace(/^\n+/, '') : plainText;
    pageSeparator = plainText.endsWith('\n') ? '\n' : '\n\n';
  }
}

async function readFirstLineBreak({ encodedSections }: TextSource): Promise<string> {
  if (!encodedSections) return '\n';
  for await (const { bytes } of encodedSections.readSections(0)) {
    return /\r\n?|\n/.exec(decodeRawText(bytes, encodedSections.encoding))?.[0] ?? '\n';
  }
  return '\n';
}
