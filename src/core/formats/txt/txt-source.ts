import type { TextEncoding } from '../../book';
import { clamp } from '../../math';
import type { ByteSource } from '../../ports/files';
import type { TextSource } from '../../text/text-source';
import { decodeText } from './decoding';

const SECTION_BYTES = 64 * 1024;
const CUT_WINDOW_BYTES = 4096;
const LINE_FEED = 0x0a;

export function createTxtSource(file: ByteSource, encoding: TextEncoding): TextSource {
  const sectionCount = Math.max(Math.ceil(file.size / SECTION_BYTES), 1);

  async function findSectionStart(index: number): Promise<number> {
    if (index === 0) return 0;
    if (index >= sectionCount) return file.size;
    const bytes = await file.readBytes(index * SECTION_BYTES, CUT_WINDOW_BYTES);
    return index * SECTION_BYTES + bytes.indexOf(LINE_FEED) + 1;
  }

  async function findSectionAtOffset(offset: number): Promise<number> {
    const index = clamp(Math.floor(offset / SECTION_BYTES), 0, sectionCount - 1);
    return offset < (await findSectionStart(index)) ? index - 1 : index;
  }

  return {
    format: 'txt',
    sectionCount,
    resources: null,
    encodedSections: null,
    findSectionAtOffset,
    findSectionAtProgress: (progress) => findSectionAtOffset(progress * file.size),
    async loadSection(index) {
      const [start, end] = await Promise.all([findSectionStart(index), findSectionStart(index + 1)]);
      return {
        index,
        baseOffset: start,
        text: decodeText(await file.readBytes(start, end - start), encoding),
        blocks: [],
        spans: [],
        startProgress: start / file.size,
        endProgress: end / file.size,
        boundary: 'line',
      };
    },
    guessChapterOffsets: () => [],
    async *scanChapters() {
      yield { chapters: [], firstChapterIndex: 0, scannedSectionCount: sectionCount, resumeState: null };
    },
  };
}
