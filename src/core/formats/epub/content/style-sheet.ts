import type { ElementStyle } from './element-style';

const COMMENT_PATTERN = /\/\*[^]*?(?:\*\/|$)|<!--|-->|<!\[CDATA\[|\]\]>/g;
const IMPORT_PATTERN = /@import\s+(?:url\(\s*)?["']?([^"');]+)/g;
/** `tag`, `.class` or `tag.class`. */
const SIMPLE_SELECTOR_PATTERN = /^([a-z][a-z\d]*)?(\.[^\s.#:[>+~]+)?$/i;
const MIN_BOLD_WEIGHT = 600;
const MIN_SCENE_BREAK_MARGIN_EM = 1.5;

/** The rules of a style sheet that have a simple selector and affect an `ElementStyle`. Plain JSON data. */
export interface StyleSheet {
  importHrefs: string[];
  stylesBySelector: Record<string, ElementStyle>;
}

/** Rules inside at-rules are ignored: they target print or particular devices. */
export function parseStyleSheet(css: string): StyleSheet {
  const source = css.replace(COMMENT_PATTERN, '');
  const stylesBySelector: Record<string, ElementStyle> = {};
  let depth = 0;
  for (const segment of source.split('}')) {
    const [prelude = '', ...bodies] = segment.split('{');
    const style = depth === 0 && bodies.length === 1 ? parseDeclarations(bodies.join('')) : {};
    depth = Math.max(depth + bodies.length - 1, 0);
    if (Object.keys(style).length === 0) continue;
    // Statements such as @charset and @import end with a semicolon and precede the selector list.
    for (const selector of listSimpleSelectors(prelude.slice(prelude.lastIndexOf(';') + 1))) {
      stylesBySelector[selector] = { ...stylesBySelector[selector], ...style };
    }
  }
  return {
    importHrefs: Array.from(source.matchAll(IMPORT_PATTERN), ([, href = '']) => href),
    stylesBySelector,
  };
}

/** Parses the body of a rule, or a `style` attribute. */
export function parseDeclarations(declarations: string): ElementStyle {
  const style: ElementStyle = {};
  for (const declaration of declarations.toLowerCase().split(';')) {
    const [property = '', rawValue = ''] = declaration.split(':');
    const value = rawValue.replace('!important', '').trim();
    if (value !== '' && value !== 'inherit') Object.assign(style, parseDeclaration(property.trim(), value));
  }
  return style;
}

function listSimpleSelectors(selectorList: string): string[] {
  return selectorList.split(',').flatMap((selector) => {
    const [matchedText, tagName = '', classSelector = ''] =
      SIMPLE_SELECTOR_PATTERN.exec(selector.trim()) ?? [];
    return matchedText ? [tagName.toLowerCase() + classSelector] : [];
  });
}

function parseDeclaration(property: string, value: string): ElementStyle | null {
  switch (property) {
    case 'display':
      return { display: value === 'none' || value === 'inline' || value === 'block' ? value : 'other' };
    case 'font-style':
      return { isItalic: value !== 'normal' };
    case 'font-weight':
      return { isBold: value.startsWith('bold') || Number(value) >= MIN_BOLD_WEIGHT };
    case 'list-style':
    case 'list-style-type':
      return { hasListMarkers: !value.startsWith('none') };
    case 'margin':
    case 'margin-top':
      return { hasSpaceAbove: /^[\d.]+r?em/.test(value) && parseFloat(value) >= MIN_SCENE_BREAK_MARGIN_EM };
    case 'text-align':
      return { alignment: value === 'center' || value === 'right' ? value : 'start' };
    case 'vertical-align':
      return value === 'super' || value === 'sub' ? { isSmall: true } : null;
    case 'white-space':
      return { preservesLineBreaks: value.startsWith('pre') };
    default:
      return null;
  }
}
