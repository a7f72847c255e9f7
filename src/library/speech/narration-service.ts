import { createStore } from 'zustand/vanilla';

import type { LibraryContext } from '../context';
import type { TextSessionRegistry } from '../reading/text-session-registry';

export interface NarrationState {
  /** The book whose read-aloud bar is open. */
  bookId: string | null;
  isPlaying: boolean;
}

export class NarrationService {
  readonly store = createStore<NarrationState>(() => ({ bookId: null, isPlaying: false }));

  constructor(
    readonly context: LibraryContext,
    readonly textSessions: TextSessionRegistry,
  ) {}
}
