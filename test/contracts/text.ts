import type { FontRegistry } from '../../src/core/ports/fonts';
import type { LineMeasurer, ParagraphTextStyle, TextRun } from '../../src/core/ports/line-measurer';
import { getErrorKind, type Contract } from './contract';

export const PARAGRAPH_STYLE: ParagraphTextStyle = {
  fontFamily: 'serif',
  fontSize: 20,
  fontWeight: '400',
  letterSpacing: 0,
  lineHeight: 30,
  textAlign: 'auto',
  width: 220,
  includeFontPadding: false,
  wordBreak: 'keep-all',
};

export const KOREAN_PARAGRAPH =
  '등대지기는 바다를 오래도록 바라보았고 마을 사람들은 3번째 창고에서 책(冊)을 펼쳐놓고 새벽안개가 걷히기를 기다렸다.';
const UNUSUAL_TEXT = `🌊${'파도'.repeat(20)} 👩‍👩‍👧 가\u200D나  lone \uD83C and NUL \0 end `;

export async function measureLineTexts(
  measurer: LineMeasurer,
  runs: TextRun[],
  style = PARAGRAPH_STYLE,
): Promise<string[]> {
  const text = runs.map((run) => run.text).join('');
  const [lines = []] = await measurer.measureParagraphs([{ runs, style }]);
  let lineEnd = 0;
  return lines.map(({ length }) => {
    lineEnd += length;
    return text.slice(lineEnd - length, lineEnd);
  });
}

export const lineMeasurerContract: Contract<LineMeasurer> = [
  { name: 'measures an empty batch', run: (measurer) => measurer.measureParagraphs([]), expected: [] },
  {
    name: 'returns the lines of each request, in order',
    run: (measurer) =>
      measurer.measureParagraphs(
        ['바다', '', 'sea'].map((text) => ({ runs: [{ text }], style: PARAGRAPH_STYLE })),
      ),
    expected: [[{ length: 2, height: 30 }], [], [{ length: 3, height: 30 }]],
  },
  {
    name: 'measures the same text twice',
    run: async (measurer) => [
      await measureLineTexts(measurer, [{ text: '바다' }]),
      await measureLineTexts(measurer, [{ text: '바다' }]),
    ],
    expected: [['바다'], ['바다']],
  },
  {
    name: 'keeps overlapping batches apart',
    run: (measurer) =>
      Promise.all(['바다', '등대지기'].map((text) => measureLineTexts(measurer, [{ text }]))),
    expected: [['바다'], ['등대지기']],
  },
  {
    name: "returns lengths that sum to the text's",
    async run(measurer) {
      const [lines = []] = await measurer.measureParagraphs([
        { runs: [{ text: UNUSUAL_TEXT }], style: PARAGRAPH_STYLE },
      ]);
      return lines.reduce((sum, line) => sum + line.length, 0);
    },
    expected: UNUSUAL_TEXT.length,
  },
  {
    name: 'wraps Korean between words, also where runs split them',
    async run(measurer) {
      const lines = await measureLineTexts(
        measurer,
        [...KOREAN_PARAGRAPH].map((text) => ({ text, style: {} })),
      );
      return { isWrapped: lines.length > 3, words: lines.flatMap((line) => line.trim().split(' ')) };
    },
    expected: { isWrapped: true, words: KOREAN_PARAGRAPH.split(' ') },
  },
  {
    name: "wraps a paragraph's tail alone as it does in the paragraph",
    async run(measurer) {
      const tailLines = (await measureLineTexts(measurer, [{ text: KOREAN_PARAGRAPH }])).slice(2);
      const remeasuredLines = await measureLineTexts(measurer, [{ text: tailLines.join('') }]);
      return tailLines.length > 1 && remeasuredLines.join('\n') === tailLines.join('\n');
    },
    expected: true,
  },
];

export const fontRegistryContract: Contract<{ fonts: FontRegistry; fontUri: string; corruptUri: string }> = [
  {
    name: 'registers a font file',
    run: ({ fonts, fontUri }) => getErrorKind(fonts.registerFont('valid', fontUri)),
    expected: null,
  },
  {
    name: "rejects a file that is not a font with 'invalid-font'",
    run: ({ fonts, corruptUri }) => getErrorKind(fonts.registerFont('corrupt', corruptUri)),
    expected: 'invalid-font',
  },
];
