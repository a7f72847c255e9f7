import type { TaskOptions } from '../../core/async/checkpoint';
import type { Orm } from '../../store/database';
import type { NewBook } from '../../store/queries/books';

/** An analyzer may write files, such as a cover, into the directory of `bookId`. It writes no records. */
export interface AnalysisOptions extends TaskOptions {
  bookId: string;
}

/** What a format's analyzer learns from a file during import. */
export interface BookAnalysis {
  /** The title in the file's metadata. Null to use the file's name. */
  title: string | null;
  fields: Pick<
    NewBook,
    | 'format'
    | 'language'
    | 'readingMode'
    | 'lastLocator'
    | 'encoding'
    | 'locatorEncoding'
    | 'joinLines'
    | 'joinProfile'
    | 'coverPath'
  >;
  /** Runs in the transaction that inserts the book. */
  insertRecords?: (orm: Orm) => Promise<void>;
}
