import Bookmark from 'lucide-react-native/icons/bookmark';
import { useCallback, useState } from 'react';

import { createSerialQueue } from '../../../core/async/serial-queue';
import { listBookmarkIdsInRange, toggleBookmark } from '../../../library/bookmarks/text-bookmarks';
import { useServices } from '../../../library/services-context';
import { IconButton } from '../../../ui/controls/icon-button';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useToast } from '../../../ui/overlays/toast-context';
import { contentsStrings } from '../../../ui/strings/contents';
import { useStrings } from '../../../ui/strings/language-context';
import { useSessionState } from '../session/session-context';

/** Shows whether the text on screen has a bookmark, and adds or removes it. */
export function BookmarkButton() {
  const services = useServices();
  const { showError } = useToast();
  const strings = useStrings(contentsStrings);
  const book = useSessionState((state) => state.book);
  const document = useSessionState((state) => state.document);
  const visibleRange = useSessionState((state) => state.visibleRange);
  // Keeps a double tap from adding two bookmarks.
  const [enqueue] = useState(createSerialQueue);

  const loadIsBookmarked = useCallback(
    async () =>
      visibleRange !== null &&
      (await listBookmarkIdsInRange(services, { book, document }, visibleRange)).length > 0,
    [services, book, document, visibleRange],
  );
  const { value: isBookmarked } = useAsyncValue(loadIsBookmarked, services.events.bookmarksChanged.subscribe);

  function togglePageBookmark() {
    if (visibleRange)
      enqueue(() => toggleBookmark(services, { book, document }, visibleRange)).catch(showError);
  }

  return (
    <IconButton
      icon={Bookmark}
      label={isBookmarked ? strings.removeBookmark : strings.addBookmark}
      color={isBookmarked ? 'accent' : 'text'}
      isFilled={isBookmarked}
      onPress={togglePageBookmark}
    />
  );
}
