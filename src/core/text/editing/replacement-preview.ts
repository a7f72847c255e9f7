import type { Checkpoint } from '../../async/checkpoint';
import type { OffsetRange } from '../positions';
import type { SearchResults } from '../search/search-results';
import { applyChanges, shiftRange } from '../working-text';
import { createChangeExcerpt, type ChangeExcerpt } from './change-excerpt';
import { canAffectParticles, createParticleCorrector } from './particles';
import { createReplacer, type ReplacementRule } from './replacement';

const MAX_SAMPLE_COUNT = 20;

/** The first matches of a search. A preview is computed from them while the user types. */
export interface MatchSamples {
  matches: readonly { text: string; range: OffsetRange }[];
  hasAllMatches: boolean;
}

export async function loadMatchSamples(
  results: SearchResults,
  checkpoint: Checkpoint,
): Promise<MatchSamples> {
  const matches = [];
  for (let index = 0; index < Math.min(results.matchCount, MAX_SAMPLE_COUNT); index += 1) {
    await checkpoint();
    const { text, range } = await results.locateMatch(index);
    matches.push({ text, range });
  }
  return { matches, hasAllMatches: matches.length === results.matchCount };
}

export function previewReplacement(samples: MatchSamples, rule: ReplacementRule): ChangeExcerpt[] {
  const replaceMatches = createReplacer(rule);
  return samples.matches.map(({ text, range }) => {
    const changes = replaceMatches(text, [range]);
    const changedRange = { start: range.start, end: Math.max(range.end, changes.at(-1)?.end ?? 0) };
    const oldText = text.slice(changedRange.start, changedRange.end);
    const newText = applyChanges(
      oldText,
      changes.map((change) => shiftRange(change, -range.start)),
    );
    return createChangeExcerpt(text, changedRange, oldText, newText);
  });
}

/** Whether particle correction changes one of the samples, or could change a match beyond them. */
export function canCorrectParticles(samples: MatchSamples, query: string, replacement: string): boolean {
  if (!samples.hasAllMatches) return canAffectParticles(query, replacement);
  const correctParticle = createParticleCorrector(query, replacement);
  return samples.matches.some(({ text, range }) => correctParticle(text, range.end) !== null);
}
