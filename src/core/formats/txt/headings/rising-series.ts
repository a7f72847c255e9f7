import type { HeadingCandidate } from './heading';

/** How many earlier candidates of the same style are considered as a candidate's predecessor. */
const PREDECESSOR_SEARCH_COUNT = 12;
const MAX_NUMBER_STEP = 10;
const SKIPPING_STEP_SCORE = 0.3;
const BYPASSED_CANDIDATE_PENALTY = 0.25;
const PART_SUFFIX_PATTERN = /(?:\d+|[상중하上中下])\W*$/;

export type NumberedCandidate = HeadingCandidate & { number: number };

interface SeriesNode {
  candidate: NumberedCandidate;
  predecessor: SeriesNode | null;
  /** The score of the best series that ends here. A step of exactly one adds 1. */
  score: number;
}

/** Partitions `candidates` into series of one style with rising numbers. Each series is in file order. */
export function findRisingSeries(
  candidates: readonly NumberedCandidate[],
  getGroupKey: (candidate: NumberedCandidate) => string,
): NumberedCandidate[][] {
  const nodesByGroup = new Map<string, SeriesNode[]>();
  for (const candidate of candidates) {
    const groupKey = getGroupKey(candidate);
    const nodes = nodesByGroup.get(groupKey) ?? [];
    nodes.push(linkCandidate(candidate, nodes.slice(-PREDECESSOR_SEARCH_COUNT).reverse()));
    nodesByGroup.set(groupKey, nodes);
  }

  const unusedNodes = new Set(
    [...nodesByGroup.values()].flat().sort((left, right) => right.score - left.score),
  );
  const allSeries: NumberedCandidate[][] = [];
  for (const lastNode of unusedNodes) {
    const series: NumberedCandidate[] = [];
    for (let node: SeriesNode | null = lastNode; node && unusedNodes.delete(node); node = node.predecessor) {
      series.push(node.candidate);
    }
    allSeries.push(series.reverse());
  }
  return allSeries;
}

/** `earlierNodes` has the nearest node first. */
function linkCandidate(candidate: NumberedCandidate, earlierNodes: readonly SeriesNode[]): SeriesNode {
  let bestNode: SeriesNode = { candidate, predecessor: null, score: 0 };
  earlierNodes.forEach((predecessor, bypassedCount) => {
    const step = candidate.number - predecessor.candidate.number;
    const isRepeatedEpisode = bypassedCount === 0 && isSameChapter(predecessor.candidate, candidate);
    if (!isRepeatedEpisode && (step <= 0 || step > MAX_NUMBER_STEP)) return;
    const score =
      predecessor.score +
      (isSuccessor(predecessor.candidate, candidate) ? 1 : SKIPPING_STEP_SCORE) -
      bypassedCount * BYPASSED_CANDIDATE_PENALTY;
    if (score > bestNode.score) bestNode = { candidate, predecessor, score };
  });
  return bestNode;
}

/** Whether `later` has the next number, or is the next part of the same chapter. */
export function isSuccessor(earlier: NumberedCandidate, later: NumberedCandidate): boolean {
  return (
    later.number === earlier.number + 1 || (later.title !== earlier.title && isSameChapter(earlier, later))
  );
}

/** Whether the two are one heading stated twice, or parts of one chapter, as "3. Title (1)" and "3. Title (2)". */
function isSameChapter(earlier: HeadingCandidate, later: HeadingCandidate): boolean {
  return (
    earlier.number === later.number &&
    earlier.title.replace(PART_SUFFIX_PATTERN, '') === later.title.replace(PART_SUFFIX_PATTERN, '')
  );
}
