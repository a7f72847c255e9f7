import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createCoalescingRunner } from '../../core/async/coalescing-runner';
import { toAppError } from '../../core/errors';
import type { MediaLabels, MediaState } from '../../core/ports/speech';
import { resolveUiLanguage, type UiLanguage } from '../../core/preferences';
import { getBook } from '../../store/queries/books';
import { findChapterAtOffset, getChapterTitle } from '../../store/queries/chapters';
import type { LibraryContext } from '../context';
import type { TextSession } from '../reading/text-session';
import type { NarrationState } from './narration-state';

export type MediaLabelTable = Record<UiLanguage, MediaLabels>;

/** Mirrors the narration state in the system's media session. */
export class MediaControls {
  /** Null while no book is open. */
  source: { session: TextSession; labels: MediaLabelTable } | null = null;
  /** Updates the media session if anything changed. It reads no database, because playback waits for it. */
  readonly refresh = createCoalescingRunner(async () => {
    const state = this.getMediaState();
    if (shallow(state, this.shownState)) return;
    const { mediaSession } = this.context.platform.speech;
    this.shownState = undefined;
    try {
      await (state ? mediaSession.update(state) : mediaSession.release());
    } catch (error) {
      throw toAppError(error, 'audio-unavailable');
    }
    this.shownState = state;
  });
  /** Undefined after a failed update, when the media session's state is unknown. */
  private shownState: MediaState | null | undefined = null;

  constructor(
    private readonly context: LibraryContext,
    private readonly store: StoreApi<NarrationState>,
  ) {}

  /** Reloads the titles in the narration state, and shows them in the media session. */
  async reloadTitles(): Promise<void> {
    const { source } = this;
    if (!source) return;
    const titles = await loadTitles(this.context, source.session);
    if (source !== this.source) return;
    this.store.setState(titles);
    await this.refresh();
  }

  private getMediaState(): MediaState | null {
    const { source, context } = this;
    if (!source) return null;
    const { bookTitle, chapterTitle, isPlaying } = this.store.getState();
    const { uiLanguage } = context.preferences.store.getState().app;
    return {
      title: bookTitle,
      subtitle: chapterTitle,
      isPlaying,
      labels: source.labels[resolveUiLanguage(uiLanguage, context.platform.deviceSettings.getLanguages())],
    };
  }
}

async function loadTitles({ database }: LibraryContext, session: TextSession) {
  const { document, anchor } = session.store.getState();
  const { sourceOffset } = await document.toSourcePosition(anchor);
  // The stored title, unlike the session's, reflects a rename during playback.
  const [book, chapter] = await Promise.all([
    getBook(database.orm, session.bookId),
    findChapterAtOffset(database.orm, session.bookId, sourceOffset),
  ]);
  return { bookTitle: book.title, chapterTitle: chapter ? getChapterTitle(chapter) : '' };
}
