import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCoalescingRunner } from '../core/async/coalescing-runner';
import type { PlatformPorts } from '../core/ports/platform';
import {
  DEFAULT_APP_PREFS,
  DEFAULT_READER_PREFS,
  DEFAULT_TTS_PREFS,
  type AppPrefs,
  type ReaderPrefs,
  type TtsPrefs,
} from '../core/preferences';
import type { Database, Orm } from '../store/database';
import {
  deleteBookReaderPrefs,
  loadPreferences,
  saveAppPrefs,
  saveReaderPrefs,
  saveTtsPrefs,
} from '../store/queries/preferences';

export interface Preferences {
  app: AppPrefs;
  tts: TtsPrefs;
  reader: ReaderPrefs;
  /** The settings of books with "this book only" on. */
  readerByBookId: Record<string, ReaderPrefs>;
}

export function selectReaderPrefs(preferences: Preferences, bookId: string | null): ReaderPrefs {
  return (bookId === null ? undefined : preferences.readerByBookId[bookId]) ?? preferences.reader;
}

export async function readPreferences(platform: PlatformPorts, database: Database): Promise<Preferences> {
  const stored = await loadPreferences(database.orm);
  return {
    app: stored.app ?? DEFAULT_APP_PREFS,
    tts: stored.tts ?? DEFAULT_TTS_PREFS,
    reader: stored.reader ?? {
      ...DEFAULT_READER_PREFS,
      theme: platform.deviceSettings.prefersDarkTheme() ? 'dark' : DEFAULT_READER_PREFS.theme,
      volumeKeys: platform.volumeKeys.isEnabledByDefault,
    },
    readerByBookId: stored.readerByBookId,
  };
}

/** Holds the preferences in memory. A change applies at once and is written in the background. */
export class PreferencesService {
  readonly store: StoreApi<Preferences>;
  /** Resolves once every change so far is stored. */
  readonly flushWrites = createCoalescingRunner(async () => {
    for (const [rowKey, writeRow] of this.pendingWrites) {
      this.pendingWrites.delete(rowKey);
      await writeRow(this.database.orm);
    }
  });
  /** The latest write for each row, so that a slider drag does not queue one for each value. */
  private readonly pendingWrites = new Map<string, (orm: Orm) => Promise<void>>();

  constructor(
    initialPreferences: Preferences,
    private readonly database: Database,
    private readonly onWriteError: (error: unknown) => void,
  ) {
    this.store = createStore(() => initialPreferences);
  }

  updateAppPrefs(changes: Partial<AppPrefs>): void {
    const app = { ...this.store.getState().app, ...changes };
    this.store.setState({ app });
    this.scheduleWrite('app', (orm) => saveAppPrefs(orm, app));
  }

  updateTtsPrefs(changes: Partial<TtsPrefs>): void {
    const tts = { ...this.store.getState().tts, ...changes };
    this.store.setState({ tts });
    this.scheduleWrite('tts', (orm) => saveTtsPrefs(orm, tts));
  }

  /** Changes the settings that apply to `bookId`: its own if it has them, else the global ones. */
  updateReaderPrefs(bookId: string | null, changes: Partial<ReaderPrefs>): void {
    const preferences = this.store.getState();
    const reader = { ...selectReaderPrefs(preferences, bookId), ...changes };
    if (bookId !== null && bookId in preferences.readerByBookId) {
      this.setBookReaderPrefs(bookId, reader);
      return;
    }
    this.store.setState({ reader });
    this.scheduleWrite('reader', (orm) => saveReaderPrefs(orm, null, reader));
  }

  /** Gives `bookId` its own settings, or returns it to the global ones if `prefs` is null. */
  setBookReaderPrefs(bookId: string, prefs: ReaderPrefs | null): void {
    const readerByBookId = { ...this.store.getState().readerByBookId };
    if (prefs) readerByBookId[bookId] = prefs;
    else delete readerByBookId[bookId];
    this.store.setState({ readerByBookId });
    this.scheduleWrite(bookId, (orm) =>
      prefs ? saveReaderPrefs(orm, bookId, prefs) : deleteBookReaderPrefs(orm, bookId),
    );
  }

  private scheduleWrite(rowKey: string, writeRow: (orm: Orm) => Promise<void>): void {
    this.pendingWrites.set(rowKey, writeRow);
    this.flushWrites().catch(this.onWriteError);
  }
}
