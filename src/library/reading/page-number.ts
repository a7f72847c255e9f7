import { estimatePrecedingPageCount } from '../../core/layout/estimates';
import type { Typesetter } from '../../core/layout/typesetter';
import { iterateParagraphsBackward } from '../../core/text/paragraph-iteration';
import type { TextPosition } from '../../core/text/positions';

/**
 * Returns the number of the page that begins at `pageStart`: `expectedNumber`, or an estimate if that is null.
 * Counting back from an estimate can miss, so the first page, and no other, is always 1.
 */
export async function resolvePageNumber(
  { document, metrics }: Typesetter,
  pageStart: TextPosition,
  expectedNumber: number | null,
): Promise<number> {
  const { done: isFirstPage } = await iterateParagraphsBackward(document, pageStart).next();
  if (isFirstPage) return 1;
  return Math.max(expectedNumber ?? 1 + (await estimatePrecedingPageCount(document, pageStart, metrics)), 2);
}
