import { useStore } from 'zustand';

import { useToast } from '../../../ui/overlays/toast-context';
import { ReturnPill } from '../../../ui/reader/return-pill';
import { formatPercent } from '../../../ui/strings/format';
import { useBookSearch } from '../search/use-book-search';
import { useSession, useSessionState } from '../session/session-context';

/** Offers the way back after a jump. Once the reader moves on, it shows only with the bars. */
export function JumpReturn({ areBarsVisible }: { areBarsVisible: boolean }) {
  const session = useSession();
  const { showError } = useToast();
  const returnTarget = useSessionState((state) => state.returnTarget);
  const hasMovedSinceJump = useSessionState((state) => state.hasMovedSinceJump);
  const isShowingMatches = useStore(useBookSearch().store, (state) => state.selection !== null);
  if (!returnTarget || (hasMovedSinceJump && !areBarsVisible)) return null;
  return (
    <ReturnPill
      positionLabel={formatPercent(returnTarget.position.progress)}
      isCompact={isShowingMatches}
      onReturn={() => session.returnFromJump().catch(showError)}
      onDismiss={() => session.store.setState({ returnTarget: null })}
    />
  );
}
