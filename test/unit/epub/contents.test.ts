import { expect, test } from '@jest/globals';

import { createXhtml, type EpubOptions } from '../../fixtures/epub';
import { openBook, readLineAt, scanAllChapters, skipCheckpoint } from './epub-test-support';

const FILLER = '<p>The tide came in.</p>'.repeat(3000);
const CHAPTERS = [
  {
    title: 'Listed',
    body: `<h1>Dawn</h1>${FILLER}<section id="noon">\n<h2>Noon</h2></section><a name="밤"/><h2>Night</h2>`,
  },
];

/** Returns `[title, depth, the line that the entry leads to]` for each entry. */
async function describeContents(options: Partial<EpubOptions>) {
  const source = await openBook({ chapters: CHAPTERS, ...options });
  const chapters = await scanAllChapters(source);
  return Promise.all(
    chapters.map(async ({ title, depth, startOffset }) => [
      title,
      depth,
      await readLineAt(source, startOffset),
    ]),
  );
}

function createNavFiles(listItems: string) {
  const landmarks = '<nav epub:type="landmarks"><ol><li><a href="chapter-1.xhtml">Start</a></li></ol></nav>';
  return {
    'nav.xhtml': createXhtml(`${landmarks}<nav epub:type="toc"><h1>Contents</h1><ol>${listItems}</ol></nav>`),
  };
}

test('leads each nested entry of one file to its fragment', async () => {
  const files = createNavFiles(`<li><a href="chapter-1.xhtml">One</a><ol>
    <li><a href="chapter-1.xhtml#noon">Two</a></li><li><a href="chapter-1.xhtml#%EB%B0%A4">Three</a></li></ol></li>`);
  expect(await describeContents({ files })).toEqual([
    ['One', 0, 'Dawn'],
    ['Two', 1, 'Noon'],
    ['Three', 1, 'Night'],
  ]);
});

test('reads a nested NCX', async () => {
  const ncx = `<ncx><docTitle><text>Book</text></docTitle><navMap>
    <navPoint><navLabel><text>Salt & bread</text></navLabel><content src="chapter-1.xhtml"/>
    <navPoint><navLabel><text>Two</text></navLabel><content src="chapter-1.xhtml#noon"/></navPoint>
    </navPoint></navMap></ncx>`;
  expect(await describeContents({ navigation: 'ncx', files: { 'toc.ncx': ncx } })).toEqual([
    ['Salt & bread', 0, 'Dawn'],
    ['Two', 1, 'Noon'],
  ]);
});

test('prefers the navigation document to the NCX', async () => {
  const files = createNavFiles('<li><a href="chapter-1.xhtml">From nav</a></li>');
  expect(await describeContents({ navigation: 'both', files })).toEqual([['From nav', 0, 'Dawn']]);
});

test('uses the NCX when no entry of the navigation document is in the book', async () => {
  const files = createNavFiles('<li><a href="missing.xhtml">From nav</a></li>');
  expect(await describeContents({ navigation: 'both', files })).toEqual([['Listed', 0, 'Dawn']]);
});

test('lists the spine items that have text when the book has no contents', async () => {
  const chapters = [
    { body: '<img src="cover.png"/>' },
    { body: '<h1>Dawn</h1><p>text</p>' },
    { body: 'x'.repeat(50) },
  ];
  const titles = (await describeContents({ navigation: 'none', chapters })).map(([title]) => title);
  expect(titles).toEqual(['Dawn', `${'x'.repeat(40)}…`]);
});

test('leads a group heading to its first entry', async () => {
  const files = createNavFiles(
    '<li><span>Part</span><ol><li><a href="chapter-1.xhtml#noon">Two</a></li></ol></li>',
  );
  expect(await describeContents({ files })).toEqual([
    ['Part', 0, 'Noon'],
    ['Two', 1, 'Noon'],
  ]);
});

test('leads an entry with a missing fragment to the start of its file', async () => {
  const files = createNavFiles('<li><a href="chapter-1.xhtml#missing">One</a></li>');
  expect(await describeContents({ files })).toEqual([['One', 0, 'Dawn']]);
});

test.each([
  ['<img src="a.png" alt="Harbour"/>', 'Harbour'],
  ['\n<b>I.</b><br/>Dawn ', 'I. Dawn'],
  ['<ruby>燈臺<rt>등대</rt></ruby>', '燈臺'],
])('reads the label %j', async (label, expectedTitle) => {
  const files = createNavFiles(`<li><a href="chapter-1.xhtml">${label}</a></li>`);
  expect(await describeContents({ files })).toEqual([[expectedTitle, 0, 'Dawn']]);
});

test('resumes an interrupted scan without losing or repeating an entry', async () => {
  const titles = Array.from({ length: 300 }, (_, index) => `${index + 1}화`);
  const source = await openBook({ chapters: titles.map((title) => ({ title, body: title })) });
  const { value: firstStep } = await source.scanChapters(null, skipCheckpoint)[Symbol.asyncIterator]().next();
  const remainingChapters = await scanAllChapters(source, firstStep.resumeState);
  expect(remainingChapters).not.toEqual([]);
  expect([...firstStep.chapters, ...remainingChapters].map(({ title }) => title)).toEqual(titles);
});
