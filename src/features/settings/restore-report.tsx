import { useEffect, useEffectEvent } from 'react';

import type { RestoreSummary } from '../../library/backup/restore-backup';
import { useToast } from '../../ui/overlays/toast-context';
import { backupStrings } from '../../ui/strings/backup';
import { useStrings } from '../../ui/strings/language-context';
import { SectionNote } from './section-note';

/** Announces a finished restore in the language that the backup set, and keeps its summary on screen. */
export function RestoreReport({ summary }: { summary: RestoreSummary }) {
  const strings = useStrings(backupStrings);
  const { showToast } = useToast();
  const sentences = [
    { count: summary.addedBookCount, formatSentence: strings.addedBooks },
    { count: summary.mergedBookCount, formatSentence: strings.mergedBooks },
    { count: summary.missingFileCount, formatSentence: strings.missingFiles },
    { count: summary.conflictingEditCount, formatSentence: strings.conflictingEdits },
  ].flatMap(({ count, formatSentence }) => (count > 0 ? formatSentence(count) : []));
  const message = sentences.length > 0 ? sentences.join(' ') : undefined;

  const announceRestore = useEffectEvent(() =>
    showToast({ kind: 'success', title: strings.restored, message }),
  );
  useEffect(() => announceRestore(), [summary]);

  return message === undefined ? null : <SectionNote text={message} />;
}
