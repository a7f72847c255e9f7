import { useState } from 'react';

import { createCheckpoint } from '../../core/async/checkpoint';
import type { BackupPhase, BackupTask } from '../../core/formats/backup/backup-task';
import { useServices } from '../../library/services-context';

export interface BackupProgress {
  title: string;
  phase: BackupPhase;
  /** A whole number from 0 to 100. */
  percent: number;
  /** A cancelled task still has to delete its files before another may start. */
  isCancelled: boolean;
  cancelTask: () => void;
}

/** Runs a backup or a restore, and holds its progress. `progress` is null while none is running. */
export function useBackupTask() {
  const { platform, events } = useServices();
  const { clock, screen } = platform;
  const [progress, setProgress] = useState<BackupProgress | null>(null);

  function reportProgress(phase: BackupPhase, fraction: number) {
    const percent = Math.floor(fraction * 100);
    setProgress((current) =>
      !current || (current.phase === phase && current.percent === percent)
        ? current
        : { ...current, phase, percent },
    );
  }

  async function runTask<Result>(
    title: string,
    firstPhase: BackupPhase,
    startTask: (task: BackupTask) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    function cancelTask() {
      controller.abort();
      setProgress((current) => current && { ...current, isCancelled: true });
    }

    setProgress({ title, phase: firstPhase, percent: 0, isCancelled: false, cancelTask });
    // The system may suspend the app once the screen locks.
    screen.setKeepAwake(true).catch(events.backgroundTaskFailed.emit);
    try {
      return await startTask({
        checkpoint: createCheckpoint(clock, controller.signal),
        onProgress: reportProgress,
      });
    } finally {
      setProgress(null);
      screen.setKeepAwake(false).catch(events.backgroundTaskFailed.emit);
    }
  }

  return { progress, runTask };
}
