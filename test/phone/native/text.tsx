import { Children, createElement, isValidElement, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, type TextProps } from 'react-native';

const JOINERS = /[\u200D\u2060]/g;
const UNENCODABLE_CHARACTER = /[\p{Surrogate}\0]/u;
const BREAKS_AFTER_SPACES = /(?<= )(?! )/;
const BREAKS_AFTER_SPACES_AND_BEFORE_HANGUL = /(?<= )(?! )|(?<![\u200D\u2060])(?=[가-힣])/;

/** Breaks `text` as the platform would for a font whose every visible character is one em wide. */
function breakLines(text: string, columnCount: number, keepsHangulWords: boolean): string[] {
  const fitsLine = (line: string) => [...line.trimEnd().replace(JOINERS, '')].length <= columnCount;
  const segments = text
    .split(keepsHangulWords ? BREAKS_AFTER_SPACES : BREAKS_AFTER_SPACES_AND_BEFORE_HANGUL)
    .flatMap((segment) => (fitsLine(segment) ? segment : [...segment]));
  const lines = [''];
  for (const segment of segments) {
    if (fitsLine(lines.at(-1) + segment)) lines[lines.length - 1] += segment;
    else lines.push(segment);
  }
  return lines;
}

function getTextContent(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) => (isValidElement<TextProps>(child) ? getTextContent(child.props.children) : child))
    .join('');
}

/** A Text that emits `onTextLayout` as Fabric does: asynchronously, and not again for the same text. */
export default function Text(props: TextProps) {
  const text = props.onTextLayout ? getTextContent(props.children) : '';

  const emitTextLayout = useEffectEvent(() => {
    const { width, fontSize, lineHeight } = StyleSheet.flatten(props.style);
    const keepsHangulWords = Platform.OS === 'ios' && props.lineBreakStrategyIOS === 'hangul-word';
    const lines = breakLines(text, Math.floor(width / fontSize), keepsHangulWords).map((line) => ({
      text: UNENCODABLE_CHARACTER.test(line) ? '' : line,
      height: lineHeight,
    }));
    props.onTextLayout({ nativeEvent: { lines } });
  });

  useEffect(() => {
    if (text === '') return;
    const immediate = setImmediate(() => emitTextLayout());
    return () => clearImmediate(immediate);
  }, [text]);

  return createElement('Text', props);
}
