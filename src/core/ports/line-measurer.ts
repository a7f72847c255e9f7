export type FontWeight = '300' | '400' | '500' | '600' | '700' | '800' | '900';

/** A subset of React Native's text style. The same object is used to measure and to draw. */
export interface ParagraphTextStyle {
  fontFamily: string;
  fontSize: number;
  fontWeight: FontWeight;
  letterSpacing: number;
  lineHeight: number;
  textAlign: 'auto' | 'center' | 'right';
  width: number;
  includeFontPadding: false;
  /** 'keep-all' wraps Korean between words. Native text ignores it: see the props and `prepareRunTexts`. */
  wordBreak: 'keep-all' | 'normal';
}

export interface RunTextStyle {
  fontFamily?: string;
  fontSize?: number;
  fontStyle?: 'italic';
  fontWeight?: FontWeight;
}

export interface TextRun {
  text: string;
  style?: RunTextStyle;
}

export interface MeasureRequest {
  runs: readonly TextRun[];
  style: ParagraphTextStyle;
}

export interface MeasuredLine {
  /** UTF-16 code units of the request's text on this line, including trailing spaces. */
  length: number;
  height: number;
}

/** Props of every Text element that measures or draws a paragraph, so that both break lines alike. */
export const PARAGRAPH_TEXT_PROPS = {
  allowFontScaling: false,
  android_hyphenationFrequency: 'none',
  lineBreakStrategyIOS: 'hangul-word',
  selectable: false,
  textBreakStrategy: 'simple',
} as const;

export interface LineMeasurer {
  /** Returns the lines of each request. Their lengths sum to the length of the request's text. */
  measureParagraphs(requests: readonly MeasureRequest[]): Promise<MeasuredLine[][]>;
  /**
   * Returns the strings to draw for the consecutive `runTexts` of one paragraph. A platform may insert
   * invisible characters that control line breaking; `measureParagraphs` applies the same transformation.
   */
  prepareRunTexts(runTexts: readonly string[]): readonly string[];
}
