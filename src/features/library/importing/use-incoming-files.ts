import { useEffect } from 'react';

import { useServices } from '../../../library/services-context';
import { useOpenBook } from '../use-open-book';

/** Imports each file that another app opens with this one, and shows its first book. */
export function useIncomingFiles(): void {
  const { platform, importQueue } = useServices();
  const openBook = useOpenBook();
  useEffect(
    () =>
      platform.incomingFiles.subscribe(async (file) => {
        const { outcomes, stopReason } = await importQueue.importFiles([file]);
        const firstImport = outcomes.find((outcome) => outcome.status !== 'refused');
        if (firstImport && stopReason === null) openBook(firstImport.book);
      }),
    [platform, importQueue, openBook],
  );
}
