import type { BookLanguage } from '../../core/book';
import type { Voice } from '../../core/ports/speech';

export interface NarrationState {
  /** The book whose read-aloud bar is open. */
  bookId: string | null;
  isPlaying: boolean;
  bookTitle: string;
  chapterTitle: string;
  /** The offline voices, as of the last start of playback. */
  voices: readonly Voice[];
  /** The voice in use. It differs from the remembered one if that does not suit the book. */
  voiceId: string | null;
  /** Set if playback could not start, because no voice suits a book in this language. */
  missingVoiceLanguage: BookLanguage | null;
}

export const CLOSED_NARRATION_STATE: NarrationState = {
  bookId: null,
  isPlaying: false,
  bookTitle: '',
  chapterTitle: '',
  voices: [],
  voiceId: null,
  missingVoiceLanguage: null,
};
