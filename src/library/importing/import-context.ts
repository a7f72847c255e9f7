import type { ChapterScanner } from '../chapters/chapter-scanner';
import type { LibraryContext } from '../context';
import type { TextSessionRegistry } from '../reading/text-session-registry';

export interface ImportContext extends LibraryContext {
  chapterScanner: ChapterScanner;
  textSessions: TextSessionRegistry;
}
