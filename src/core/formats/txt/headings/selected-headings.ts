import { findFloorIndex } from '../../../binary-search';
import type { HeadingCandidate } from './heading';
import type { NumberedCandidate } from './rising-series';

export interface Neighbours {
  previous: NumberedCandidate | undefined;
  next: NumberedCandidate | undefined;
}

/** The numbered headings selected so far, indexed by style and by level. */
export class SelectedHeadings {
  private readonly headings = new Set<HeadingCandidate>();
  /** Each list is in file order. */
  private readonly listsByKey = new Map<string, NumberedCandidate[]>();

  has(candidate: HeadingCandidate): boolean {
    return this.headings.has(candidate);
  }

  addAll(headings: readonly NumberedCandidate[]): void {
    for (const heading of headings) {
      this.headings.add(heading);
      // An episode is also a neighbour of chapters, so that "12. Title" can stand between 11화 and 13화.
      const levels = heading.level === 'episode' ? ['episode', 'chapter'] : [heading.level];
      for (const key of [`style:${heading.style}`, ...levels]) {
        const list = this.listsByKey.get(key) ?? [];
        list.splice(countEarlier(list, heading), 0, heading);
        this.listsByKey.set(key, list);
      }
    }
  }

  /** Returns the headings at the level of `candidate` that come before and after it. */
  findNeighbours(candidate: HeadingCandidate): Neighbours {
    const list = this.listsByKey.get(candidate.level) ?? [];
    const index = countEarlier(list, candidate);
    return { previous: list[index - 1], next: list[index] };
  }

  countEarlierOfStyle(candidate: HeadingCandidate): number {
    return countEarlier(this.listsByKey.get(`style:${candidate.style}`) ?? [], candidate);
  }
}

function countEarlier(list: readonly HeadingCandidate[], candidate: HeadingCandidate): number {
  return findFloorIndex(list, candidate.offset, (heading) => heading.offset) + 1;
}
