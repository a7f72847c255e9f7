import { findFloorIndex } from '../../binary-search';
import { clamp } from '../../math';
import type { ZipEntry } from '../zip/zip-directory';
import { MARKUP_CHUNK_BYTES } from './container/markup-reader';
import type { SpineItem } from './container/package-document';
import { countItemSections } from './content/item-parser';

/** An image in the spine counts for as much progress as about one page of text. */
const IMAGE_ITEM_BYTES = 1024;

export interface IndexedItem extends SpineItem {
  spineIndex: number;
  firstSectionIndex: number;
  sectionCount: number;
  /** The markup size of all earlier items. */
  precedingBytes: number;
}

/** Maps between spine items, section indexes and progress, from the sizes of the items alone. */
export class SpineMap {
  readonly items: readonly IndexedItem[];
  readonly sectionCount: number;
  private readonly totalBytes: number;
  private itemsByEntry: Map<ZipEntry, IndexedItem> | null = null;

  /** `spine` must not be empty. */
  constructor(spine: readonly SpineItem[]) {
    let firstSectionIndex = 0;
    let precedingBytes = 0;
    this.items = spine.map(({ entry, isImage }, spineIndex) => {
      const sectionCount = countItemSections({ entry, isImage });
      const item = { entry, isImage, spineIndex, firstSectionIndex, sectionCount, precedingBytes };
      firstSectionIndex += sectionCount;
      precedingBytes += isImage ? IMAGE_ITEM_BYTES : Math.max(entry.uncompressedSize, 1);
      return item;
    });
    this.sectionCount = firstSectionIndex;
    this.totalBytes = precedingBytes;
  }

  findItemByEntry(entry: ZipEntry): IndexedItem | null {
    this.itemsByEntry ??= new Map(this.items.map((item) => [item.entry, item]));
    return this.itemsByEntry.get(entry) ?? null;
  }

  findItemAtSection(sectionIndex: number): IndexedItem {
    return this.findFloorItem(sectionIndex, (item) => item.firstSectionIndex);
  }

  /** Returns the fraction of the book before the section; 1 for the index after the last section. */
  getStartProgress(sectionIndex: number): number {
    if (sectionIndex >= this.sectionCount) return 1;
    const { precedingBytes, firstSectionIndex } = this.findItemAtSection(sectionIndex);
    return (precedingBytes + (sectionIndex - firstSectionIndex) * MARKUP_CHUNK_BYTES) / this.totalBytes;
  }

  findSectionAtProgress(progress: number): number {
    const byteOffset = Math.round(progress * this.totalBytes);
    const item = this.findFloorItem(byteOffset, ({ precedingBytes }) => precedingBytes);
    const indexInItem = Math.floor((byteOffset - item.precedingBytes) / MARKUP_CHUNK_BYTES);
    return item.firstSectionIndex + clamp(indexInItem, 0, item.sectionCount - 1);
  }

  private findFloorItem(target: number, getKey: (item: IndexedItem) => number): IndexedItem {
    return this.items[Math.max(findFloorIndex(this.items, target, getKey), 0)] as IndexedItem;
  }
}
