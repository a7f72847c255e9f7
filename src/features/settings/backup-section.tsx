import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useCallback, useState } from 'react';

import type { ExportDestination } from '../../core/ports/file-exchange';
import { restoreBackup, type RestoreSummary } from '../../library/backup/restore-backup';
import { saveBackup } from '../../library/backup/save-backup';
import { useServices } from '../../library/services-context';
import { getLibrarySize } from '../../store/queries/backup';
import { ListRow } from '../../ui/controls/list-row';
import { SectionHeading } from '../../ui/controls/section-heading';
import { SwitchRow } from '../../ui/controls/switch-row';
import { DestinationMenu } from '../../ui/exporting/destination-menu';
import { useAsyncValue } from '../../ui/hooks/use-async-value';
import { useToast } from '../../ui/overlays/toast-context';
import { backupStrings } from '../../ui/strings/backup';
import { useStrings } from '../../ui/strings/language-context';
import { BackupProgressDialog } from './backup-progress-dialog';
import { RestoreReport } from './restore-report';
import { useBackupTask } from './use-backup-task';

export function BackupSection() {
  const services = useServices();
  const { platform, database, events } = services;
  const strings = useStrings(backupStrings);
  const { showToast, showError } = useToast();
  const { progress, runTask } = useBackupTask();
  const [includesBooks, setIncludesBooks] = useState(true);
  const [isChoosingDestination, setIsChoosingDestination] = useState(false);
  const [restoreSummary, setRestoreSummary] = useState<RestoreSummary | null>(null);
  const loadLibrarySize = useCallback(() => getLibrarySize(database.orm), [database]);
  const { value: librarySize, error } = useAsyncValue(loadLibrarySize, events.booksChanged.subscribe);
  if (error) throw error;

  async function saveToDestination(destination: ExportDestination) {
    try {
      const isExported = await runTask(strings.saving, 'records', (task) =>
        saveBackup(services, { includesBooks, destination }, task),
      );
      // A share sheet does not report whether the user kept the file, so only a save is confirmed.
      if (isExported && destination === 'save') showToast({ kind: 'success', title: strings.saved });
    } catch (saveError) {
      showError(saveError, strings.saveFailed);
    }
  }

  async function restorePickedFile() {
    const [file] = await platform.filePicker.pickFiles('backup');
    if (!file) return;
    setRestoreSummary(null);
    try {
      setRestoreSummary(
        await runTask(strings.restoring, 'verification', (task) => restoreBackup(services, file, task)),
      );
    } catch (restoreError) {
      showError(restoreError, strings.restoreFailed(file.name));
    }
  }

  return (
    <>
      <SectionHeading title={strings.section} />
      <SwitchRow
        label={strings.includeBooks}
        description={librarySize && strings.librarySize(librarySize.bookCount, librarySize.totalBytes)}
        value={includesBooks}
        onChange={setIncludesBooks}
      />
      <ListRow
        icon={Archive}
        label={strings.save}
        description={strings.saveHint}
        isDisabled={progress !== null}
        onPress={() => setIsChoosingDestination(true)}
      />
      <ListRow
        icon={ArchiveRestore}
        label={strings.restore}
        description={strings.restoreHint}
        isDisabled={progress !== null}
        onPress={() => restorePickedFile().catch(showError)}
      />
      {restoreSummary && <RestoreReport summary={restoreSummary} />}
      {isChoosingDestination && (
        <DestinationMenu
          title={strings.save}
          destinations={platform.fileExporter.destinations}
          onSelect={saveToDestination}
          onClose={() => setIsChoosingDestination(false)}
        />
      )}
      {progress && !progress.isCancelled && <BackupProgressDialog progress={progress} />}
    </>
  );
}
