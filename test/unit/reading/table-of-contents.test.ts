import { expect, test } from '@jest/globals';

import { loadTableOfContents } from '../../../src/library/chapters/table-of-contents';
import { generateNovel } from '../../fixtures/novels';
import { importAndOpenBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';

test('the contents of a long serial open with only the chapters near the reading position', async () => {
  const services = await createTestServices();
  const session = await importAndOpenBook(
    services,
    '등대.txt',
    generateNovel({ chapterCount: 500, paragraphsPerChapter: 2 }),
  );
  await services.chapterScanner.completeScan(session.bookId);
  const state = session.store.getState();

  const { chapters, currentIndex } = await loadTableOfContents(
    services,
    state,
    await state.document.resolveProgress(0.5),
  );
  expect(chapters).toHaveLength(500);
  expect(chapters[currentIndex]?.title).toBe(`${currentIndex + 1}화`);
  expect(chapters.filter((chapter) => chapter !== undefined)).toHaveLength(81);
});
