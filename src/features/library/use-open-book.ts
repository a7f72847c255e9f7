import { CommonActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { Book } from '../../store/schema/books';
import { useToastStore } from '../../ui/overlays/toast-context';
import { getReaderRouteName, type RouteParams } from '../../ui/routes';

/** Returns a function that shows a book's reader directly above the library, from any screen. */
export function useOpenBook(): (book: Pick<Book, 'id' | 'format'>) => void {
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  const toastStore = useToastStore();
  return useCallback(
    ({ id, format }) => {
      Keyboard.dismiss();
      // The confirmation of an import would otherwise cover the first page.
      if (toastStore.getState().content?.kind === 'success') toastStore.setState({ content: null });
      navigation.dispatch((state) => {
        const openReader = state.routes.find((route) => route.params?.bookId === id);
        const reader = openReader ?? { name: getReaderRouteName(format), params: { bookId: id } };
        return CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), reader] });
      });
    },
    [navigation, toastStore],
  );
}
