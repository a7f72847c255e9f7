import type { PlatformPorts } from '../core/ports/platform';
import type { Database } from '../store/database';
import { ChapterScanner } from './chapters/chapter-scanner';
import { trackFileWrites } from './collection/write-tracking';
import { createLibraryEvents, type LibraryContext } from './context';
import { FontService } from './fonts/font-service';
import { ImageCache } from './images/image-cache';
import { ImportQueue } from './importing/import-queue';
import { PreferencesService, readPreferences } from './preferences-service';
import { TextSessionRegistry } from './reading/text-session-registry';
import { NarrationService } from './speech/narration-service';

/** The context and the stateful services. The app creates them once, at launch. */
export interface Services extends LibraryContext {
  chapterScanner: ChapterScanner;
  fonts: FontService;
  imageCache: ImageCache;
  importQueue: ImportQueue;
  narration: NarrationService;
  textSessions: TextSessionRegistry;
}

export async function createServices(ports: PlatformPorts, database: Database): Promise<Services> {
  const { platform, writtenRoots } = trackFileWrites(ports);
  const events = createLibraryEvents();
  const storedPreferences = await readPreferences(platform, database);
  const preferences = new PreferencesService(storedPreferences, database, events.backgroundTaskFailed.emit);
  const context = { platform, database, events, preferences, writtenRoots };

  const chapterScanner = new ChapterScanner(context);
  const textSessions = new TextSessionRegistry(context, chapterScanner);
  return {
    ...context,
    chapterScanner,
    fonts: new FontService(context),
    imageCache: new ImageCache(context),
    importQueue: new ImportQueue(context, chapterScanner, textSessions),
    narration: new NarrationService(context, textSessions),
    textSessions,
  };
}
