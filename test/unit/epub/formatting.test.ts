import { describe, expect, test } from '@jest/globals';

import { describeBlocks, describeSpans, openBook, parseBody } from './epub-test-support';

describe('blocks', () => {
  test.each([
    ['<h3>text</h3>', { kind: 'heading', headingLevel: 3 }],
    ['<blockquote><p>text</p></blockquote>', { kind: 'quote', indentLevel: 1 }],
    ['<ul><li><p>text</p></li></ul>', { kind: 'list-item', indentLevel: 1, marker: '•' }],
    ['<blockquote epub:type="z3998:verse"><p>text</p></blockquote>', { kind: 'verse', indentLevel: 1 }],
    ['<figure><figcaption>text</figcaption></figure>', { kind: 'caption' }],
    ['<table><tr><td>text</td></tr></table>', { kind: 'table-row' }],
    ['<p align="RIGHT">text</p>', { kind: 'body', alignment: 'right' }],
  ])('formats %s', async (body, expectedFormat) => {
    expect(describeBlocks(await parseBody(body))).toEqual([{ text: 'text', ...expectedFormat }]);
  });

  test('numbers nested lists separately', async () => {
    const section = await parseBody('<ol start="4"><li>a<ol><li>b</li></ol></li><li>c</li></ol>');
    expect(describeBlocks(section).map(({ marker }) => marker)).toEqual(['4.', '1.', '5.']);
  });

  test('keeps the lines of a stanza in one block', async () => {
    const section = await parseBody('<div class="stanza"><p>one</p><p>two</p></div>');
    expect(describeBlocks(section)).toMatchObject([{ text: 'one\ntwo', kind: 'verse' }]);
  });

  test('starts a paragraph after two line breaks', async () => {
    const section = await parseBody('<div>one<br/>two<br/>\n<br/>three</div>');
    expect(describeBlocks(section).map(({ text }) => text)).toEqual(['one\ntwo', 'three']);
  });
});

describe('inline text', () => {
  test('combines nested emphasis', async () => {
    expect(describeSpans(await parseBody('<p>a <em>b <strong>c</strong></em> d</p>'))).toEqual([
      { text: 'b', isItalic: true },
      { text: 'c', isItalic: true, isBold: true },
    ]);
  });

  test('attaches each ruby reading to its base', async () => {
    expect(describeSpans(await parseBody('<p>그 <ruby>燈<rt>등</rt>臺<rt>대</rt></ruby></p>'))).toEqual([
      { text: '燈', annotation: '등' },
      { text: '臺', annotation: '대' },
    ]);
  });
});

describe('style sheets', () => {
  test.each([
    ['.thought { font-style: italic }', { isItalic: true }],
    ['@charset "utf-8"; h1, SPAN.thought { FONT-WEIGHT: 700 !important; }', { isBold: true }],
    [
      '/* } */ @media print { .thought { display: none } } .thought { vertical-align: super }',
      { isSmall: true },
    ],
  ])('applies %s', async (css, expectedFormat) => {
    const section = await parseBody('<p>a <span class="x thought">b</span></p>', css);
    expect(describeSpans(section)).toEqual([{ text: 'b', ...expectedFormat }]);
  });

  test('inherits centring unless a rule resets it', async () => {
    const css = '.centre { text-align: center } .prose { text-align: justify }';
    const section = await parseBody('<div class="centre"><p>a</p><p class="prose">b</p></div>', css);
    expect(describeBlocks(section).map(({ alignment }) => alignment)).toEqual(['center', undefined]);
  });

  test.each([
    ['hides a class', '.x { display: none }', 'a\n'],
    ['never hides every paragraph', 'p { display: none }', 'a\nb c\n'],
    ['reads a large top margin as a scene break', '.x { margin: 2em 0 0 }', 'a\n\nb c\n'],
    ['keeps line breaks for white-space: pre-wrap', '.x { white-space: pre-wrap }', 'a\nb\nc\n'],
  ])('%s', async (_, css, expectedText) => {
    expect((await parseBody('<p>a</p><p class="x">b\nc</p>', css)).text).toBe(expectedText);
  });

  test('applies a descendant selector only inside its ancestor, over less specific rules', async () => {
    const css = '.letter p { text-align: right } p { text-align: center }';
    const section = await parseBody('<div class="letter"><div><p>a</p></div></div><p>b</p>', css);
    expect(describeBlocks(section).map(({ alignment }) => alignment)).toEqual(['right', 'center']);
  });

  test('follows imports, also circular ones', async () => {
    const source = await openBook({
      chapters: [{ head: '<style>@import url("css/a.css");</style>', body: '<p class="x">text</p>' }],
      files: { 'css/a.css': "@import 'b.css';", 'css/b.css': '@import "a.css"; .x { font-weight: bold }' },
    });
    expect(describeSpans(await source.loadSection(0))).toEqual([{ text: 'text', isBold: true }]);
  });
});
