import type { ElementStyle } from './element-style';

const COMMENT_PATTERN = /\/\*[^]*?(?:\*\/|$)|<!--|-->|<!\[CDATA\[|\]\]>/g;
const IMPORT_PATTERN = /@import\s+(?:url\(\s*)?["']?([^"');]+)/g;
/** `tag`, `.class` or `tag.class`. */
const SIMPLE_SELECTOR_PATTERN = /^([a-z][a-z\d]*)?(\.[^\s.#:[>+~]+)?$/i;
const MIN_BOLD_WEIGHT = 600;
const MIN_SCENE_BREAK_MARGIN_EM = 1.5;

/**
 * The rules of a style sheet that affect an `ElementStyle`, and whose selector is one simple selector or a
 * descendant selector of two. Plain JSON data.
 */
export interface StyleSheet {
  importHrefs: string[];
  stylesBySelector: Record<string, ElementStyle>;
  /** The set of the first parts of descendant selectors. */
  ancestorSelectors: Record<string, true>;
}

export function parseStyleSheet(css: string): StyleSheet {
  const source = css.replace(COMMENT_PATTERN, '');
  const stylesBySelector: Record<string, ElementStyle> = {};
  const ancestorSelectors: Record<string, true> = {};
  for (const { selectorList, declarations } of listTopLevelRules(source)) {
    const style = parseDeclarations(declarations);
    if (Object.keys(style).length === 0) continue;
    for (const parts of selectorList.split(',').map(parseSelector)) {
      const [ancestor, descendant] = parts;
      if (!ancestor) continue;
      if (descendant) ancestorSelectors[ancestor] = true;
      const selector = parts.join(' ');
      const selectorStyle = selector.includes('.') ? style : restrictTagRule(style);
      stylesBySelector[selector] = { ...stylesBySelector[selector], ...selectorStyle };
    }
  }
  const importHrefs = Array.from(source.matchAll(IMPORT_PATTERN), ([, href = '']) => href);
  return { importHrefs, stylesBySelector, ancestorSelectors };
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

/** Rules inside at-rules are left out: they target print or particular devices. */
function listTopLevelRules(css: string): { selectorList: string; declarations: string }[] {
  const rules = [];
  let depth = 0;
  for (const segment of css.split('}')) {
    const [prelude = '', ...bodies] = segment.split('{');
    // Statements such as @charset and @import end with a semicolon and precede the selector list.
    const selectorList = prelude.slice(prelude.lastIndexOf(';') + 1);
    if (depth === 0 && bodies.length === 1) rules.push({ selectorList, declarations: bodies.join('') });
    depth = Math.max(depth + bodies.length - 1, 0);
  }
  return rules;
}

/** Returns the one or two simple selectors of `selector`, with lower-case tags; none if it is unsupported. */
function parseSelector(selector: string): string[] {
  const parts = selector
    .trim()
    .split(/\s+/)
    .map((part) => {
      const [, tagName = '', classSelector = ''] = SIMPLE_SELECTOR_PATTERN.exec(part) ?? [];
      return tagName.toLowerCase() + classSelector;
    });
  return parts.length > 2 || parts.includes('') ? [] : parts;
}

/**
 * A rule without a class never hides text, because unsupported selectors may override it. Its margin applies
 * to every such element, so it marks no scene break.
 */
function restrictTagRule(style: ElementStyle): ElementStyle {
  const restrictedStyle = { ...style };
  if (style.display === 'none') delete restrictedStyle.display;
  delete restrictedStyle.hasSpaceAbove;
  return restrictedStyle;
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
