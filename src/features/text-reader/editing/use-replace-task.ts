import { useEffect, useRef, useState } from 'react';

import { createCheckpoint } from '../../../core/async/checkpoint';
import { toAppError, type AppError } from '../../../core/errors';
import type { ReplacementRule } from '../../../core/text/editing/replacement';
import type { SearchResults } from '../../../core/text/search/search-results';
import { replaceAllMatches } from '../../../library/editing/replace-all';
import { useServices } from '../../../library/services-context';
import { useSession } from '../session/session-context';

interface ReplaceTask {
  /** From 0 to 1 while the task runs; otherwise null. */
  progress: number | null;
  error: AppError | null;
  startTask(rule: ReplacementRule): Promise<void>;
  cancelTask(): void;
}

/** Runs a replace-all of `results`. Unmounting cancels it. */
export function useReplaceTask(results: SearchResults, onReplaced: (batchId: string) => void): ReplaceTask {
  const services = useServices();
  const session = useSession();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<AppError | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startTask(rule: ReplacementRule) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const checkpoint = createCheckpoint(services.platform.clock, controllerRef.current.signal);
    // Whole percents limit the number of renders.
    const onProgress = (fraction: number) => setProgress(Math.floor(fraction * 100) / 100);
    setError(null);
    setProgress(0);
    try {
      onReplaced(await replaceAllMatches(services, session, results, rule, { checkpoint, onProgress }));
    } catch (thrownError) {
      const appError = toAppError(thrownError);
      if (appError.kind !== 'cancelled') setError(appError);
      setProgress(null);
      controllerRef.current = null;
    }
  }

  return { progress, error, startTask, cancelTask: () => controllerRef.current?.abort() };
}
