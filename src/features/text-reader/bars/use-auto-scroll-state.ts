import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useToast } from '../../../ui/overlays/toast-context';
import { useSession, useSessionState } from '../session/session-context';

/** Auto-scroll switches the book to scroll mode. It ends with the book, and when anything else takes over. */
export function useAutoScrollState(isInterrupted: boolean) {
  const session = useSession();
  const { showError } = useToast();
  const isFocused = useIsFocused();
  const canScroll = useSessionState(
    ({ book, position }) => book.readingMode === 'scroll' && position.progress < 1,
  );
  const [isAutoScrolling, setIsAutoScrolling] = useState(false);
  if (isAutoScrolling && (isInterrupted || !isFocused || !canScroll)) setIsAutoScrolling(false);

  return {
    isAutoScrolling,
    startAutoScroll() {
      session.setReadingMode('scroll').then(() => setIsAutoScrolling(true), showError);
    },
    stopAutoScroll: () => setIsAutoScrolling(false),
  };
}
