import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';

import { createSerialQueue } from '../../../core/async/serial-queue';
import { isBookmarkInView, toggleComicBookmark } from '../../../library/comics/comic-bookmarks';
import { useServices } from '../../../library/services-context';
import { IconButton } from '../../../ui/controls/icon-button';
import { useToast } from '../../../ui/overlays/toast-context';
import { contentsStrings } from '../../../ui/strings/contents';
import { useStrings } from '../../../ui/strings/language-context';
import { useComicSession, useComicState } from '../session/session-context';
import { useBookmarks } from '../session/use-bookmarks';
import { useIsTwoPage } from '../session/use-visible-pages';

/** Shows whether the page in view has a bookmark, and adds or removes it. */
export function BookmarkButton() {
  const services = useServices();
  const session = useComicSession();
  const { showError } = useToast();
  const strings = useStrings(contentsStrings);
  const isTwoPage = useIsTwoPage();
  const { value: bookmarks = [] } = useBookmarks();
  const isBookmarked = useComicState((state) =>
    bookmarks.some((bookmark) => isBookmarkInView(bookmark, state, isTwoPage)),
  );
  // Keeps a double tap from adding two bookmarks.
  const [enqueue] = useState(createSerialQueue);

  return (
    <IconButton
      icon={Bookmark}
      label={isBookmarked ? strings.removeBookmark : strings.addBookmark}
      color={isBookmarked ? 'accent' : 'text'}
      isFilled={isBookmarked}
      onPress={() => enqueue(() => toggleComicBookmark(services, session, isTwoPage)).catch(showError)}
    />
  );
}
