import { useEffect, useState } from 'react';

import { createCheckpoint } from '../../../core/async/checkpoint';
import { toAppError, type AppError } from '../../../core/errors';
import type { SearchResults } from '../../../core/text/search/search-results';
import {
  loadReplaceScopes,
  type ReplaceScope,
  type ReplaceScopes,
} from '../../../library/editing/replace-scopes';
import { useServices } from '../../../library/services-context';

interface ReplaceScopeState {
  /** Null while it loads, and after a failure. */
  scope: ReplaceScope | null;
  canMatchWholeWords: boolean;
  error: AppError | null;
}

/** Loads the matches to replace. Unmounting cancels it, because it may read the whole book. */
export function useReplaceScope(
  results: SearchResults,
  query: string,
  matchesWholeWords: boolean,
): ReplaceScopeState {
  const { clock } = useServices().platform;
  const [scopes, setScopes] = useState<ReplaceScopes | null>(null);
  const [error, setError] = useState<AppError | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    loadReplaceScopes(results, query, createCheckpoint(clock, controller.signal)).then(
      setScopes,
      (thrownError) => {
        if (!controller.signal.aborted) setError(toAppError(thrownError));
      },
    );
    return () => controller.abort();
  }, [results, query, clock]);

  const { allMatches = null, wholeWords = null } = scopes ?? {};
  return {
    scope: matchesWholeWords ? (wholeWords ?? allMatches) : allMatches,
    canMatchWholeWords: wholeWords !== null,
    error,
  };
}
