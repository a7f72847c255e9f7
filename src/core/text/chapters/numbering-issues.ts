/** A larger jump is a change of numbering, such as from 12 to 101, rather than missing episodes. */
const MAX_MISSING_COUNT = 50;
/** A shorter step back repeats episodes. A longer one, or one to 0 or 1, restarts the numbering. */
const MAX_REPEAT_DISTANCE = 50;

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
  const seriesByDepth: SeriesItem[][] = [];
  entries.forEach(({ number, depth, title }, entryIndex) => {
    // Extras such as 12.5 are outside the numbering.
    if (number === null || !Number.isInteger(number)) return;
    let series = seriesByDepth[depth];
    const previousNumber = series?.at(-1)?.number ?? 0;
    const isFirstChild = (entries[entryIndex - 1]?.depth ?? depth) < depth;
    const restartsAtOne = number <= 1 && (number < previousNumber || isFirstChild);
    if (!series || restartsAtOne || previousNumber - number > MAX_REPEAT_DISTANCE) {
      series = [];
      seriesByDepth[depth] = series;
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
    const missingCount = number - previous.number - 1;
    if (number === previous.number && getPartMarker(title) === getPartMarker(previous.title)) {
      issues.push({ kind: 'repeated', entryIndex, firstNumber: number, lastNumber: number });
    } else if (missingCount > 0 && missingCount <= MAX_MISSING_COUNT) {
      issues.push({ kind: 'missing', entryIndex, firstNumber: previous.number + 1, lastNumber: number - 1 });
    }
  });
  return issues;
}

/** The parts of one episode, such as "12화 (상)" and "12화 (하)", share its number. */
function getPartMarker(title: string): string | undefined {
  return /[([]\s*(\d{1,2}|[상중하上中下])\s*[)\]]$/.exec(title)?.[1];
}
