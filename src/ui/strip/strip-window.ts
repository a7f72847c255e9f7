import { createStore } from 'zustand/vanilla';

import { createCoalescingRunner } from '../../core/async/coalescing-runner';
import { findFloorIndex } from '../../core/binary-search';

/** Empty canvas above the first item, into which earlier items load without moving anything. */
const LEADING_SPACE = 200_000;
/** The canvas is rebased before coordinates grow large enough to lose precision as 32-bit floats. */
const MAX_FIRST_ITEM_TOP = 1_000_000;
/** Items load within this many viewport heights of the viewport, and are dropped one viewport further out. */
const PRELOAD_VIEWPORTS = 2.5;

/** A sequence of items with known heights that is walked from one item in both directions. */
export interface StripSource<Item> {
  initialItem: Item;
  /** Distance from the top of `initialItem` to the top of the viewport. */
  initialOffset: number;
  getKey(item: Item): string;
  getHeight(item: Item): number;
  loadPreviousItem(item: Item): Promise<Item | null>;
  loadNextItem(item: Item): Promise<Item | null>;
}

export interface PlacedItem<Item> {
  item: Item;
  top: number;
  height: number;
}

export interface StripLayout<Item> {
  /** Never empty. */
  items: readonly PlacedItem<Item>[];
  /** A new object whenever the scroll view must jump to `y`. */
  scrollTarget: { x: 0; y: number };
}

export interface StripViewport<Item> {
  /** The items at the viewport's edges. `offset` is the distance from the item's top to that edge. */
  top: { item: Item; offset: number };
  bottom: { item: Item; offset: number };
  isAtEnd: boolean;
}

/** Keeps a bounded run of items placed on a tall canvas around the scroll offset. */
export class StripWindow<Item> {
  readonly store;
  /** Loads and drops items until they cover the viewport and its margins. */
  readonly updateItems = createCoalescingRunner(() => this.coverViewport());
  private scrollY: number;
  private hasFirstItem = false;
  private hasLastItem = false;
  /** Whether canvas coordinate 0 is the start of the sequence, so that no leading space is needed. */
  private isOriginAtStart = false;

  constructor(
    private readonly source: StripSource<Item>,
    private readonly viewportHeight: number,
  ) {
    const { initialItem, initialOffset } = source;
    this.scrollY = LEADING_SPACE + Math.round(initialOffset);
    this.store = createStore<StripLayout<Item>>(() => ({
      items: [{ item: initialItem, top: LEADING_SPACE, height: source.getHeight(initialItem) }],
      scrollTarget: { x: 0, y: this.scrollY },
    }));
  }

  getScrollY(): number {
    return this.scrollY;
  }

  setScrollY(scrollY: number): void {
    this.scrollY = scrollY;
  }

  getViewport(): StripViewport<Item> {
    const viewportBottom = this.scrollY + this.viewportHeight;
    return {
      top: this.findItemAt(this.scrollY),
      bottom: this.findItemAt(viewportBottom - 1),
      isAtEnd: this.hasLastItem && viewportBottom >= getBottom(this.getItem(-1)) - 1,
    };
  }

  /** Whether the viewport shows empty canvas that no item can fill, so that a rebase cannot wait. */
  needsImmediateRebase(): boolean {
    const { top } = this.getItem(0);
    return this.hasFirstItem ? top > 0 && this.scrollY < top : top < 0;
  }

  /** Moves the items and the scroll offset together, so that the space above matches what can still load. */
  rebaseCanvas(): void {
    const { top } = this.getItem(0);
    const hasEnoughSpace = top >= (this.isOriginAtStart ? 0 : LEADING_SPACE / 4);
    if (!this.hasFirstItem && hasEnoughSpace && top <= MAX_FIRST_ITEM_TOP) return;

    this.isOriginAtStart = this.hasFirstItem;
    const shift = (this.hasFirstItem ? 0 : LEADING_SPACE) - top;
    if (shift === 0) return;
    this.scrollY = Math.max(this.scrollY + shift, 0);
    this.store.setState(({ items }) => ({
      items: items.map((placed) => ({ ...placed, top: placed.top + shift })),
      scrollTarget: { x: 0, y: this.scrollY },
    }));
  }

  private async coverViewport(): Promise<void> {
    const margin = PRELOAD_VIEWPORTS * this.viewportHeight;
    while (!this.hasLastItem && getBottom(this.getItem(-1)) < this.scrollY + this.viewportHeight + margin) {
      await this.appendItem();
    }
    while (!this.hasFirstItem && this.getItem(0).top > this.scrollY - margin) {
      await this.prependItem();
    }
  }

  private async appendItem(): Promise<void> {
    const item = await this.source.loadNextItem(this.getItem(-1).item);
    this.hasLastItem = item === null;
    if (item === null) return;

    const { items } = this.store.getState();
    const minBottom = this.scrollY - (PRELOAD_VIEWPORTS + 1) * this.viewportHeight;
    const keptItems = items.filter((placed) => getBottom(placed) > minBottom);
    if (keptItems.length < items.length) this.hasFirstItem = false;
    const placedItem = { item, top: getBottom(this.getItem(-1)), height: this.source.getHeight(item) };
    this.store.setState({ items: [...keptItems, placedItem] });
  }

  private async prependItem(): Promise<void> {
    const item = await this.source.loadPreviousItem(this.getItem(0).item);
    this.hasFirstItem = item === null;
    if (item === null) return;

    const { items } = this.store.getState();
    const maxTop = this.scrollY + (PRELOAD_VIEWPORTS + 2) * this.viewportHeight;
    const keptItems = items.filter((placed) => placed.top < maxTop);
    if (keptItems.length < items.length) this.hasLastItem = false;
    const height = this.source.getHeight(item);
    this.store.setState({ items: [{ item, top: this.getItem(0).top - height, height }, ...keptItems] });
  }

  private findItemAt(y: number): { item: Item; offset: number } {
    const index = findFloorIndex(this.store.getState().items, y, (placed) => placed.top);
    const { item, top } = this.getItem(Math.max(index, 0));
    return { item, offset: y - top };
  }

  private getItem(index: number): PlacedItem<Item> {
    return this.store.getState().items.at(index) as PlacedItem<Item>;
  }
}

export function getBottom({ top, height }: { top: number; height: number }): number {
  return top + height;
}
