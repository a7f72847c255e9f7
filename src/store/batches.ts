/** Keeps a multi-row statement far below SQLite's parameter limit, and its preparation within a frame. */
const ROWS_PER_STATEMENT = 100;

export function* splitIntoBatches<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}
