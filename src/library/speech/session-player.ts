import type { Unsubscribe } from '../../core/async/emitter';
import { createSerialQueue } from '../../core/async/serial-queue';
import type { SpeechPorts } from '../../core/ports/speech';
import { Narrator, type SpeechSettings } from '../../core/speech/narrator';
import {
  findPreviousSentence,
  findSentenceAt,
  iterateSentences,
  type Sentence,
} from '../../core/speech/sentences';
import type { TurnDirection } from '../../core/tap-zones';
import { comparePositions, type TextPosition, type TextRange } from '../../core/text/positions';
import type { TextSession, TextSessionState } from '../reading/text-session';

interface SessionPlayerDelegate {
  shouldSleepBefore(sentence: Sentence): boolean;
  onSentenceStart(sentence: Sentence): void;
  onSleep(): void;
  onBookEnd(): void;
  /** Another encoding can give the book another language. */
  onLanguageChange(): void;
  onError(error: unknown): void;
}

/** Keeps speech and a session's reading position together, whichever of the two moves. */
export class SessionPlayer {
  private readonly enqueueSeek = createSerialQueue();
  private readonly unsubscribe: Unsubscribe;
  /** Null while paused. */
  private playback: { narrator: Narrator; settings: SpeechSettings } | null = null;
  /** The anchor that this player set last. Any other anchor comes from the reader. */
  private ownAnchor: TextPosition | null = null;
  private lastVisibleSpokenRange: TextRange | null = null;
  private isDisposed = false;

  constructor(
    readonly session: TextSession,
    private readonly ports: SpeechPorts,
    private readonly delegate: SessionPlayerDelegate,
  ) {
    this.unsubscribe = session.store.subscribe((state, previous) => this.followReader(state, previous));
  }

  /** Speaks from the start of the highlighted sentence, or from the reading position if there is none. */
  play(settings: SpeechSettings): void {
    this.pause();
    const { document, spokenRange, anchor } = this.session.store.getState();
    const narrator = new Narrator(
      this.ports,
      iterateSentences(document, spokenRange?.start ?? anchor),
      settings,
      {
        shouldStopBefore: (sentence) =>
          this.delegate.shouldSleepBefore(sentence) ||
          this.hasReaderMovedAway() ||
          // The chapter scan replaces the document when it finds other chapter starts.
          this.session.store.getState().document !== document,
        onSentenceStart: (sentence) => {
          this.showSentence(sentence);
          this.delegate.onSentenceStart(sentence);
        },
        onStop: (nextSentence) => this.handleStop(nextSentence),
        onError: this.delegate.onError,
      },
    );
    this.playback = { narrator, settings };
    narrator.start();
  }

  pause(): void {
    this.playback?.narrator.cancel().catch(this.delegate.onError);
    this.playback = null;
  }

  /** Speaks the current sentence again with `changes` applied. Does nothing while paused. */
  restartPlayback(changes: Partial<SpeechSettings> = {}): void {
    if (this.playback) this.play({ ...this.playback.settings, ...changes });
  }

  /** Moves to the sentence that contains or follows `position`. */
  seekToPosition(position: TextPosition): Promise<void> {
    return this.seekToSentence(({ document }) => findSentenceAt(document, position));
  }

  skipSentence(direction: TurnDirection): Promise<void> {
    return this.seekToSentence(({ document, spokenRange, anchor }) =>
      direction === 1
        ? findSentenceAt(document, spokenRange?.end ?? anchor)
        : findPreviousSentence(document, spokenRange?.start ?? anchor),
    );
  }

  dispose(): void {
    this.isDisposed = true;
    this.pause();
    this.unsubscribe();
    // Without a highlight to follow, a view would stay on its old page, and the next turn would lose the position.
    if (this.isViewBehind()) {
      this.session.store.setState({ pageNumber: null, layoutRequest: { isAnchorExact: false } });
    }
    this.session.store.setState({ spokenRange: null });
  }

  /** Seeks are queued, so that each of several quick presses moves by one sentence. */
  private seekToSentence(findSentence: (state: TextSessionState) => Promise<Sentence | null>): Promise<void> {
    return this.enqueueSeek(async () => {
      const sentence = await findSentence(this.session.store.getState());
      if (!sentence || this.isDisposed) return;
      this.showSentence(sentence);
      this.restartPlayback();
    });
  }

  private showSentence({ range }: Sentence): void {
    // Only a view counts pages, so the page number is unknown once the view has stopped following.
    const moveOptions = this.isViewBehind() ? { pageNumber: null } : {};
    this.ownAnchor = range.start;
    this.session.moveAnchor(range.start, moveOptions);
    this.session.store.setState({ spokenRange: range });
  }

  private handleStop(nextSentence: Sentence | null): void {
    if (this.hasReaderMovedAway()) {
      this.restartAtAnchor();
    } else if (nextSentence) {
      this.showSentence(nextSentence);
      if (this.delegate.shouldSleepBefore(nextSentence)) this.delegate.onSleep();
      else this.restartPlayback();
    } else {
      const { spokenRange } = this.session.store.getState();
      if (spokenRange) this.session.moveAnchor(spokenRange.start, { isAtEnd: true });
      this.delegate.onBookEnd();
    }
  }

  private followReader(state: TextSessionState, previous: TextSessionState): void {
    if (state.book.language !== previous.book.language) this.delegate.onLanguageChange();
    if (isSpokenRangeVisible(state)) this.lastVisibleSpokenRange = state.spokenRange;
    if (state.anchor === previous.anchor || state.anchor === this.ownAnchor) return;
    const isJumpOrTextChange = state.layoutRequest !== previous.layoutRequest;
    // A scroll moves the anchor at every line, so speech follows it only when the sentence ends.
    const isDeferred = state.book.readingMode === 'scroll' && this.playback !== null;
    if (isJumpOrTextChange || (!isDeferred && this.hasReaderMovedAway())) this.restartAtAnchor();
  }

  /** Whether a page turn or a scroll took the whole highlighted sentence out of view. */
  private hasReaderMovedAway(): boolean {
    const state = this.session.store.getState();
    if (!state.spokenRange || state.anchor === this.ownAnchor || isSpokenRangeVisible(state)) return false;
    // The view also moves the anchor while it scrolls towards a sentence that it has not shown yet.
    return state.book.readingMode !== 'scroll' || state.spokenRange === this.lastVisibleSpokenRange;
  }

  /** Whether the highlighted sentence is off screen, as it is in the background or in the library. */
  private isViewBehind(): boolean {
    const state = this.session.store.getState();
    return state.spokenRange !== null && state.anchor === this.ownAnchor && !isSpokenRangeVisible(state);
  }

  private restartAtAnchor(): void {
    this.session.store.setState({ spokenRange: null });
    this.restartPlayback();
  }
}

function isSpokenRangeVisible({ spokenRange, visibleRange }: TextSessionState): boolean {
  return (
    spokenRange !== null &&
    visibleRange !== null &&
    comparePositions(spokenRange.end, visibleRange.start) > 0 &&
    comparePositions(spokenRange.start, visibleRange.end) < 0
  );
}
