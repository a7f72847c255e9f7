import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';

import { createSerialQueue } from '../../core/async/serial-queue';
import { IconButton } from '../controls/icon-button';
import { useToast } from '../overlays/toast-context';
import { contentsStrings } from '../strings/contents';
import { useStrings } from '../strings/language-context';

interface BookmarkToggleProps {
  isBookmarked: boolean;
  onToggle: () => Promise<void>;
}

export function BookmarkToggle({ isBookmarked, onToggle }: BookmarkToggleProps) {
  const { showError } = useToast();
  const strings = useStrings(contentsStrings);
  // Keeps a double tap from adding two bookmarks.
  const [enqueue] = useState(createSerialQueue);
  return (
    <IconButton
      icon={Bookmark}
      label={isBookmarked ? strings.removeBookmark : strings.addBookmark}
      color={isBookmarked ? 'accent' : 'text'}
      isFilled={isBookmarked}
      onPress={() => enqueue(onToggle).catch(showError)}
    />
  );
}
