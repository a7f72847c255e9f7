import type { ExportDestination } from '../../../core/ports/file-exchange';
import { exportTextBook } from '../../../library/exporting/export-text-book';
import { useServices } from '../../../library/services-context';
import { getBook } from '../../../store/queries/books';
import { countInactiveEdits } from '../../../store/queries/page-edits';
import { DestinationMenu } from '../../../ui/exporting/destination-menu';
import { useProgressToast } from '../../../ui/exporting/use-progress-toast';
import { useToast } from '../../../ui/overlays/toast-context';
import { exportStrings } from '../../../ui/strings/exporting';
import { useStrings } from '../../../ui/strings/language-context';
import { readerStrings } from '../../../ui/strings/reader';

/** Asks for a destination and starts the export, which reports in toasts and continues after `onFinish`. */
export function ExportFlow({ bookId, onFinish }: { bookId: string; onFinish: () => void }) {
  const services = useServices();
  const strings = useStrings(exportStrings);
  const reader = useStrings(readerStrings);
  const { showToast, showError, hideToast } = useToast();
  const startProgress = useProgressToast(services.platform.clock);

  function showResult(title: string, hasInactiveEdits: boolean) {
    if (hasInactiveEdits) showToast({ kind: 'info', title, message: strings.inactiveEditsOmitted });
    else showToast({ kind: 'success', title });
  }

  async function exportBook(destination: ExportDestination) {
    const book = await getBook(services.database.orm, bookId);
    try {
      const options = startProgress(strings.exporting(book.title));
      const inactiveCounts = await countInactiveEdits(services.database.orm, book);
      const fileName = await exportTextBook(services, book, destination, options);
      if (fileName === null) hideToast();
      else showResult(strings.exported(fileName), inactiveCounts.length > 0);
    } catch (error) {
      showError(error, strings.exportFailed(book.title));
    }
  }

  return (
    <DestinationMenu
      title={reader.exportTxt}
      destinations={services.platform.fileExporter.destinations}
      onSelect={(destination) => exportBook(destination).catch(showError)}
      onClose={onFinish}
    />
  );
}
