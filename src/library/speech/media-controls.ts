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
  /** Reloads the titles in the narration state, and updates the media session if anything changed. */
  readonly refresh = createCoalescingRunner(async () => {
    const state = await this.loadMediaState();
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

  private async loadMediaState(): Promise<MediaState | null> {
    const { source, context } = this;
    if (!source) return null;
    const titles = await loadTitles(context, source.session);
    if (source !== this.source) return null;
    this.store.setState(titles);

    const { uiLanguage } = context.preferences.store.getState().app;
    return {
      title: titles.bookTitle,
      subtitle: titles.chapterTitle,
      isPlaying: this.store.getState().isPlaying,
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
