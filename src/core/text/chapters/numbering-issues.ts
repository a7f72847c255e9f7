/** A larger jump is a change of numbering, such as from 12 to 101, rather than missing episodes. */
const MAX_MISSING_COUNT = 50;
/** A shorter step back repeats episodes. A longer one, or one to 0 or 1, restarts the numbering. */
const MAX_REPEAT_DISTANCE = 50;
/** These have their own numbering, between the main episodes. */
const SIDE_STORY_PATTERN =
  /외전|번외|특별편|후일담|프롤로그|에필로그|막간|番外|side story|interlude|epilogue/i;

export interface NumberedEntry {
  title: string;
  depth: number;
  number: number | null;
}

export interface NumberingIssue {
  kind: 'missing' | 'repeated';
  /** The entry after the missing numbers, or the one that repeats a number. */
  entryIndex: number;
  firstNumber: number;
  lastNumber: number;
}

interface SeriesItem {
  entryIndex: number;
  number: number;
  title: string;
}

/** Finds the numbers that are skipped or repeated among sibling entries. Ordered by `entryIndex`. */
export function findNumberingIssues(entries: readonly NumberedEntry[]): NumberingIssue[] {
  return splitIntoSeries(entries)
    .flatMap(findSeriesIssues)
    .sort((left, right) => left.entryIndex - right.entryIndex);
}

function splitIntoSeries(entries: readonly NumberedEntry[]): SeriesItem[][] {
  const allSeries: SeriesItem[][] = [];
  const openSeries = new Map<string, SeriesItem[]>();
  entries.forEach(({ number, depth, title }, entryIndex) => {
    if (number === null) return;
    const seriesKey = SIDE_STORY_PATTERN.exec(title)?.[0] ?? `depth ${depth}`;
    let series = openSeries.get(seriesKey);
    const previousNumber = series?.at(-1)?.number ?? 0;
    const isFirstChild = (entries[entryIndex - 1]?.depth ?? depth) < depth;
    const restartsAtOne = number <= 1 && (number < previousNumber || isFirstChild);
    if (!series || restartsAtOne || previousNumber - number > MAX_REPEAT_DISTANCE) {
      series = [];
      openSeries.set(seriesKey, series);
      allSeries.push(series);
    }
    series.push({ entryIndex, number, title });
  });
  return allSeries;
}

function findSeriesIssues(series: readonly SeriesItem[]): NumberingIssue[] {
  // Sorted, so that an episode that is only out of order is not reported as missing.
  const items = [...series].sort(
    (left, right) => left.number - right.number || left.entryIndex - right.entryIndex,
  );
  const issues: NumberingIssue[] = [];
  items.forEach(({ entryIndex, number, title }, index) => {
    const previous = items[index - 1];
    if (!previous) return;
    // 12.1 and 12.2 are the parts of episode 12.
    const firstNumber = Math.floor(previous.number) + 1;
    const lastNumber = Math.floor(number) - 1;
    if (number === previous.number && getPartMarker(title) === getPartMarker(previous.title)) {
      issues.push({ kind: 'repeated', entryIndex, firstNumber: number, lastNumber: number });
    } else if (firstNumber <= lastNumber && lastNumber - firstNumber < MAX_MISSING_COUNT) {
      issues.push({ kind: 'missing', entryIndex, firstNumber, lastNumber });
    }
  });
  return issues;
}

/** The parts of one episode, such as "12화 (상)" and "12화 (하)", share its number. */
function getPartMarker(title: string): string | undefined {
  return /(\d+|[①-⑳]|[ ([][상중하上中下])[\s)\]>]*$/.exec(title)?.[1];
}
