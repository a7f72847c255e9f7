import { useCallback, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useServices } from '../../library/services-context';
import { books } from '../../store/schema/books';
import { AppText } from '../../ui/controls/app-text';
import { Button } from '../../ui/controls/button';
import { useAsyncValue } from '../../ui/hooks/use-async-value';
import { getReaderRouteName, type ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen/screen';

interface LibraryScreenProps extends ScreenProps<'Library'> {
  /** Docked below the list. */
  miniPlayer: ReactNode;
  onExport: (bookId: string) => void;
}

export function LibraryScreen({ navigation, miniPlayer }: LibraryScreenProps) {
  const { database, events, platform, importQueue } = useServices();
  const loadBooks = useCallback(() => database.orm.select().from(books).all(), [database]);
  const { value = [] } = useAsyncValue(loadBooks, events.booksChanged.subscribe);

  async function importFiles() {
    await importQueue.importFiles(await platform.filePicker.pickFiles('books'));
  }

  return (
    <Screen>
      <Button label="Import" onPress={importFiles} />
      <Button label="Settings" variant="plain" onPress={() => navigation.navigate('Settings')} />
      {value.map((book) => (
        <Pressable
          key={book.id}
          testID="book-card"
          onPress={() => navigation.navigate(getReaderRouteName(book.format), { bookId: book.id })}
        >
          <AppText>{book.title}</AppText>
        </Pressable>
      ))}
      {miniPlayer}
    </Screen>
  );
}
