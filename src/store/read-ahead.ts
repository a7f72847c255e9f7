const INITIAL_ROW_LIMIT = 16;
const MAX_READ_AHEAD_ROW_COUNT = 512;

/** Resolves with the rows whose keys are from `minKey` to `maxKey`, inclusive. */
type RangeReader<Row> = (minKey: number, maxKey: number) => Promise<Row[]>;

/**
 * Serves ascending key ranges from a buffer that grows with use, so that a pass over a whole book takes a few
 * queries and not one for each section. `loadRows` returns the first `limit` rows from `minKey`, in key order.
 * The reader is valid until the rows change.
 */
export function createReadAhead<Row>(
  loadRows: (minKey: number, limit: number) => Promise<Row[]>,
  getKey: (row: Row) => number,
): RangeReader<Row> {
  /** Has every row whose key is at least `startKey` and below `endKey`. */
  let buffer = { rows: [] as Row[], startKey: 0, endKey: 0 };
  let rowLimit = INITIAL_ROW_LIMIT;

  return async (minKey, maxKey) => {
    for (let limit = rowLimit; minKey < buffer.startKey || maxKey >= buffer.endKey; limit *= 4) {
      const rows = await loadRows(minKey, limit);
      const limitRow = rows[limit - 1];
      buffer = { rows, startKey: minKey, endKey: limitRow === undefined ? Infinity : getKey(limitRow) };
      rowLimit = Math.min(rowLimit * 2, MAX_READ_AHEAD_ROW_COUNT);
    }
    return buffer.rows.filter((row) => getKey(row) >= minKey && getKey(row) <= maxKey);
  };
}
