import type { Attributes } from '../container/markup-reader';
import { getSemanticStyle, getSemanticTokens, getTagStyle, type ElementStyle } from './element-style';
import { parseDeclarations, type StyleSheet } from './style-sheet';

// These bound the time and memory that one element can cost.
const MAX_SHEET_COUNT = 32;
const MAX_CLASS_COUNT = 8;
const MAX_ANCESTOR_SELECTOR_COUNT = 16;
const MAX_CACHED_MATCH_COUNT = 4096;

/** Finds the parsed style sheet that `href` refers to from the file at `basePath`. */
export type StyleSheetFinder = (basePath: string, href: string) => { path: string; sheet: StyleSheet } | null;

interface StyleMatch {
  style: ElementStyle;
  /** The ancestor parts of descendant selectors that the element or an ancestor matches, separated by spaces. */
  scope: string;
}

/** Computes the styles of the elements of one document. */
export class StyleResolver {
  private readonly sheets: StyleSheet[] = [];
  private readonly visitedSheets = new Set<StyleSheet>();
  private readonly matchCache = new Map<string, StyleMatch>();

  constructor(private readonly findStyleSheet: StyleSheetFinder) {}

  linkSheet(basePath: string, href: string): void {
    const linked = this.findStyleSheet(basePath, href);
    if (linked) this.addSheet(linked.path, linked.sheet);
  }

  /** `path` is that of the file that holds `sheet`. */
  addSheet(path: string, sheet: StyleSheet): void {
    if (this.visitedSheets.has(sheet) || this.visitedSheets.size >= MAX_SHEET_COUNT) return;
    this.visitedSheets.add(sheet);
    for (const href of sheet.importHrefs) this.linkSheet(path, href);
    this.sheets.push(sheet);
    this.matchCache.clear();
  }

  /** `parentScope` is the `scope` that this method returned for the parent element; '' for the root. */
  resolveStyle(tagName: string, attributes: Attributes, parentScope: string): StyleMatch {
    const classList = attributes.class ?? '';
    const cacheKey =
      parentScope === '' && classList === '' ? tagName : `${parentScope}>${tagName} ${classList}`;
    let match = this.matchCache.get(cacheKey);
    if (!match) {
      match = this.matchRules(tagName, classList, parentScope);
      if (this.matchCache.size < MAX_CACHED_MATCH_COUNT) this.matchCache.set(cacheKey, match);
    }
    return { style: applyAttributes(match.style, attributes), scope: match.scope };
  }

  private matchRules(tagName: string, classList: string, parentScope: string): StyleMatch {
    const classNames = splitTokens(classList).slice(0, MAX_CLASS_COUNT);
    const ownSelectors = [tagName, ...classNames.flatMap((name) => [`.${name}`, `${tagName}.${name}`])];
    const ancestorSelectors = splitTokens(parentScope);
    const selectors = ownSelectors
      .flatMap((selector) => [selector, ...ancestorSelectors.map((ancestor) => `${ancestor} ${selector}`)])
      .filter((selector) => this.sheets.some((sheet) => Object.hasOwn(sheet.stylesBySelector, selector)))
      .sort((left, right) => getSpecificity(left) - getSpecificity(right));

    const style: ElementStyle = { ...getTagStyle(tagName), ...(classList && getSemanticStyle(classList)) };
    for (const selector of selectors) {
      for (const sheet of this.sheets) Object.assign(style, sheet.stylesBySelector[selector]);
    }
    const scopeSelectors = new Set([
      ...ownSelectors.filter((selector) =>
        this.sheets.some((sheet) => Object.hasOwn(sheet.ancestorSelectors, selector)),
      ),
      ...ancestorSelectors,
    ]);
    return { style, scope: [...scopeSelectors].slice(0, MAX_ANCESTOR_SELECTOR_COUNT).join(' ') };
  }
}

function applyAttributes(sheetStyle: ElementStyle, attributes: Attributes): ElementStyle {
  let style = sheetStyle;
  const semanticTokens = getSemanticTokens(attributes);
  if (semanticTokens) style = { ...style, ...getSemanticStyle(semanticTokens) };
  // As a class name, "pagebreak" usually asks for a new page and marks no page number.
  if (semanticTokens.includes('pagebreak')) style = { ...style, isPageMarker: true };
  if (attributes.align) style = { ...style, ...parseDeclarations(`text-align:${attributes.align}`) };
  if (attributes.style) style = { ...style, ...parseDeclarations(attributes.style) };
  return attributes.hidden === undefined ? style : { ...style, display: 'none' };
}

function splitTokens(tokenList: string): string[] {
  return tokenList === '' ? [] : tokenList.trim().split(/\s+/);
}

function getSpecificity(selector: string): number {
  return selector
    .split(' ')
    .reduce((sum, part) => sum + (part.includes('.') ? 10 : 0) + (part.startsWith('.') ? 0 : 1), 0);
}
