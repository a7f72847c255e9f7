import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Library from 'lucide-react-native/icons/library';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';

import { removeShelf } from '../../../library/collection/shelves';
import { useServices } from '../../../library/services-context';
import type { BookSummary } from '../../../store/queries/book-list';
import type { Shelf } from '../../../store/schema/books';
import { MenuSheet, type MenuItem } from '../../../ui/overlays/menu-sheet';
import { useToast } from '../../../ui/overlays/toast-context';
import { commonStrings } from '../../../ui/strings/common';
import { useStrings } from '../../../ui/strings/language-context';
import { libraryStrings } from '../../../ui/strings/library';
import { useFilePicking } from '../importing/use-file-picking';
import type { ActionHandlers } from './library-action';

export function BookMenu({
  book,
  onChangeAction,
  onSelectBooks,
  onExport,
}: ActionHandlers & { book: BookSummary }) {
  const strings = useStrings(libraryStrings);
  const common = useStrings(commonStrings);
  const books = [book];
  const exportItem = { label: strings.exportTxt, icon: Share, onPress: () => onExport(book.id) };
  const items: MenuItem[] = [
    { label: strings.rename, icon: Pencil, onPress: () => onChangeAction({ kind: 'rename-book', book }) },
    ...(book.format === 'comic' ? [] : [exportItem]),
    { label: strings.moveToShelf, icon: Library, onPress: () => onChangeAction({ kind: 'shelve', books }) },
    { label: strings.select, icon: CircleCheck, onPress: () => onSelectBooks(books) },
    {
      label: common.delete,
      icon: Trash,
      isDestructive: true,
      onPress: () => onChangeAction({ kind: 'delete', books }),
    },
  ];
  return <MenuSheet title={book.title} items={items} onClose={() => onChangeAction(null)} />;
}

/** `shelf` is the one that the library is filtered by. */
export function LibraryMenu({
  shelf,
  onChangeAction,
  onSelectBooks,
}: ActionHandlers & { shelf: Shelf | undefined }) {
  const services = useServices();
  const strings = useStrings(libraryStrings);
  const { showError } = useToast();
  const { pickDirectory } = useFilePicking();
  const items: MenuItem[] = [
    { label: strings.importDirectory, icon: FolderPlus, onPress: pickDirectory },
    { label: strings.selectBooks, icon: CircleCheck, onPress: () => onSelectBooks([]) },
  ];
  if (shelf) {
    items.push(
      {
        label: strings.renameShelf,
        icon: Pencil,
        onPress: () => onChangeAction({ kind: 'rename-shelf', shelf }),
      },
      {
        label: strings.removeShelf,
        description: strings.removeShelfDescription,
        icon: X,
        onPress: () => removeShelf(services, shelf.id).catch(showError),
      },
    );
  }
  return (
    <MenuSheet title={shelf?.name ?? strings.library} items={items} onClose={() => onChangeAction(null)} />
  );
}

interface ShelfMenuProps {
  books: readonly BookSummary[];
  shelves: readonly Shelf[];
  onChoose: (shelfName: string | null) => void;
  onCreateShelf: () => void;
  onClose: () => void;
}

export function ShelfMenu({ books, shelves, onChoose, onCreateShelf, onClose }: ShelfMenuProps) {
  const strings = useStrings(libraryStrings);
  const items: MenuItem[] = [
    { label: strings.newShelf, icon: Plus, onPress: onCreateShelf },
    ...shelves.map(({ id, name }) => ({
      label: name,
      icon: Library,
      isChecked: books.every((book) => book.shelfId === id),
      onPress: () => onChoose(name),
    })),
  ];
  if (books.some((book) => book.shelfId !== null)) {
    items.push({ label: strings.takeOffShelf, icon: X, onPress: () => onChoose(null) });
  }
  return <MenuSheet title={strings.moveToShelf} items={items} onClose={onClose} />;
}
