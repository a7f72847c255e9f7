import { match } from 'ts-pattern';

import { deleteBooks } from '../../../library/collection/delete-books';
import { renameBook } from '../../../library/collection/rename-book';
import { renameShelf, shelveBooks } from '../../../library/collection/shelves';
import { useServices } from '../../../library/services-context';
import type { BookSummary } from '../../../store/queries/book-list';
import type { Shelf } from '../../../store/schema/books';
import { useToast } from '../../../ui/overlays/toast-context';
import { useStrings } from '../../../ui/strings/language-context';
import { libraryStrings } from '../../../ui/strings/library';
import { DeleteDialog } from './delete-dialog';
import type { ActionHandlers, LibraryAction } from './library-action';
import { BookMenu, LibraryMenu, ShelfMenu } from './menus';
import { NameDialog } from './name-dialog';

interface ActionOverlayProps extends ActionHandlers {
  action: LibraryAction;
  shelves: readonly Shelf[];
}

export function ActionOverlay({ action, shelves, ...handlers }: ActionOverlayProps) {
  const { onChangeAction, onEndSelection, onExport } = handlers;
  const services = useServices();
  const strings = useStrings(libraryStrings);
  const { showError } = useToast();
  const closeOverlay = () => onChangeAction(null);

  function handleShelve(books: readonly BookSummary[], shelfName: string | null) {
    onEndSelection();
    shelveBooks(services, listBookIds(books), shelfName).catch(showError);
  }

  function handleDelete(books: readonly BookSummary[]) {
    onEndSelection();
    deleteBooks(services, listBookIds(books)).catch(showError);
  }

  return match(action)
    .with({ kind: 'library-menu' }, ({ shelf }) => <LibraryMenu shelf={shelf} {...handlers} />)
    .with({ kind: 'book-menu' }, ({ book }) => <BookMenu book={book} {...handlers} />)
    .with({ kind: 'rename-book' }, ({ book }) => (
      <NameDialog
        title={strings.rename}
        fieldLabel={strings.title}
        initialName={book.title}
        onSave={(title) => renameBook(services, book.id, title).catch(showError)}
        onClose={closeOverlay}
      />
    ))
    .with({ kind: 'rename-shelf' }, ({ shelf }) => (
      <NameDialog
        title={strings.renameShelf}
        fieldLabel={strings.shelfName}
        initialName={shelf.name}
        onSave={(name) => renameShelf(services, shelf.id, name).catch(showError)}
        onClose={closeOverlay}
      />
    ))
    .with({ kind: 'shelve' }, ({ books }) => (
      <ShelfMenu
        books={books}
        shelves={shelves}
        onChoose={(shelfName) => handleShelve(books, shelfName)}
        onCreateShelf={() => onChangeAction({ kind: 'new-shelf', books })}
        onClose={closeOverlay}
      />
    ))
    .with({ kind: 'new-shelf' }, ({ books }) => (
      <NameDialog
        title={strings.newShelf}
        fieldLabel={strings.shelfName}
        onSave={(shelfName) => handleShelve(books, shelfName)}
        onClose={closeOverlay}
      />
    ))
    .with({ kind: 'delete' }, ({ books }) => (
      <DeleteDialog
        books={books}
        onDelete={() => handleDelete(books)}
        onExport={onExport}
        onClose={closeOverlay}
      />
    ))
    .exhaustive();
}

function listBookIds(books: readonly BookSummary[]): string[] {
  return books.map((book) => book.id);
}
