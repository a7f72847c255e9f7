import { useEffect, useState } from 'react';

import { toAppError, type AppError } from '../../core/errors';

export interface AsyncValue<Value> {
  /** The latest result. It stays available while a newer one loads. */
  value: Value | undefined;
  error: AppError | undefined;
}

/**
 * Runs `loadValue` whenever its identity changes, and again whenever `subscribe` calls its listener.
 * Both must be memoized. Results of superseded runs are discarded.
 */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
  subscribe?: (reload: () => void) => () => void,
): AsyncValue<Value> {
  const [state, setState] = useState<AsyncValue<Value>>({ value: undefined, error: undefined });

  useEffect(() => {
    let latestRunId = 0;
    function reload() {
      const runId = ++latestRunId;
      loadValue().then(
        (value) => runId === latestRunId && setState({ value, error: undefined }),
        (error) => runId === latestRunId && setState({ value: undefined, error: toAppError(error) }),
      );
    }
    reload();
    const unsubscribe = subscribe?.(reload);
    return () => {
      latestRunId += 1;
      unsubscribe?.();
    };
  }, [loadValue, subscribe]);

  return state;
}
