import type {
  LineMeasurer,
  MeasuredLine,
  MeasureRequest,
  ParagraphTextStyle,
  RunTextStyle,
} from '../../src/core/ports/line-measurer';

const INITIAL_SEARCH_STEP = 32;

/** Measures lines with DOM ranges, in elements styled as react-native-web styles a Text. */
export function createDomLineMeasurer(): LineMeasurer {
  const container = document.createElement('div');
  container.ariaHidden = 'true';
  container.style.cssText = 'position:fixed;top:0;left:0;width:0;height:0;visibility:hidden;contain:strict';
  document.body.append(container);

  return {
    async measureParagraphs(requests) {
      const elements = requests.map(createParagraphElement);
      container.replaceChildren(...elements);
      const results = elements.map(measureLines);
      container.replaceChildren();
      return results;
    },
    prepareRunTexts: (runTexts) => runTexts,
  };
}

function createParagraphElement({ runs, style }: MeasureRequest): HTMLElement {
  const element = document.createElement('div');
  element.dir = 'auto';
  element.style.cssText = 'white-space:pre-wrap;overflow-wrap:break-word';
  applyStyle(element, style);
  for (const run of runs) {
    const span = element.appendChild(document.createElement('span'));
    span.append(run.text);
    applyStyle(span, run.style ?? {});
  }
  return element;
}

function applyStyle(element: HTMLElement, style: ParagraphTextStyle | RunTextStyle): void {
  for (const [property, value] of Object.entries(style)) {
    Object.assign(element.style, { [property]: typeof value === 'number' ? `${value}px` : value });
  }
}

function measureLines(element: HTMLElement): MeasuredLine[] {
  const textNodes = [...element.children].map((span) => span.firstChild as Text);
  const textLength = element.textContent.length;
  const lineHeight = parseFloat(element.style.lineHeight);
  const range = document.createRange();

  function getCenterY(offset: number): number {
    for (const node of textNodes) {
      if (offset < node.length) {
        range.setStart(node, offset);
        range.setEnd(node, offset + 1);
        break;
      }
      offset -= node.length;
    }
    const rects = range.getClientRects();
    const rect = rects[rects.length - 1] ?? range.getBoundingClientRect();
    return rect.top + rect.height / 2;
  }

  const lengths: number[] = [];
  for (let lineStart = 0; lineStart < textLength;) {
    const lineBottom = getCenterY(lineStart) + lineHeight / 2;
    const lineEnd = findLineEnd(lineStart, textLength, (offset) => getCenterY(offset) > lineBottom);
    lengths.push(lineEnd - lineStart);
    lineStart = lineEnd;
  }
  const height = element.getBoundingClientRect().height / lengths.length;
  return lengths.map((length) => ({ length, height }));
}

/** Finds the first offset on a later line: exponential steps, then bisection. */
function findLineEnd(
  lineStart: number,
  textLength: number,
  isOnLaterLine: (offset: number) => boolean,
): number {
  let low = lineStart;
  let high = Math.min(low + INITIAL_SEARCH_STEP, textLength);
  while (high < textLength && !isOnLaterLine(high)) {
    low = high;
    high = Math.min(2 * high - lineStart, textLength);
  }
  while (high - low > 1) {
    const middle = (low + high) >>> 1;
    if (isOnLaterLine(middle)) high = middle;
    else low = middle;
  }
  return high;
}
