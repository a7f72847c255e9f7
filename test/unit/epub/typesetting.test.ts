import { expect, test } from '@jest/globals';

import { getBlockStyle } from '../../../src/core/layout/block-style';
import { createRuns } from '../../../src/core/layout/text-runs';
import { buildParagraphs } from '../../../src/core/text/paragraph-builder';
import { TEST_METRICS } from '../../support/test-layout';
import { parseBody } from './epub-test-support';

/** Returns the style and the drawn text, without word joiners, of each paragraph of `body`. */
async function typesetBody(body: string) {
  const section = await parseBody(body);
  return buildParagraphs(section, section, [], { joinLines: false, joinProfile: null }).map((paragraph) => {
    const style = getBlockStyle(paragraph, TEST_METRICS);
    const runs = createRuns(paragraph, { start: 0, end: paragraph.text.length }, style, TEST_METRICS);
    return { style, drawnText: runs.map(({ text }) => text.replaceAll('\u2060', '')).join('') };
  });
}

test.each(['<sup><a href="#n">1</a></sup>', '<a href="#n">[1]</a>', '[<a class="noteref" href="#n">1</a>]'])(
  'draws the note reference %s in one pair of brackets',
  async (reference) => {
    expect(await typesetBody(`<p>tide${reference}</p>`)).toMatchObject([{ drawnText: 'tide[1]' }]);
  },
);

test('hangs a list marker beside the first line of its item only', async () => {
  const paragraphs = await typesetBody('<ol><li>rope<br/>tar</li></ol>');
  expect(paragraphs.map(({ style }) => style.hangingMarker)).toEqual(['1.', null]);
});

test('starts an Arabic list item at the right edge', async () => {
  expect(await typesetBody('<ul><li>بحر</li></ul>')).toMatchObject([
    { drawnText: '•\u00A0بحر', style: { hangingMarker: null, text: { textAlign: 'right' } } },
  ]);
});

test('centres every line of a chapter heading', async () => {
  const paragraphs = await typesetBody('<h2>Chapter 1<br/>The Harbour</h2>');
  expect(paragraphs.map(({ style }) => style.text.textAlign)).toEqual(['center', 'center']);
});
