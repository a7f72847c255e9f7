import { StackActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../../library/services-context';
import type { RouteParams } from '../../../ui/routes';

/** Returns to the library when an import replaces the file of the open book, whose reader holds the old one. */
export function useReaderClosing(): void {
  const { events } = useServices();
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  useEffect(
    () =>
      events.bookClosing.subscribe(({ bookId }) => {
        const isOpen = navigation.getState()?.routes.some((route) => route.params?.bookId === bookId);
        if (isOpen) navigation.dispatch(StackActions.popToTop());
      }),
    [events, navigation],
  );
}
