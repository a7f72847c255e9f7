import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { BookSummary } from '../../../store/queries/book-list';

export interface BookSelection {
  /** By id. Null unless the library is selecting books. */
  selectedBooks: ReadonlyMap<string, BookSummary> | null;
  selectBooks: (books: readonly BookSummary[]) => void;
  toggleBook: (book: BookSummary) => void;
  endSelection: () => void;
}

export function useSelection(): BookSelection {
  const navigation = useNavigation();
  const [selectedBooks, setSelectedBooks] = useState<ReadonlyMap<string, BookSummary> | null>(null);
  const isSelecting = selectedBooks !== null;

  const endSelection = useCallback(() => setSelectedBooks(null), []);

  const toggleBook = useCallback((book: BookSummary) => {
    setSelectedBooks((previous) => {
      const next = new Map(previous);
      if (next.has(book.id)) next.delete(book.id);
      else next.set(book.id, book);
      return next;
    });
  }, []);

  const selectBooks = useCallback((books: readonly BookSummary[]) => {
    setSelectedBooks(new Map(books.map((book) => [book.id, book])));
  }, []);

  useEffect(() => navigation.addListener('blur', endSelection), [navigation, endSelection]);

  useEffect(() => {
    if (!isSelecting || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      endSelection();
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting, endSelection]);

  return { selectedBooks, selectBooks, toggleBook, endSelection };
}
