import type { TextEncoding } from '../../book';
import { clamp } from '../../math';
import type { ByteSource } from '../../ports/files';
import type { EncodedSection, EncodedSections } from '../../text/text-source';
import { decodeText } from './decoding';
import { CUT_WINDOW_BYTES, findSectionCut, SECTION_BYTES } from './section-cut';

const BATCH_SECTION_COUNT = 32;
const PREVIOUS_LINE_BYTES = 512;

/** Divides a TXT file into sections that each load with one ranged read. */
export class TxtSections implements EncodedSections {
  /** The last section is empty if the file ends before its cut. */
  readonly sectionCount: number;

  constructor(
    readonly file: ByteSource,
    readonly encoding: TextEncoding,
  ) {
    this.sectionCount = Math.max(Math.ceil(file.size / SECTION_BYTES), 1);
  }

  async readSection(index: number): Promise<EncodedSection> {
    return this.cutSection(index, await this.readSectionRange(index, 1));
  }

  async *readSections(firstIndex: number): AsyncGenerator<EncodedSection, void> {
    // Each batch is read while the previous one is consumed. Its error is thrown only if the batch is needed.
    const prefetchBatch = (index: number) =>
      Promise.allSettled(
        index < this.sectionCount ? [this.readSectionRange(index, BATCH_SECTION_COUNT)] : [],
      );

    let nextBatch = prefetchBatch(firstIndex);
    for (let batchStart = firstIndex; ; batchStart += BATCH_SECTION_COUNT) {
      const [batch] = await nextBatch;
      if (!batch) return;
      if (batch.status === 'rejected') throw batch.reason;
      const batchEnd = Math.min(batchStart + BATCH_SECTION_COUNT, this.sectionCount);
      nextBatch = prefetchBatch(batchEnd);
      for (let index = batchStart; index < batchEnd; index += 1) {
        yield this.cutSection(index, batch.value.subarray((index - batchStart) * SECTION_BYTES));
      }
    }
  }

  /** Returns the index of the section that holds the byte at `fileOffset`, clamped to the file. */
  async findSectionAtOffset(fileOffset: number): Promise<number> {
    const offset = clamp(fileOffset, 0, Math.max(this.file.size - 1, 0));
    const index = Math.floor(offset / SECTION_BYTES);
    const windowOffset = offset - index * SECTION_BYTES;
    if (index === 0 || windowOffset >= CUT_WINDOW_BYTES) return index;
    const window = await this.file.readBytes(index * SECTION_BYTES, CUT_WINDOW_BYTES);
    return windowOffset < findSectionCut(window, this.encoding).byteOffset ? index - 1 : index;
  }

  private readSectionRange(firstIndex: number, count: number): Promise<Uint8Array> {
    return this.file.readBytes(firstIndex * SECTION_BYTES, count * SECTION_BYTES + CUT_WINDOW_BYTES);
  }

  /** `rangeBytes` starts at file offset `index * SECTION_BYTES`. */
  private cutSection(index: number, rangeBytes: Uint8Array): EncodedSection {
    const findCut = (windowStart: number) =>
      findSectionCut(rangeBytes.subarray(windowStart, windowStart + CUT_WINDOW_BYTES), this.encoding);
    const { byteOffset, boundary } =
      index === 0 ? ({ byteOffset: 0, boundary: 'page' } as const) : findCut(0);
    const bytes = rangeBytes.subarray(byteOffset, SECTION_BYTES + findCut(SECTION_BYTES).byteOffset);
    const baseOffset = index * SECTION_BYTES + byteOffset;
    const fileSize = Math.max(this.file.size, 1);
    const startProgress = baseOffset / fileSize;
    const endProgress = (baseOffset + bytes.length) / fileSize;
    const extent = { index, baseOffset, boundary, startProgress, endProgress };
    const decode = () => ({
      ...extent,
      text: decodeText(bytes, this.encoding, index === 0),
      previousLine: boundary === 'line' ? this.decodeLastLine(rangeBytes.subarray(0, byteOffset)) : '',
      blocks: [],
      spans: [],
    });
    return { ...extent, bytes, decode };
  }

  /** `bytes` ends with a line end. */
  private decodeLastLine(bytes: Uint8Array): string {
    return decodeText(bytes.subarray(-PREVIOUS_LINE_BYTES), this.encoding).split('\n').at(-2) ?? '';
  }
}
