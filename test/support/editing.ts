import { createPageDraft } from '../../src/core/text/editing/page-draft';
import { savePageDraft } from '../../src/library/editing/page-editing';
import { replaceAllMatches } from '../../src/library/editing/replace-all';
import { revertBatch, revertEdit } from '../../src/library/editing/reverting';
import { exportTextBook } from '../../src/library/exporting/export-text-book';
import { getBookSearch } from '../../src/library/search/book-search';
import { pageEdits } from '../../src/store/schema/page-edits';
import { importAndOpenBook } from './import-book';
import { createTestServices } from './test-services';

export const UNINTERRUPTED_TASK = { checkpoint: async () => {} };

/** Opens a book in a new library, and returns the operations that the search and editing screens perform. */
export async function openEditableBook(content, fileName = 'book.txt') {
  const exportRequests = [];
  const fileExporter = {
    destinations: ['save'],
    exportFile: async (request) => exportRequests.push(request) > 0,
  };
  const services = await createTestServices({ fileExporter });
  const session = await importAndOpenBook(services, fileName, content);
  const search = getBookSearch(services, session);
  const getDocument = () => session.store.getState().document;

  function loadSections() {
    const document = getDocument();
    return Promise.all(
      Array.from({ length: document.source.sectionCount }, (_, index) => document.loadSection(index)),
    );
  }

  /** Without `range`, the whole book is one page. */
  async function loadDraft(range?) {
    const lastSection = (await loadSections()).at(-1);
    const end = { sectionIndex: lastSection.source.index, offset: lastSection.text.length };
    return createPageDraft(getDocument(), range ?? { start: { sectionIndex: 0, offset: 0 }, end });
  }

  async function findAll(query) {
    await search.startSearch(query);
    const { results, error } = search.store.getState();
    if (error) throw error;
    return results;
  }

  return {
    services,
    session,
    search,
    exportRequests,
    getDocument,
    loadSections,
    loadDraft,
    findAll,
    async editPage(changeText, range?) {
      const draft = await loadDraft(range);
      await savePageDraft(services, session, draft, changeText(draft.text));
    },
    async replaceAll(query, replacement, { correctsParticles = true, options = UNINTERRUPTED_TASK } = {}) {
      const rule = { query, replacement, correctsParticles };
      return replaceAllMatches(services, session, await findAll(query), rule, options);
    },
    undoBatch: (batchId) => revertBatch(services, session, batchId, UNINTERRUPTED_TASK),
    revertEdit: (edit) => revertEdit(services, session, edit),
    listEdits: () =>
      services.database.orm
        .select()
        .from(pageEdits)
        .orderBy(pageEdits.sectionIndex, pageEdits.startOffset)
        .all(),
    async exportText(options = UNINTERRUPTED_TASK) {
      await exportTextBook(services, session.store.getState().book, 'save', options);
      return Buffer.from(services.platform.cache.files.get(exportRequests.at(-1).cachePath)).toString('utf8');
    },
  };
}
