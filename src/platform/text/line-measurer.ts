import { Platform } from 'react-native';

import type { LineMeasurer, MeasuredLine, MeasureRequest } from '../../core/ports/line-measurer';
import { requestLayout, type LayoutQueue } from './layout-queue';
import { replaceUnencodableCharacters, toSourceLines, type NativeLine } from './native-text';
import { getAndroidJoiner, insertWordJoiners } from './word-joiners';

/** A request whose runs hold the text as it is drawn. */
interface PreparedRequest extends MeasureRequest {
  sourceText: string;
}

/** Measures with the `onTextLayout` events of a `LayoutHost` that is mounted on `queue`. */
export function createPhoneLineMeasurer(queue: LayoutQueue): LineMeasurer {
  return {
    prepareRunTexts,
    async measureParagraphs(requests) {
      const preparedRequests = requests.map(prepareRequest);
      const layouts = await requestLayout(queue, preparedRequests);
      return preparedRequests.map((request, index) => toMeasuredLines(request, layouts[index] ?? []));
    },
  };
}

/** iOS needs no joiners: `lineBreakStrategyIOS` keeps Korean words whole. */
function prepareRunTexts(runTexts: readonly string[]): string[] {
  const encodableTexts = runTexts.map(replaceUnencodableCharacters);
  if (Platform.OS !== 'android') return encodableTexts;
  return insertWordJoiners(encodableTexts, getAndroidJoiner(Platform.Version));
}

function prepareRequest({ runs, style }: MeasureRequest): PreparedRequest {
  const runTexts = runs.map((run) => run.text);
  return {
    runs: prepareRunTexts(runTexts).map((text, index) => ({ text, style: runs[index]?.style })),
    style,
    sourceText: runTexts.map(replaceUnencodableCharacters).join(''),
  };
}

function toMeasuredLines(request: PreparedRequest, nativeLines: readonly NativeLine[]): MeasuredLine[] {
  const { runs, style, sourceText } = request;
  if (nativeLines.length === 0 && sourceText !== '')
    return [{ length: sourceText.length, height: style.lineHeight }];
  return toSourceLines(nativeLines, runs.map((run) => run.text).join(''), sourceText);
}
