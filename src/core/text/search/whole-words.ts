import type { Checkpoint } from '../../async/checkpoint';
import { isWordCharacter } from './match-edges';
import { SearchResults } from './search-results';
import { loadSectionMatches } from './section-search';

/** Returns `results`, a finished search for `query`, without the matches that are part of a longer word. */
export async function narrowToWholeWords(
  results: SearchResults,
  query: string,
  checkpoint: Checkpoint,
): Promise<SearchResults> {
  if (!isWordCharacter(query.charAt(0)) && !isWordCharacter(query.slice(-1))) return results;
  const wordResults = new SearchResults(results.book, { ...results.pattern, matchesWholeWords: true });
  for (const summary of results.summaries) {
    await checkpoint();
    const { ranges } = await loadSectionMatches(results.book, wordResults.pattern, summary);
    wordResults.addSummary({ ...summary, matchCount: ranges.length });
  }
  return wordResults;
}
