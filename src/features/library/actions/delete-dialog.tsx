import type { BookSummary } from '../../../store/queries/book-list';
import { AppText } from '../../../ui/controls/app-text';
import { Dialog, type DialogAction } from '../../../ui/overlays/dialog';
import { commonStrings } from '../../../ui/strings/common';
import { useStrings } from '../../../ui/strings/language-context';
import { libraryStrings } from '../../../ui/strings/library';

const MAX_LISTED_TITLE_COUNT = 20;

interface DeleteDialogProps {
  books: readonly BookSummary[];
  onDelete: () => void;
  onExport: (bookId: string) => void;
  onClose: () => void;
}

export function DeleteDialog({ books, onDelete, onExport, onClose }: DeleteDialogProps) {
  const strings = useStrings(libraryStrings);
  const common = useStrings(commonStrings);
  const onlyBook = books.length === 1 ? books[0] : undefined;
  const editedTitles = books.filter((book) => book.hasEdits).map((book) => book.title);
  const editWarning = onlyBook
    ? strings.bookHasEdits
    : `${strings.booksHaveEdits(editedTitles.length)}\n${editedTitles.slice(0, MAX_LISTED_TITLE_COUNT).join(', ')}`;

  const actions: DialogAction[] = [{ label: common.delete, variant: 'danger', onPress: onDelete }];
  if (onlyBook?.hasEdits) actions.push({ label: strings.exportTxt, onPress: () => onExport(onlyBook.id) });

  return (
    <Dialog
      title={onlyBook ? strings.deleteBookTitle(onlyBook.title) : strings.deleteBooksTitle(books.length)}
      message={strings.deleteMessage}
      actions={actions}
      onClose={onClose}
    >
      {editedTitles.length > 0 && <AppText color="danger">{editWarning}</AppText>}
    </Dialog>
  );
}
