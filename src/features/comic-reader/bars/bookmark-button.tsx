import { isBookmarkInView, toggleComicBookmark } from '../../../library/comics/comic-bookmarks';
import { useServices } from '../../../library/services-context';
import { BookmarkToggle } from '../../../ui/reader/bookmark-toggle';
import { useComicSession, useComicState } from '../session/session-context';
import { useBookmarks } from '../session/use-bookmarks';
import { useIsTwoPage } from '../session/use-visible-pages';

/** Shows whether the page in view has a bookmark, and adds or removes it. */
export function BookmarkButton() {
  const services = useServices();
  const session = useComicSession();
  const isTwoPage = useIsTwoPage();
  const { value: bookmarks = [] } = useBookmarks();
  const isBookmarked = useComicState((state) =>
    bookmarks.some((bookmark) => isBookmarkInView(bookmark, state, isTwoPage)),
  );
  return (
    <BookmarkToggle
      isBookmarked={isBookmarked}
      onToggle={() => toggleComicBookmark(services, session, isTwoPage)}
    />
  );
}
