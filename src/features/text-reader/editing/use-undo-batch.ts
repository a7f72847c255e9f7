import { revertBatch } from '../../../library/editing/reverting';
import { useServices } from '../../../library/services-context';
import { useProgressToast } from '../../../ui/exporting/use-progress-toast';
import { useToast } from '../../../ui/overlays/toast-context';
import { editingStrings } from '../../../ui/strings/editing';
import { useStrings } from '../../../ui/strings/language-context';
import { useSession } from '../session/session-context';

/** Returns a function that undoes a replace-all, and reports its progress and result in toasts. */
export function useUndoBatch(): (batchId: string) => Promise<void> {
  const services = useServices();
  const strings = useStrings(editingStrings);
  const { bookId } = useSession();
  const { showToast, showError } = useToast();
  const startProgress = useProgressToast(services.platform.clock);

  return async (batchId) => {
    // The toast that offers the undo can outlive the book's screens.
    const lease = services.textSessions.acquireSession(bookId);
    try {
      await revertBatch(services, await lease.session, batchId, startProgress(strings.undoing));
      showToast({ kind: 'success', title: strings.undone });
    } catch (error) {
      showError(error, strings.undoFailed);
    } finally {
      lease.release();
    }
  };
}
