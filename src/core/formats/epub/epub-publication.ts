import QuickLRU from 'quick-lru';

import type { Checkpoint } from '../../async/checkpoint';
import { decodeSpineOffset, encodeSpineOffset } from '../../locator';
import type { ByteSource } from '../../ports/files';
import type { OffsetRange } from '../../text/positions';
import type { SourceSection } from '../../text/text-source';
import { tolerateDamagedEntry } from './container/damaged-entries';
import { EpubArchive } from './container/epub-archive';
import { parseItemSections } from './content/item-parser';
import type { StyleSheetFinder } from './content/style-resolver';
import type { EpubIndex } from './epub-index';
import { ItemReader } from './item-reader';
import type { DerivedCache } from './derived-cache';
import { createReadAheadSource } from './read-ahead-source';
import { SpineMap, type IndexedItem } from './spine-map';

const OPEN_ITEM_COUNT = 4;

/** The text of an EPUB, as sections numbered through the whole spine. */
export class EpubPublication {
  readonly archive: EpubArchive;
  readonly spine: SpineMap;
  private readonly readers = new QuickLRU<IndexedItem, ItemReader>({ maxSize: OPEN_ITEM_COUNT });

  constructor(
    source: ByteSource,
    readonly index: EpubIndex,
    readonly cache: DerivedCache,
    readonly checkpoint: Checkpoint,
  ) {
    const entries = index.resourceEntries.concat(index.spine.map(({ entry }) => entry));
    this.archive = new EpubArchive(createReadAheadSource(source), entries);
    this.spine = new SpineMap(index.spine);
  }

  async loadSection(index: number): Promise<SourceSection> {
    const item = this.spine.findItemAtSection(index);
    const section = await this.getReader(item).loadSection(index - item.firstSectionIndex);
    return {
      index,
      baseOffset: encodeSpineOffset(item.spineIndex, section.startOffset),
      text: section.text,
      blocks: section.blocks,
      spans: section.spans,
      boundary: section.boundary,
      startProgress: this.spine.getStartProgress(index),
      endProgress: this.spine.getStartProgress(index + 1),
    };
  }

  async findSectionAtOffset(sourceOffset: number): Promise<number> {
    const { spineIndex, offsetInItem } = decodeSpineOffset(sourceOffset);
    const item = this.spine.items[spineIndex];
    if (!item) return this.spine.sectionCount - 1;
    return item.firstSectionIndex + (await this.getReader(item).findSectionAtOffset(offsetInItem));
  }

  /** Returns the spine item at `path`, or null if that file is not in the spine. */
  findItem(path: string): IndexedItem | null {
    const entry = this.archive.findEntry(path);
    return entry && this.spine.findItemByEntry(entry);
  }

  /** Returns the source offsets of the element with the id `fragment`, else an empty range at the item's start. */
  async resolveFragment(item: IndexedItem, fragment: string, checkpoint: Checkpoint): Promise<OffsetRange> {
    const anchor = fragment
      ? await tolerateDamagedEntry(this.getReader(item).findAnchor(fragment, checkpoint))
      : null;
    return {
      start: encodeSpineOffset(item.spineIndex, anchor?.start ?? 0),
      end: encodeSpineOffset(item.spineIndex, anchor?.end ?? 0),
    };
  }

  private getReader(item: IndexedItem): ItemReader {
    let reader = this.readers.get(item);
    if (!reader) {
      reader = new ItemReader({
        sectionCount: item.sectionCount,
        parseSections: () => parseItemSections(this.archive.source, item, this.findStyleSheet),
        cache: this.cache,
        cacheKeyPrefix: `item-${item.spineIndex}`,
        checkpoint: this.checkpoint,
      });
      this.readers.set(item, reader);
    }
    return reader;
  }

  private readonly findStyleSheet: StyleSheetFinder = (basePath, href) => {
    const entry = this.archive.findReferencedEntry(basePath, href);
    const sheet = entry && this.index.styleSheetsByCrc[entry.crc32];
    return sheet ? { path: entry.name, sheet } : null;
  };
}
