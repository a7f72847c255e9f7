import { createEmitter } from '../../core/async/emitter';
import { StripWindow, type StripSource, type StripViewport } from './strip-window';

/** The scroll view is at rest once it has sent no event for this long. */
const REST_DELAY_MS = 150;

export interface StripViewportEvent<Item> extends StripViewport<Item> {
  /** False while the viewport is still where the strip was opened. */
  hasScrolled: boolean;
}

/** Feeds a scroll view's events to a `StripWindow`, and rebases it when that interrupts no gesture. */
export class StripController<Item> {
  readonly itemWindow: StripWindow<Item>;
  readonly viewportChanged = createEmitter<StripViewportEvent<Item>>();
  readonly loadFailed = createEmitter<unknown>();
  private hasScrolled = false;
  private isDragging = false;
  private restTimerId: ReturnType<typeof setTimeout> | undefined;
  /** The offset before a jump that the scroll view has not confirmed yet. */
  private staleScrollY: number | null = 0;

  constructor(source: StripSource<Item>, viewportHeight: number) {
    this.itemWindow = new StripWindow(source, viewportHeight);
  }

  /** Whether the scroll view still has to reach the layout's `scrollTarget`. */
  isJumpPending(): boolean {
    return this.staleScrollY !== null;
  }

  handleScroll(scrollY: number): void {
    const distance = Math.abs(scrollY - this.itemWindow.getScrollY());
    // Native events that were sent before a jump arrive after it.
    if (this.staleScrollY !== null && Math.abs(scrollY - this.staleScrollY) < distance) return;
    this.staleScrollY = null;
    if (distance < 1) return;

    this.hasScrolled = true;
    this.itemWindow.setScrollY(scrollY);
    this.refreshItems();
  }

  setDragging(isDragging: boolean): void {
    this.isDragging = isDragging;
    if (!isDragging) this.refreshItems();
  }

  refreshItems(): void {
    this.itemWindow.updateItems().then(() => this.handleItemsUpdated(), this.loadFailed.emit);
  }

  /** Loads the items that a scroll can reach, and keeps a rebase from interrupting the animation. */
  async prepareScroll(): Promise<void> {
    await this.itemWindow.updateItems();
    this.cancelRestTimer();
  }

  cancelRestTimer(): void {
    clearTimeout(this.restTimerId);
  }

  private handleItemsUpdated(): void {
    if (this.itemWindow.needsImmediateRebase()) this.rebaseCanvas();
    this.cancelRestTimer();
    this.restTimerId = setTimeout(() => this.isDragging || this.rebaseCanvas(), REST_DELAY_MS);
    this.viewportChanged.emit({ ...this.itemWindow.getViewport(), hasScrolled: this.hasScrolled });
  }

  private rebaseCanvas(): void {
    const previousScrollY = this.itemWindow.getScrollY();
    this.itemWindow.rebaseCanvas();
    if (this.itemWindow.getScrollY() === previousScrollY) return;
    this.staleScrollY = previousScrollY;
    this.refreshItems();
  }
}
