import List from 'lucide-react-native/icons/list';
import { useCallback } from 'react';

import { findFloorIndex } from '../../../core/binary-search';
import { parseComicLocator, type ComicPosition } from '../../../core/locator';
import { addBookmark, removeBookmarks } from '../../../library/bookmarks/bookmarks';
import { useServices } from '../../../library/services-context';
import { listChapters } from '../../../store/queries/chapters';
import { BookmarkList } from '../../../ui/contents/bookmark-list';
import { ContentsList } from '../../../ui/contents/contents-list';
import { ContentsTabsSheet } from '../../../ui/contents/contents-tabs-sheet';
import { LoadState } from '../../../ui/contents/load-state';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useToast } from '../../../ui/overlays/toast-context';
import { EmptyState } from '../../../ui/screen/empty-state';
import { comicStrings } from '../../../ui/strings/comics';
import { formatPercent } from '../../../ui/strings/format';
import { useStrings } from '../../../ui/strings/language-context';
import { useComicSession } from '../session/session-context';
import { useBookmarks } from '../session/use-bookmarks';
import { useVisiblePages } from '../session/use-visible-pages';

interface TabProps {
  onJump: (target: ComicPosition) => void;
}

export function ContentsSheet({ onClose }: { onClose: () => void }) {
  const session = useComicSession();
  const { showError } = useToast();
  const strings = useStrings(comicStrings);
  return (
    <ContentsTabsSheet
      chaptersTabName={strings.episodes}
      onClose={onClose}
      renderTab={(tab, close) => {
        const Tab = tab === 'chapters' ? EpisodesTab : BookmarksTab;
        return <Tab onJump={(target) => session.jumpTo(target).then(() => close(), showError)} />;
      }}
    />
  );
}

function EpisodesTab({ onJump }: TabProps) {
  const { database } = useServices();
  const strings = useStrings(comicStrings);
  const bookId = useComicSession().book.id;
  const { lastIndex } = useVisiblePages();
  const loadEpisodes = useCallback(() => listChapters(database.orm, bookId), [database, bookId]);
  const { value: episodes, error } = useAsyncValue(loadEpisodes);

  if (!episodes) return <LoadState error={error} />;
  if (episodes.length === 0) {
    return <EmptyState icon={List} title={strings.noEpisodes} message={strings.noEpisodesHint} />;
  }
  return (
    <ContentsList
      entries={episodes}
      currentIndex={findFloorIndex(episodes, lastIndex, ({ startOffset }) => startOffset)}
      getPositionLabel={({ startOffset }) => strings.pageName(startOffset + 1)}
      onSelect={({ startOffset }) => onJump({ pageIndex: startOffset, offsetY: 0 })}
    />
  );
}

function BookmarksTab({ onJump }: TabProps) {
  const services = useServices();
  const strings = useStrings(comicStrings);
  const { value: bookmarks, error } = useBookmarks();

  if (!bookmarks) return <LoadState error={error} />;
  return (
    <BookmarkList
      bookmarks={bookmarks}
      getPositionLabel={({ locator, progress }) =>
        `${strings.pageName(parseComicLocator(locator).pageIndex + 1)} · ${formatPercent(progress)}`
      }
      onSelect={({ locator }) => onJump(parseComicLocator(locator))}
      onRemove={({ bookId, id }) => removeBookmarks(services, bookId, [id])}
      onRestore={(bookmark) => addBookmark(services, bookmark)}
    />
  );
}
