import { expect, test } from '@jest/globals';

import { createEpub, createXhtml } from '../../fixtures/epub';
import { encodeCp949, generateNovel } from '../../fixtures/novels';
import { importBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';

const CHAPTER = createXhtml(`<p>${generateNovel({ chapterCount: 1 })}</p>`);

test.each([
  ['UTF-16', Buffer.from(`\uFEFF${CHAPTER}`, 'utf16le')],
  ['CP949', encodeCp949(CHAPTER)],
])('a book with %s chapters is refused for its encoding', async (_name, bytes) => {
  const epub = createEpub({ chapters: [{ body: '' }], files: { 'chapter-1.xhtml': bytes } });
  await expect(importBook(await createTestServices(), 'book.epub', epub)).rejects.toMatchObject({
    kind: 'epub-not-utf8',
  });
});
