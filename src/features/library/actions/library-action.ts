import type { BookSummary } from '../../../store/queries/book-list';
import type { Shelf } from '../../../store/schema/books';

/** The sheet or dialog that is open over the library. */
export type LibraryAction =
  | { kind: 'library-menu'; shelf: Shelf | undefined }
  | { kind: 'book-menu'; book: BookSummary }
  | { kind: 'rename-book'; book: BookSummary }
  | { kind: 'rename-shelf'; shelf: Shelf }
  | { kind: 'shelve' | 'new-shelf' | 'delete'; books: readonly BookSummary[] };

export interface ActionHandlers {
  onChangeAction: (action: LibraryAction | null) => void;
  onSelectBooks: (books: readonly BookSummary[]) => void;
  onEndSelection: () => void;
  onExport: (bookId: string) => void;
}
