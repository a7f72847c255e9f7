import { describe, expect, test } from '@jest/globals';

import { openBook, parseBody } from './epub-test-support';

// Stored positions and edits are offsets into this text. Changing an expected value needs a data migration.

describe('the text of a chapter', () => {
  test.each([
    ['ends each block with a line feed', '<h1>One</h1>\n<p>Two</p><div>Three</div>', 'One\nTwo\nThree\n'],
    ['collapses white space', '<p>\n  salt \t and\r\n bread </p>', 'salt and bread\n'],
    ['keeps one space between inline elements', '<p><b>salt </b> <i> bread</i>s</p>', 'salt breads\n'],
    ['keeps no-break spaces', '<p>Mr.&nbsp;Han and Dr.\u00A0Oh</p>', 'Mr.\u00A0Han and Dr.\u00A0Oh\n'],
    ['drops typed indents', '<p>&nbsp;&nbsp;첫째</p><p>\u3000둘째</p>', '첫째\n둘째\n'],
    ['drops soft hyphens', '<p>light&shy;house</p>', 'lighthouse\n'],
    ['breaks a line at br', '<p>one<br/>\n two<br/></p><p>three</p>', 'one\ntwo\nthree\n'],
    ['adds a blank line for a third br', '<div>one<br/><br/><br/>two</div>', 'one\n\ntwo\n'],
    ['adds a blank line for a paragraph of nbsp', '<p>one</p><p>&#160;</p><p>two</p>', 'one\n\ntwo\n'],
    ['adds a blank line for a paragraph of br', '<p>one</p><p>&#160;<br/></p><p>two</p>', 'one\n\ntwo\n'],
    ['has at most two blank lines', `<p>one</p>${'<p><br/></p>'.repeat(9)}<p>two</p>`, 'one\n\n\ntwo\n'],
    ['has no blank lines at its ends', '<p><br/></p><p>one</p><p><br/></p>', 'one\n'],
    ['keeps the layout of pre', '<pre>\nif tide:\n\tsail( 1,  2)\n</pre>', 'if tide:\n    sail( 1,  2)\n'],
    [
      'has a placeholder for an image or a rule',
      '<p>a<img src="x.png"/>b</p><hr/>',
      'a\n\uFFFC\nb\n\uFFFC\n',
    ],
    [
      'reads an image of one letter as text',
      '<p><img class="dropcap" alt="W" src="w.png"/>ind</p>',
      'Wind\n',
    ],
    ['has no list markers', '<ol><li>one</li><li>two</li></ol>', 'one\ntwo\n'],
    [
      'has one line for each table row',
      '<table><tr><th>Port</th><th>Tide</th></tr><tr><td><p>Busan</p></td>\n<td><p>high</p></td></tr></table>',
      'Port | Tide\nBusan | high\n',
    ],
    ['omits ruby readings', '<p><ruby>燈臺<rp>(</rp><rt>등대</rt><rp>)</rp></ruby>지기</p>', '燈臺지기\n'],
    ['omits scripts and styles', '<script>if (a < b) run()</script><style>p{}</style><p>text</p>', 'text\n'],
    ['omits hidden elements', '<p hidden="">a</p><p style="display: none">b</p><p>c</p>', 'c\n'],
    ['omits print page numbers', '<p>one <span epub:type="pagebreak">17</span>two</p>', 'one two\n'],
    ['keeps a hidden footnote', '<aside epub:type="footnote" hidden=""><p>note</p></aside>', 'note\n'],
  ])('%s', async (_, body, expectedText) => {
    expect((await parseBody(body)).text).toBe(expectedText);
  });
});

describe('broken markup loses no text', () => {
  test.each([
    ['mismatched tags', '<p>one <b>two<p>three</i></p></div><p>four', 'one two\nthree\nfour\n'],
    ['HTML entities', '<p>&copy; caf&eacute; &hellip; &#xAC00;</p>', '© café … 가\n'],
    ['a bare ampersand and angle bracket', '<p>salt & bread < rice</p>', 'salt & bread < rice\n'],
    ['self-closed raw text elements', '<script src="a.js"/><title/><p>text</p>', 'text\n'],
    ['upper-case tags', '<P>one<BR>two</P>', 'one\ntwo\n'],
    ['text outside any paragraph', 'one<p>two</p>three</body>four', 'one\ntwo\nthree\nfour\n'],
    ['CDATA', '<p><![CDATA[a <b> c]]></p>', 'a <b> c\n'],
    [
      'prose inside a page marker',
      '<span epub:type="pagebreak">The tide came in.</span>',
      'The tide came in.\n',
    ],
  ])('with %s', async (_, body, expectedText) => {
    expect((await parseBody(body)).text).toBe(expectedText);
  });

  test.each(['<title>Unclosed', '<style>p{}'])('with %s in the head', async (head) => {
    const source = await openBook({ chapters: [{ head, body: '<p>text</p>' }] });
    expect((await source.loadSection(0)).text).toBe('text\n');
  });
});
