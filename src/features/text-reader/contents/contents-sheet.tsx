import type { TextPosition } from '../../../core/text/positions';
import { ContentsTabsSheet } from '../../../ui/contents/contents-tabs-sheet';
import { useToast } from '../../../ui/overlays/toast-context';
import { useSession } from '../session/session-context';
import { BookmarksTab } from './bookmarks-tab';
import { ChaptersTab } from './chapters-tab';

export function ContentsSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const { showError } = useToast();
  return (
    <ContentsTabsSheet
      onClose={onClose}
      renderTab={(tab, close) => {
        const jumpAndClose = (target: Promise<TextPosition>) =>
          target.then((position) => session.jumpTo(position)).then(close, showError);
        return tab === 'chapters' ? (
          <ChaptersTab onJump={jumpAndClose} />
        ) : (
          <BookmarksTab onJump={jumpAndClose} />
        );
      }}
    />
  );
}
