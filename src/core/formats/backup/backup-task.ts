import type { Checkpoint } from '../../async/checkpoint';

export type BackupPhase = 'records' | 'files' | 'verification' | 'export';

/** Options of a backup or a restore. `onProgress` receives the completed fraction of the current phase. */
export interface BackupTask {
  checkpoint: Checkpoint;
  onProgress?: (phase: BackupPhase, fraction: number) => void;
}

/** Adds `amount` to the completed work of a phase, and awaits the task's checkpoint. */
export type AdvanceProgress = (amount: number) => Promise<void>;

export function startPhase(task: BackupTask, phase: BackupPhase, totalAmount: number): AdvanceProgress {
  let completedAmount = 0;
  return (amount) => {
    completedAmount += amount;
    task.onProgress?.(phase, Math.min(completedAmount / Math.max(totalAmount, 1), 1));
    return task.checkpoint();
  };
}
