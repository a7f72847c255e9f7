import type { LineMeasurer, MeasuredLine, MeasureRequest } from '../../src/core/ports/line-measurer';

/** A measurer for a font whose every character is one em wide. It wraps after spaces where it can. */
export function createFixedWidthMeasurer(): LineMeasurer {
  return {
    measureParagraphs: async (requests) => requests.map(breakLines),
    prepareRunTexts: (runTexts) => runTexts,
  };
}

function breakLines({ runs, style }: MeasureRequest): MeasuredLine[] {
  const columnCount = Math.max(Math.floor(style.width / (style.fontSize + style.letterSpacing)), 1);
  const characters = [...runs.map((run) => run.text).join('')];
  const lines: MeasuredLine[] = [];
  while (characters.length > 0) {
    const spaceIndex = characters.length > columnCount ? characters.lastIndexOf(' ', columnCount) : -1;
    const lineText = characters.splice(0, spaceIndex > 0 ? spaceIndex + 1 : columnCount).join('');
    lines.push({ length: lineText.length, height: style.lineHeight });
  }
  return lines;
}
