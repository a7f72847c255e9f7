import { expect, test } from '@jest/globals';

import { findLinkDestination } from '../../../src/core/text/link-destination';
import { createEpub } from '../../fixtures/epub';
import { importAndOpenBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';
import { parseBody } from './epub-test-support';

const NOTE_REFERENCE = '<a epub:type="noteref" href="chapter-2.xhtml#n">1</a>';

/** Follows `link` from the first chapter of a book whose second chapter is `targetBody`. */
async function followLink(link: string, targetBody: string) {
  const book = createEpub({ chapters: [{ body: `<p>The tide${link}</p>` }, { body: targetBody }] });
  const session = await importAndOpenBook(await createTestServices(), 'book.epub', book);
  const { document } = session.store.getState();
  const { spans } = await document.loadSection(0);
  const destination = await findLinkDestination(document, spans[0].format.link);
  return (
    destination && {
      position: destination.position,
      note: destination.noteParagraphs.map(({ text }) => text),
    }
  );
}

test('leads an internal link to its fragment', async () => {
  const destination = await followLink(
    '<a href="chapter-2.xhtml#n">see below</a>',
    '<p>one</p><p id="n">two</p>',
  );
  expect(destination).toEqual({ position: { sectionIndex: 1, offset: 4 }, note: [] });
});

test('has no destination for a file that is not in the book', async () => {
  expect(await followLink('<a href="missing.xhtml">see below</a>', '')).toBeNull();
});

test.each(['https://example.invalid/', 'javascript:run()', 'mailto:a@example.invalid'])(
  'shows a link to %s as plain text',
  async (href) => {
    expect(await parseBody(`<a href="${href}">text</a>`)).toMatchObject({ text: 'text\n', spans: [] });
  },
);

test.each([
  NOTE_REFERENCE,
  '<sup><a href="chapter-2.xhtml#n">1</a></sup>',
  '<a href="chapter-2.xhtml#n">[12]</a>',
  '<a href="chapter-2.xhtml#n">주1)</a>',
  '<a role="doc-noteref" href="chapter-2.xhtml#n"><img src="icon.png"/></a>',
])('opens a note for %s', async (link) => {
  expect((await followLink(link, '<p id="n">Spring tide.</p>')).note).toEqual(['Spring tide.']);
});

test.each([
  [
    'an element of several paragraphs',
    '<aside id="n"><p>One.</p><p>Two.</p></aside><p>Other.</p>',
    ['One.', 'Two.'],
  ],
  ['a paragraph with an anchor', '<p>[<a id="n" href="#r">1</a>] One.</p><p>Other.</p>', ['[1] One.']],
  ['a label and its definition', '<dl><dt id="n">1</dt><dd>One.</dd><dt>2</dt></dl>', ['1', 'One.']],
])('shows the whole of a note that is %s, and no more', async (_, targetBody, expectedNote) => {
  expect((await followLink(NOTE_REFERENCE, targetBody)).note).toEqual(expectedNote);
});

test('treats the link from a note back into the text as a jump', async () => {
  const destination = await followLink(
    '<a href="chapter-2.xhtml#n">[1]</a>',
    '<p>The tide came in.<a id="n">[1]</a></p>',
  );
  expect(destination.note).toEqual([]);
});
