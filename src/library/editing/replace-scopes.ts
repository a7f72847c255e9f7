import type { Checkpoint } from '../../core/async/checkpoint';
import { loadMatchSamples, type MatchSamples } from '../../core/text/editing/replacement-preview';
import type { SearchResults } from '../../core/text/search/search-results';
import { narrowToWholeWords } from '../../core/text/search/whole-words';
import { assertReplacementLimit } from './replace-all';

/** The matches that a replace-all changes. */
export interface ReplaceScope {
  results: SearchResults;
  samples: MatchSamples;
}

export interface ReplaceScopes {
  allMatches: ReplaceScope;
  /** Null unless some matches are whole words and some are not, as with "Ann" and "cannot". */
  wholeWords: ReplaceScope | null;
}

/** `results` is a finished search for `query`. */
export async function loadReplaceScopes(
  results: SearchResults,
  query: string,
  checkpoint: Checkpoint,
): Promise<ReplaceScopes> {
  assertReplacementLimit(results);
  const wordResults = await narrowToWholeWords(results, query, checkpoint);
  const hasBothKinds = wordResults.matchCount > 0 && wordResults.matchCount < results.matchCount;
  return {
    allMatches: await loadScope(results, checkpoint),
    wholeWords: hasBothKinds ? await loadScope(wordResults, checkpoint) : null,
  };
}

async function loadScope(results: SearchResults, checkpoint: Checkpoint): Promise<ReplaceScope> {
  return { results, samples: await loadMatchSamples(results, checkpoint) };
}
