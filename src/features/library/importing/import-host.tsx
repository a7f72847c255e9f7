import { use, useEffect, useState } from 'react';

import type { UpdateChoice, UpdateOffer } from '../../../library/importing/import-listener';
import type { ImportReport } from '../../../library/importing/import-report';
import { useServices } from '../../../library/services-context';
import { useToast, type ToastContent } from '../../../ui/overlays/toast-context';
import { commonStrings } from '../../../ui/strings/common';
import { importStrings } from '../../../ui/strings/importing';
import { LanguageContext } from '../../../ui/strings/language-context';
import { useOpenBook } from '../use-open-book';
import { describeProgress, describeReport, getOnlyOutcome, needsSummarySheet } from './import-messages';
import { SummarySheet } from './summary-sheet';
import { UpdateDialog } from './update-dialog';
import { useIncomingFiles } from './use-incoming-files';
import { useReaderClosing } from './use-reader-closing';

interface PendingUpdate {
  offer: UpdateOffer;
  onChoose: (choice: UpdateChoice) => void;
}

/** Shows the progress, questions and results of imports, over whichever screen is in front. */
export function ImportHost() {
  const { importQueue } = useServices();
  const language = use(LanguageContext);
  const { showToast, hideToast } = useToast();
  const openBook = useOpenBook();
  const [pendingUpdate, setPendingUpdate] = useState<PendingUpdate | null>(null);
  const [summary, setSummary] = useState<ImportReport | null>(null);

  useEffect(() => {
    const strings = importStrings[language];
    const cancelAction = { label: commonStrings[language].cancel, onPress: () => importQueue.cancelImport() };

    function getReportAction(report: ImportReport): ToastContent['action'] {
      if (report.outcomes.length + report.extraFileNames.length > 1) {
        return { label: strings.details, onPress: () => setSummary(report) };
      }
      const outcome = getOnlyOutcome(report);
      if (outcome?.status !== 'duplicate') return undefined;
      return { label: strings.open, onPress: () => openBook(outcome.book) };
    }

    return importQueue.setListener({
      onProgress: (progress) => showToast({ ...describeProgress(progress, language), action: cancelAction }),
      confirmUpdate(offer) {
        hideToast();
        return new Promise((onChoose) => setPendingUpdate({ offer, onChoose }));
      },
      onFinish(report) {
        if (needsSummarySheet(report)) {
          hideToast();
          setSummary(report);
        } else {
          showToast({ ...describeReport(report, language), action: getReportAction(report) });
        }
      },
    });
  }, [importQueue, language, showToast, hideToast, openBook]);

  useIncomingFiles();
  useReaderClosing();

  if (pendingUpdate) return <UpdateDialog {...pendingUpdate} onClose={() => setPendingUpdate(null)} />;
  return summary && <SummarySheet report={summary} onClose={() => setSummary(null)} />;
}
