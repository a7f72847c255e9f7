import { useCallback } from 'react';

import { loadTableOfContents } from '../../../library/chapters/table-of-contents';
import { useServices } from '../../../library/services-context';
import { listChapters } from '../../../store/queries/chapters';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useSession } from '../session/session-context';

/** Loads the chapters around the reading position first, and all of them once those are shown. */
export function useTableOfContents() {
  const services = useServices();
  const session = useSession();

  const loadNearbyChapters = useCallback(() => {
    const state = session.store.getState();
    return loadTableOfContents(services, state, state.anchor);
  }, [services, session]);
  const nearby = useAsyncValue(loadNearbyChapters, services.events.chaptersChanged.subscribe);

  const loadAllChapters = useCallback(
    async () =>
      nearby.value && {
        ...nearby.value,
        chapters: await listChapters(services.database.orm, session.bookId),
      },
    [services, session, nearby.value],
  );
  const all = useAsyncValue(loadAllChapters);

  return { contents: all.value ?? nearby.value, error: nearby.error ?? all.error };
}
