import { findFloorIndex } from '../binary-search';
import type { TextSource } from '../text/text-source';

/** A range of source offsets within one section. */
export interface SectionRange {
  sectionIndex: number;
  startOffset: number;
  endOffset: number;
}

interface LoadedSection {
  index: number;
  baseOffset: number;
  /** The number of characters that were read before this section. */
  streamOffset: number;
  length: number;
}

/** Reads sections as one stream of text, and converts the offsets of the part that it has read. */
export class SequentialText {
  private readonly sections: LoadedSection[] = [];
  private loadedLength = 0;
  private buffer = '';

  constructor(
    private readonly source: TextSource,
    private nextSectionIndex: number,
  ) {}

  /** Returns the next `length` characters; fewer only at the end of the text. */
  async readText(length: number): Promise<string> {
    while (this.buffer.length < length && this.nextSectionIndex < this.source.sectionCount) {
      const { index, baseOffset, text } = await this.source.loadSection(this.nextSectionIndex);
      this.sections.push({ index, baseOffset, streamOffset: this.loadedLength, length: text.length });
      this.nextSectionIndex += 1;
      this.loadedLength += text.length;
      this.buffer += text;
    }
    const text = this.buffer.slice(0, length);
    this.buffer = this.buffer.slice(length);
    return text;
  }

  /** Returns the fraction of the sections that precede the unread text. */
  getProgress(): number {
    return this.nextSectionIndex / this.source.sectionCount;
  }

  /** Returns null if `sourceOffset` precedes the stream. */
  toStreamOffset(sourceOffset: number): number | null {
    const section = this.sections[findFloorIndex(this.sections, sourceOffset, (item) => item.baseOffset)];
    return section ? section.streamOffset + sourceOffset - section.baseOffset : null;
  }

  /** Splits the stream range from `start` to `end` at the section edges. An empty range gives one piece. */
  toSectionRanges(start: number, end: number): SectionRange[] {
    const findIndex = (offset: number) => findFloorIndex(this.sections, offset, (item) => item.streamOffset);
    const sections = this.sections.slice(findIndex(start), findIndex(Math.max(start, end - 1)) + 1);
    return sections.map(({ index, baseOffset, streamOffset, length }) => ({
      sectionIndex: index,
      startOffset: baseOffset + Math.max(start - streamOffset, 0),
      endOffset: baseOffset + Math.min(end - streamOffset, length),
    }));
  }
}
