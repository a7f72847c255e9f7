import { createId } from '../../core/ids';
import type { PageEdit } from '../../store/schema/page-edits';

type ContentColumn = 'originalText' | 'newText' | 'savedAt' | 'batchId' | 'batchQuery' | 'batchReplacement';

/** Has no row id, book id or absolute offset, so it stays valid when a backup or a serial update moves its row. */
interface SupersededEdit extends Pick<PageEdit, ContentColumn> {
  relativeOffset: number;
  supersededEdits: SupersededEdit[];
}

/** Returns the `supersededEdits` column of a row at `startOffset` that replaces `rows`. */
export function serializeSupersededRows(rows: readonly PageEdit[], startOffset: number): string | null {
  return formatColumn(
    rows.map((row) => ({
      relativeOffset: row.startOffset - startOffset,
      originalText: row.originalText,
      newText: row.newText,
      savedAt: row.savedAt,
      batchId: row.batchId,
      batchQuery: row.batchQuery,
      batchReplacement: row.batchReplacement,
      supersededEdits: parseColumn(row.supersededEdits),
    })),
  );
}

/** Returns the rows that `row` replaced. */
export function restoreSupersededRows(row: PageEdit): PageEdit[] {
  return parseColumn(row.supersededEdits).map(({ relativeOffset, supersededEdits, ...content }) => ({
    ...row,
    ...content,
    id: createId(),
    startOffset: row.startOffset + relativeOffset,
    endOffset: row.startOffset + relativeOffset + content.originalText.length,
    supersededEdits: formatColumn(supersededEdits),
  }));
}

function formatColumn(edits: readonly SupersededEdit[]): string | null {
  return edits.length === 0 ? null : JSON.stringify(edits);
}

function parseColumn(json: string | null): SupersededEdit[] {
  return json === null ? [] : (JSON.parse(json) as SupersededEdit[]);
}
