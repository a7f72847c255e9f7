import QuickLRU from 'quick-lru';

import type { Checkpoint } from '../../async/checkpoint';
import { createSerialQueue } from '../../async/serial-queue';
import { AppError } from '../../errors';
import type { Anchor, ItemSection } from './content/section-buffer';
import type { DerivedCache } from './derived-cache';

/** A segment is the unit of caching. An item of one segment parses too quickly to be worth a cache file. */
const SECTIONS_PER_SEGMENT = 8;
const SEGMENTS_IN_MEMORY = 2;

interface ItemReaderOptions {
  sectionCount: number;
  parseSections: () => AsyncIterator<ItemSection, void>;
  cache: DerivedCache;
  cacheKeyPrefix: string;
  checkpoint: Checkpoint;
}

interface ParseCursor {
  sections: AsyncIterator<ItemSection, void>;
  nextIndex: number;
  /** The parsed sections of the current segment. */
  segment: ItemSection[];
}

export function isLongItem(sectionCount: number): boolean {
  return sectionCount > SECTIONS_PER_SEGMENT;
}

/**
 * Random access to the sections of one spine item. Deflate and HTML can only be read from the start, so the
 * parser stays suspended after the last requested section, and what it has passed goes to the cache.
 */
export class ItemReader {
  private readonly segments = new QuickLRU<number, ItemSection[]>({ maxSize: SEGMENTS_IN_MEMORY });
  private readonly enqueue = createSerialQueue();
  private readonly anchorsById = new Map<string, Anchor>();
  /** The number of leading sections whose anchors are in `anchorsById`. */
  private indexedSectionCount = 0;
  private cursor: ParseCursor | null = null;

  constructor(private readonly options: ItemReaderOptions) {}

  loadSection(index: number): Promise<ItemSection> {
    return this.enqueue(async () => {
      const segment = await this.findSegment(Math.floor(index / SECTIONS_PER_SEGMENT));
      return segment?.[index % SECTIONS_PER_SEGMENT] ?? this.parseThrough(index);
    });
  }

  /** Returns the index of the section that holds the item offset `offset`, or of the last section. */
  async findSectionAtOffset(offset: number): Promise<number> {
    const lastIndex = this.options.sectionCount - 1;
    let index = (await this.findCachedSegmentBefore(offset)) * SECTIONS_PER_SEGMENT;
    for (; index < lastIndex; index += 1) {
      const { startOffset, text } = await this.loadSection(index);
      if (offset < startOffset + text.length) break;
      await this.options.checkpoint();
    }
    return index;
  }

  async findAnchor(id: string, checkpoint: Checkpoint): Promise<Anchor | null> {
    for (let index = this.indexedSectionCount; index < this.options.sectionCount; index += 1) {
      if (this.anchorsById.has(id)) break;
      for (const anchor of (await this.loadSection(index)).anchors) {
        if (!this.anchorsById.has(anchor.id)) this.anchorsById.set(anchor.id, anchor);
      }
      this.indexedSectionCount = index + 1;
      await checkpoint();
    }
    return this.anchorsById.get(id) ?? null;
  }

  /** Binary search for the last cached segment that starts before `offset`. Returns 0 if there is none. */
  private async findCachedSegmentBefore(offset: number): Promise<number> {
    let low = 0;
    let high = offset === 0 ? 0 : Math.ceil(this.options.sectionCount / SECTIONS_PER_SEGMENT) - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      const firstSection = (await this.findSegment(middle))?.[0];
      if (firstSection && firstSection.startOffset <= offset) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  private async findSegment(segmentIndex: number): Promise<ItemSection[] | null> {
    const loadedSegment = this.segments.get(segmentIndex);
    if (loadedSegment || !isLongItem(this.options.sectionCount)) return loadedSegment ?? null;
    const segment = await this.options.cache.readValue<ItemSection[]>(this.getCacheKey(segmentIndex));
    if (segment) this.segments.set(segmentIndex, segment);
    return segment;
  }

  private async parseThrough(index: number): Promise<ItemSection> {
    const cursor =
      this.cursor && this.cursor.nextIndex <= index
        ? this.cursor
        : { sections: this.options.parseSections(), nextIndex: 0, segment: [] };
    // A generator that has thrown cannot resume, so the cursor is kept only after a success.
    this.cursor = null;
    while (cursor.nextIndex < index) {
      await this.parseNextSection(cursor);
      await this.options.checkpoint();
    }
    const section = await this.parseNextSection(cursor);
    this.cursor = cursor;
    return section;
  }

  private async parseNextSection(cursor: ParseCursor): Promise<ItemSection> {
    const { sectionCount, cache } = this.options;
    const { value: section } = await cursor.sections.next();
    if (!section) throw new AppError('unexpected', `section index exceeds sectionCount ${sectionCount}`);

    const segmentIndex = Math.floor(cursor.nextIndex / SECTIONS_PER_SEGMENT);
    cursor.nextIndex += 1;
    cursor.segment.push(section);
    this.segments.set(segmentIndex, cursor.segment);
    if (cursor.segment.length === SECTIONS_PER_SEGMENT || cursor.nextIndex === sectionCount) {
      if (isLongItem(sectionCount)) await cache.writeValue(this.getCacheKey(segmentIndex), cursor.segment);
      cursor.segment = [];
    }
    return section;
  }

  private getCacheKey(segmentIndex: number): string {
    return `${this.options.cacheKeyPrefix}-segment-${segmentIndex}`;
  }
}
