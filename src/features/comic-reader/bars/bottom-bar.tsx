import { useCallback, useState } from 'react';

import { useServices } from '../../../library/services-context';
import { findChapterAtOffset } from '../../../store/queries/chapters';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useToast } from '../../../ui/overlays/toast-context';
import { ProgressScrubber } from '../../../ui/reader/progress-scrubber';
import { useComicSession, useComicState } from '../session/session-context';
import { formatPageLabel, useVisiblePages } from '../session/use-visible-pages';

export function BottomBar() {
  const { database } = useServices();
  const session = useComicSession();
  const { showError } = useToast();
  const isReversed = useComicState((state) => state.readingMode === 'manga');
  const { firstIndex, lastIndex } = useVisiblePages();
  const [previewIndex, setPreviewIndex] = useState<number | null>(null);
  const pageIndex = previewIndex ?? lastIndex;
  const pageCount = session.pages.count;
  const { value: episode } = useAsyncValue(
    useCallback(
      () => findChapterAtOffset(database.orm, session.book.id, pageIndex),
      [database, session, pageIndex],
    ),
  );

  async function jumpToPage(pageNumber: number) {
    await session.jumpTo({ pageIndex: pageNumber - 1, offsetY: 0 }).catch(showError);
    setPreviewIndex(null);
  }

  return (
    <ProgressScrubber
      title={episode?.title ?? ''}
      range={{ min: 1, max: pageCount, step: 1 }}
      value={pageIndex + 1}
      valueText={formatPageLabel(pageCount, previewIndex ?? firstIndex, pageIndex)}
      isReversed={isReversed}
      onChange={(pageNumber) => setPreviewIndex(pageNumber - 1)}
      onCommit={jumpToPage}
    />
  );
}
