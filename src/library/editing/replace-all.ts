import type { TaskOptions } from '../../core/async/checkpoint';
import { AppError } from '../../core/errors';
import { createId } from '../../core/ids';
import { LIMITS } from '../../core/limits';
import type { ReplacementRule } from '../../core/text/editing/replacement';
import { generateReplacementChanges } from '../../core/text/editing/replacement-changes';
import type { SearchResults } from '../../core/text/search/search-results';
import type { LibraryContext } from '../context';
import type { TextSession } from '../reading/text-session';
import type { SectionUpdate } from './edit-planner';
import { writeEdits } from './edit-writer';

/**
 * Replaces every match of `results`, a finished search of the session's current text, in one transaction.
 * Resolves with the id that `revertBatch` takes.
 */
export async function replaceAllMatches(
  context: LibraryContext,
  session: TextSession,
  results: SearchResults,
  rule: ReplacementRule,
  options: TaskOptions,
): Promise<string> {
  assertReplacementLimit(results);
  const batchId = createId();
  const savedAt = context.platform.clock.now();
  const saveColumns = { savedAt, batchId, batchQuery: rule.query, batchReplacement: rule.replacement };
  await writeEdits(
    context,
    session,
    async (planner, onProgress) => {
      const updates: SectionUpdate[] = [];
      for await (const changes of generateReplacementChanges(results, rule)) {
        onProgress(Math.min(updates.length / results.summaries.length, 1));
        updates.push(await planner.planChanges(changes, saveColumns));
        await options.checkpoint();
      }
      return updates;
    },
    options,
  );
  return batchId;
}

export function assertReplacementLimit({ matchCount }: SearchResults): void {
  if (matchCount <= LIMITS.replacementCount) return;
  throw new AppError('too-many-replacements', `matchCount ${matchCount} exceeds ${LIMITS.replacementCount}`);
}
