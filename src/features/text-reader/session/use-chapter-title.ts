import { useCallback } from 'react';

import { useServices } from '../../../library/services-context';
import { findChapterAtOffset, findChapterAtProgress, getChapterTitle } from '../../../store/queries/chapters';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useSession, useSessionState } from './session-context';

/** Returns the title of the chapter at `previewProgress`, or at the reading position if that is null. */
export function useChapterTitle(previewProgress: number | null = null): string {
  const { database, events } = useServices();
  const { bookId } = useSession();
  const document = useSessionState((state) => state.document);
  const anchor = useSessionState((state) => state.anchor);

  const loadChapter = useCallback(async () => {
    if (previewProgress !== null) return findChapterAtProgress(database.orm, bookId, previewProgress);
    const { sourceOffset } = await document.toSourcePosition(anchor);
    return findChapterAtOffset(database.orm, bookId, sourceOffset);
  }, [database, bookId, document, anchor, previewProgress]);

  const { value: chapter } = useAsyncValue(loadChapter, events.chaptersChanged.subscribe);
  return chapter ? getChapterTitle(chapter) : '';
}
