import type { ImportReport, RefusedFile } from './import-report';

export interface ImportProgress {
  fileName: string;
  /** The completed fraction of the current file, from 0 to 1. */
  fraction: number;
  finishedFileCount: number;
  /** Grows when a bundle is opened. */
  fileCount: number;
  lastRefusal: RefusedFile | null;
}

/** A file that continues a book of the library. */
export interface UpdateOffer {
  fileName: string;
  bookTitle: string;
  /** The edits that an update would discard, because the file changes their text. */
  lostEditCount: number;
}

export type UpdateChoice = 'update' | 'add' | 'skip';

/** The UI's side of an import. */
export interface ImportListener {
  onProgress(progress: ImportProgress): void;
  confirmUpdate(offer: UpdateOffer): Promise<UpdateChoice>;
  onFinish(report: ImportReport): void;
}
