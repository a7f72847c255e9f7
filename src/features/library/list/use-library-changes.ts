import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createEmitter, type Unsubscribe } from '../../../core/async/emitter';
import type { TextSession } from '../../../library/reading/text-session';
import { useServices } from '../../../library/services-context';
import { findLastReadBook } from '../../../store/queries/book-list';
import { formatPercent } from '../../../ui/strings/format';

/**
 * Returns a function that subscribes to everything that changes what the library shows. Nothing is reported
 * while another screen is in front; returning to the library is itself a change.
 */
export function useLibraryChanges(): (listener: () => void) => Unsubscribe {
  const { database, events, textSessions } = useServices();
  const navigation = useNavigation();
  const [changed] = useState(() => createEmitter());

  useEffect(() => {
    let stopWatching: Unsubscribe | undefined;
    let wasCovered = false;

    function emitIfFocused() {
      if (navigation.isFocused()) changed.emit();
    }

    async function handleReturn() {
      const lastReadBook = await findLastReadBook(database.orm);
      const session = lastReadBook && (await textSessions.findSession(lastReadBook.id));
      await session?.flushPosition();
      changed.emit();
      stopWatching?.();
      // Read-aloud goes on moving the position after the reader has closed.
      stopWatching = session && watchSavedPercent(session, emitIfFocused);
    }

    const subscriptions = [
      events.booksChanged.subscribe(emitIfFocused),
      navigation.addListener('blur', () => (wasCovered = true)),
      navigation.addListener(
        'focus',
        () => wasCovered && handleReturn().catch(events.backgroundTaskFailed.emit),
      ),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      stopWatching?.();
    };
  }, [changed, database, events, navigation, textSessions]);

  return changed.subscribe;
}

function watchSavedPercent(session: TextSession, onSaved: () => void): Unsubscribe {
  return session.store.subscribe(async ({ position }, previous) => {
    if (formatPercent(position.progress) === formatPercent(previous.position.progress)) return;
    await session.flushPosition();
    onSaved();
  });
}
