import { useToast } from '../../../ui/overlays/toast-context';
import { ReturnPill } from '../../../ui/reader/return-pill';
import { useComicSession, useComicState } from '../session/session-context';
import { formatPageLabel } from '../session/use-visible-pages';

/** Offers the way back after a jump. Once the reader moves on, it shows only with the bars. */
export function JumpReturn({ areBarsVisible }: { areBarsVisible: boolean }) {
  const session = useComicSession();
  const { showError } = useToast();
  const returnPosition = useComicState((state) => state.returnPosition);
  const hasMovedSinceJump = useComicState((state) => state.hasMovedSinceJump);
  if (!returnPosition || (hasMovedSinceJump && !areBarsVisible)) return null;
  return (
    <ReturnPill
      positionLabel={formatPageLabel(session.pages.count, returnPosition.pageIndex)}
      onReturn={() => session.returnFromJump().catch(showError)}
      onDismiss={() => session.store.setState({ returnPosition: null })}
    />
  );
}
