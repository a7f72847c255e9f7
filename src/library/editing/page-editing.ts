import { createPageDraft, findDraftChanges, type PageDraft } from '../../core/text/editing/page-draft';
import { comparePositions, type TextRange } from '../../core/text/positions';
import type { LibraryContext } from '../context';
import type { TextSession } from '../reading/text-session';
import { writeEdits } from './edit-writer';

export async function loadPageDraft(session: TextSession): Promise<PageDraft> {
  // This also waits for a running undo, which would make the draft stale.
  await session.flushPosition();
  const range = await waitForVisibleRange(session);
  return createPageDraft(session.store.getState().document, range);
}

/** Stores the differences between `draft` and `typedText`, and shows a page with the same start. */
export async function savePageDraft(
  context: LibraryContext,
  session: TextSession,
  draft: PageDraft,
  typedText: string,
): Promise<void> {
  const pageStart = draft.range.start;
  if (comparePositions(session.store.getState().anchor, pageStart) !== 0) session.moveAnchor(pageStart);

  const changedSections = findDraftChanges(draft, typedText);
  if (changedSections.length === 0) return;

  const saveColumns = {
    savedAt: context.platform.clock.now(),
    batchId: null,
    batchQuery: null,
    batchReplacement: null,
  };
  await writeEdits(context, session, (planner) =>
    Promise.all(changedSections.map((changes) => planner.planChanges(changes, saveColumns))),
  );
}

/** The range is unknown between a change of the text and its layout. */
function waitForVisibleRange({ store }: TextSession): Promise<TextRange> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfKnown);
    function resolveIfKnown() {
      const { visibleRange } = store.getState();
      if (!visibleRange) return;
      unsubscribe();
      resolve(visibleRange);
    }
    resolveIfKnown();
  });
}
