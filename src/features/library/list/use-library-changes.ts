import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createEmitter, type Unsubscribe } from '../../../core/async/emitter';
import { useServices } from '../../../library/services-context';

/** Long enough for a reader to draw its first page, and too short for anyone to leave it. */
const COVERED_DELAY_MS = 250;

/**
 * Returns a function that subscribes to the changes of the library. They are also reported while a reader covers
 * it, so that no card moves under a finger after the return.
 */
export function useLibraryChanges(): (listener: () => void) => Unsubscribe {
  const { events } = useServices();
  const navigation = useNavigation();
  const [changed] = useState(() => createEmitter());

  useEffect(() => {
    let timerId: ReturnType<typeof setTimeout> | undefined;

    function reportChange() {
      clearTimeout(timerId);
      timerId = undefined;
      changed.emit();
    }

    const unsubscribeFromBooks = events.booksChanged.subscribe(() => {
      if (navigation.isFocused()) reportChange();
      else timerId ??= setTimeout(reportChange, COVERED_DELAY_MS);
    });
    const unsubscribeFromFocus = navigation.addListener('focus', () => {
      if (timerId !== undefined) reportChange();
    });
    return () => {
      unsubscribeFromBooks();
      unsubscribeFromFocus();
      clearTimeout(timerId);
    };
  }, [changed, events, navigation]);

  return changed.subscribe;
}
