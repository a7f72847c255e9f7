import { PromiseCache } from '../../async/promise-cache';
import { findFloorIndex } from '../../binary-search';
import { AppError } from '../../errors';
import type { EditedBook } from '../editing/edited-book';
import type { OffsetRange, TextPosition, TextRange } from '../positions';
import { getOffsetProgress } from '../text-document';
import { toOriginalOffset } from '../working-text';
import { createExcerpt, type Excerpt } from './excerpt';
import type { SearchPattern } from './search-pattern';
import { loadSectionMatches, type SectionMatches, type SectionSummary } from './section-search';

const CACHED_SECTION_COUNT = 4;

export interface SearchMatch {
  index: number;
  range: TextRange;
  /** The source offset of the match's start. */
  sourceOffset: number;
  progress: number;
  excerpt: Excerpt;
}

interface IndexedSummary extends SectionSummary {
  firstMatchIndex: number;
}

/**
 * The matches of one search, by index. It holds one summary for each section that has matches, and finds a match
 * again when it is needed, so millions of matches take no more memory than a few.
 */
export class SearchResults {
  readonly summaries: IndexedSummary[] = [];
  private readonly sections = new PromiseCache<number, SectionMatches>({ maxSize: CACHED_SECTION_COUNT });

  constructor(
    readonly book: EditedBook,
    readonly pattern: SearchPattern,
  ) {}

  get matchCount(): number {
    const summary = this.summaries.at(-1);
    return summary ? summary.firstMatchIndex + summary.matchCount : 0;
  }

  /** Call it in section order. */
  addSummary(summary: SectionSummary): void {
    if (summary.matchCount > 0) this.summaries.push({ ...summary, firstMatchIndex: this.matchCount });
  }

  async loadMatch(index: number): Promise<SearchMatch> {
    const { section, text, range } = await this.locateMatch(index);
    const sectionIndex = section.source.index;
    const overflowLength = range.end - section.text.length;
    const end =
      overflowLength > 0
        ? { sectionIndex: sectionIndex + 1, offset: overflowLength }
        : { sectionIndex, offset: range.end };
    return {
      index,
      range: { start: { sectionIndex, offset: range.start }, end },
      sourceOffset: section.source.baseOffset + toOriginalOffset(section.edits, range.start).offset,
      progress: getOffsetProgress(section, range.start),
      excerpt: createExcerpt(text, range),
    };
  }

  async locateMatch(index: number): Promise<SectionMatches & { range: OffsetRange }> {
    const summary = this.summaries[findFloorIndex(this.summaries, index, (item) => item.firstMatchIndex)];
    const matches = summary && (await this.loadSection(summary));
    const range = summary && matches?.ranges[index - summary.firstMatchIndex];
    if (!matches || !range) {
      throw new AppError('unexpected', `no match has index ${index}; matchCount is ${this.matchCount}`);
    }
    return { ...matches, range };
  }

  /** Returns how many matches start before `position`. */
  async countMatchesBefore({ sectionIndex, offset }: TextPosition): Promise<number> {
    const summary = this.summaries[findFloorIndex(this.summaries, sectionIndex, (item) => item.sectionIndex)];
    if (!summary) return 0;
    if (summary.sectionIndex < sectionIndex) return summary.firstMatchIndex + summary.matchCount;
    const { ranges } = await this.loadSection(summary);
    return summary.firstMatchIndex + findFloorIndex(ranges, offset - 1, (range) => range.start) + 1;
  }

  private loadSection(summary: SectionSummary): Promise<SectionMatches> {
    return this.sections.getOrLoad(summary.sectionIndex, () =>
      loadSectionMatches(this.book, this.pattern, summary),
    );
  }
}
