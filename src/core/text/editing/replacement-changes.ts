import type { SearchResults } from '../search/search-results';
import { loadSectionMatches } from '../search/section-search';
import type { TextChange } from '../working-text';
import { loadEditedSection, type SectionChanges } from './edited-book';
import { createReplacer, type ReplacementRule } from './replacement';
import { splitChange } from './text-segments';

/** Yields, in order, the changes of each section that replace all of `results`. */
export async function* generateReplacementChanges(
  { book, pattern, summaries }: SearchResults,
  rule: ReplacementRule,
): AsyncGenerator<SectionChanges, void> {
  const replaceMatches = createReplacer(rule);
  let overflowChanges: TextChange[] = [];
  for (const [summaryIndex, summary] of summaries.entries()) {
    const { sectionIndex } = summary;
    const { section, text, ranges } = await loadSectionMatches(book, pattern, summary);
    const sectionEnd = section.text.length;
    const segments = [{ sectionIndex, workingStart: 0, start: 0, end: sectionEnd }];
    if (text.length > sectionEnd) {
      segments.push({ sectionIndex: sectionIndex + 1, workingStart: 0, start: sectionEnd, end: text.length });
    }
    const changes = replaceMatches(text, ranges).flatMap((change) => splitChange(segments, change));

    // A corrected particle can reach into the first match of this section.
    const minStart = overflowChanges.at(-1)?.end ?? 0;
    const ownChanges = changes.filter(
      (change) => change.sectionIndex === sectionIndex && change.start >= minStart,
    );
    yield { section, changes: [...overflowChanges, ...ownChanges] };

    overflowChanges = changes.filter((change) => change.sectionIndex > sectionIndex);
    const hasNextSectionMatches = summaries[summaryIndex + 1]?.sectionIndex === sectionIndex + 1;
    if (overflowChanges.length > 0 && !hasNextSectionMatches) {
      yield { section: await loadEditedSection(book, sectionIndex + 1), changes: overflowChanges };
      overflowChanges = [];
    }
  }
}
