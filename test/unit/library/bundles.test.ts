import { beforeEach, describe, expect, test } from '@jest/globals';

import { LIMITS } from '../../../src/core/limits';
import { createEpub } from '../../fixtures/epub';
import { createZip } from '../../fixtures/zip';
import { createTestServices } from '../../support/test-services';
import {
  createArchive,
  createFiles,
  createNovel,
  createPage,
  getResults,
  importContents,
  listShelfNames,
  listStoredPaths,
  listTitles,
} from './support';

const createPages = (directory, firstShade = 0) =>
  Object.fromEntries(
    [1, 2, 3].map((number) => [`${directory}${number}.png`, createPage(firstShade + number)]),
  );
const createVolume = (title) => createEpub({ title, chapters: [{ title, body: `<p>${title} begins.</p>` }] });

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function importArchive(contents) {
  return importContents(services, { 'Set.zip': createArchive(contents) });
}

function importDirectory(contents) {
  const entries = Object.entries(contents).map(([path, content]) => [`Set/${path}`, content]);
  return services.importQueue.importDirectory(createFiles(Object.fromEntries(entries)));
}

describe.each([
  ['a ZIP', importArchive],
  ['a directory', importDirectory],
])('%s', (_, importBundle) => {
  test.each([
    [
      'TXT volumes and a cover',
      { '10권.txt': createNovel(1), '2권.TXT': createNovel(2), 'cover.png': createPage() },
      ['2권', '10권'],
    ],
    [
      'a short volume with illustrations',
      { '1권.txt': '등대의 밤. '.repeat(600), ...createPages('art/') },
      ['1권', 'art'],
    ],
    ['very short episodes', { '1화.txt': '첫날 밤.', '2화.txt': '다음 날 아침.' }, ['1화', '2화']],
    [
      'EPUBs and a readme',
      { 'a/1.epub': createVolume('Ebb'), 'b/2.epub': createVolume('Flow'), 'README.txt': createNovel(1) },
      ['Ebb', 'Flow'],
    ],
    [
      'CBZs',
      { 'v1.cbz': createArchive(createPages('')), 'v2.cbz': createArchive(createPages('', 10)) },
      ['v1', 'v2'],
    ],
    [
      'a novel and comic directories',
      { 'Ebb.epub': createVolume('Ebb'), ...createPages('Gull/'), ...createPages('Tern/', 10) },
      ['Ebb', 'Gull', 'Tern'],
    ],
    [
      'volumes with macOS metadata',
      { 'a.txt': createNovel(1), 'b.txt': createNovel(2), '__MACOSX/._a.txt': 'x', '.DS_Store': 'x' },
      ['a', 'b'],
    ],
  ])('of %s imports as its books, on one shelf', async (_, contents, expectedTitles) => {
    const { outcomes } = await importBundle(contents);
    expect(outcomes.map((outcome) => outcome.book?.title)).toEqual(expectedTitles);
    expect(await listShelfNames(services)).toEqual(['Set']);
  });

  test.each([
    ['a long readme', { ...createPages(''), 'readme.txt': createNovel(1) }],
    ['a note of any name', { ...createPages(''), '옮긴이의 말.txt': createNovel(1) }],
    [
      'a note in each episode',
      { ...createPages('1/'), '1/a.txt': 'Thanks.', ...createPages('2/'), '2/b.txt': 'Again.' },
    ],
  ])('of pages and %s is one comic', async (_, contents) => {
    const { outcomes } = await importBundle(contents);
    expect(outcomes).toMatchObject([{ status: 'added', book: { title: 'Set', format: 'comic' } }]);
  });

  test('of one novel and its cover is that novel, on no shelf', async () => {
    const { outcomes } = await importBundle({ 'Harbour.txt': createNovel(1), 'cover.png': createPage() });
    expect(outcomes).toMatchObject([{ book: { title: 'Harbour', format: 'txt' } }]);
    expect(await listShelfNames(services)).toEqual([]);
  });

  test('reports what it skipped and why', async () => {
    const report = await importBundle({
      '1.txt': createNovel(1),
      '2.txt': '',
      '3.pdf': '%PDF-',
      'cover.png': createPage(),
    });
    expect(getResults(report)).toEqual({
      '1.txt': 'added',
      '2.txt': 'empty-file',
      '3.pdf': 'unsupported-format',
    });
    expect(report).toMatchObject({ extraFileNames: ['cover.png'], remainingFileCount: 0 });
    expect(listStoredPaths(services)).toHaveLength(1);
  });
});

test.each([
  ['note.zip', { 'thanks.txt': 'Thank you for reading.' }],
  ['text.cbz', { 'story.txt': createNovel(1) }],
])('%s has no images', async (fileName, contents) => {
  const report = await importContents(services, { [fileName]: createArchive(contents) });
  expect(getResults(report)).toEqual({ [fileName]: 'no-images' });
});

test('the books of nested archives share the outer shelf', async () => {
  await importArchive({
    '1.txt': createNovel(1),
    'rest.zip': createArchive({ '2.txt': createNovel(2), '3.txt': createNovel(3) }),
  });
  expect(await listTitles(services)).toEqual(['1', '2', '3']);
  expect(await listShelfNames(services)).toEqual(['Set']);
});

test('an archive past the nesting limit is refused', async () => {
  let contents = { 'deep.txt': createNovel(1) };
  for (let depth = 0; depth < LIMITS.archiveNestingDepth; depth += 1)
    contents = { 'inner.zip': createArchive(contents) };
  expect(getResults(await importArchive(contents))).toEqual({ 'inner.zip': 'nesting-too-deep' });
  expect(listStoredPaths(services)).toEqual([]);
});

test.each([
  ['unpacked-too-large', { declaredSize: 2 ** 31 }],
  ['password-protected', { isEncrypted: true }],
])('a bundle is refused as a whole with %s', async (kind, entryOptions) => {
  const entries = Array.from({ length: 40 }, (_, index) => ({
    name: `${index}.txt`,
    content: 'Text.',
    ...entryOptions,
  }));
  expect(getResults(await importContents(services, { 'Set.zip': createZip(entries) }))).toEqual({
    'Set.zip': kind,
  });
});

test('an entry name never becomes a path', async () => {
  await importArchive({ '../../escape.txt': createNovel(1), '/root.txt': createNovel(2) });
  expect(await listTitles(services)).toEqual(['escape', 'root']);
  for (const path of listStoredPaths(services)) expect(path).toMatch(/^books\/\w{16}\/source-\w{16}$/);
});
