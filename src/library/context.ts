import { createEmitter } from '../core/async/emitter';
import type { PlatformPorts } from '../core/ports/platform';
import type { Database } from '../store/database';
import type { PreferencesService } from './preferences-service';

export function createLibraryEvents() {
  return {
    /** Books were added, removed, renamed or opened, or a book's progress reached another whole percent. */
    booksChanged: createEmitter(),
    /** A book is about to be deleted, or its file replaced. Whatever holds the file open must stop. */
    bookClosing: createEmitter<{ bookId: string }>(),
    chaptersChanged: createEmitter<{ bookId: string }>(),
    bookmarksChanged: createEmitter<{ bookId: string }>(),
    /** The user is waiting for a result, so background scans should pause. A long task emits it repeatedly. */
    foregroundTaskRunning: createEmitter(),
    /** A task that no screen awaits has failed. The shell shows the error. */
    backgroundTaskFailed: createEmitter<unknown>(),
  };
}

type LibraryEvents = ReturnType<typeof createLibraryEvents>;

/** The first parameter of every use case. */
export interface LibraryContext {
  platform: PlatformPorts;
  database: Database;
  events: LibraryEvents;
  preferences: PreferencesService;
  /** See `trackFileWrites`. */
  writtenRoots: ReadonlySet<string>;
}
