import type { Attributes } from '../container/markup-reader';
import { getSemanticStyle, getSemanticTokens, getTagStyle, type ElementStyle } from './element-style';
import { parseDeclarations, type StyleSheet } from './style-sheet';

/** Bounds the cost of one element, and ends circular imports. */
const MAX_SHEET_COUNT = 32;

/** Finds the parsed style sheet that `href` refers to from the file at `basePath`. */
export type StyleSheetFinder = (basePath: string, href: string) => { path: string; sheet: StyleSheet } | null;

/** Computes the styles of the elements of one document. */
export class StyleResolver {
  private readonly sheets: StyleSheet[] = [];
  private readonly visitedSheets = new Set<StyleSheet>();
  private readonly cascadeCache = new Map<string, ElementStyle>();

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
    this.cascadeCache.clear();
  }

  resolveStyle(tagName: string, attributes: Attributes): ElementStyle {
    const { class: classList, style: declarations, align, hidden } = attributes;
    const cacheKey = classList ? `${tagName} ${classList}` : tagName;
    let style = this.cascadeCache.get(cacheKey);
    if (!style) {
      style = this.cascadeStyles(tagName, classList ?? '');
      this.cascadeCache.set(cacheKey, style);
    }

    const semanticTokens = getSemanticTokens(attributes);
    if (semanticTokens) style = { ...style, ...getSemanticStyle(semanticTokens) };
    if (semanticTokens.includes('pagebreak')) style = { ...style, isPageMarker: true };
    if (align) style = { ...style, ...parseDeclarations(`text-align:${align}`) };
    if (declarations) style = { ...style, ...parseDeclarations(declarations) };
    return hidden === undefined ? style : { ...style, display: 'none' };
  }

  private cascadeStyles(tagName: string, classList: string): ElementStyle {
    const findRules = (selector: string) => this.sheets.map((sheet) => sheet.stylesBySelector[selector]);
    const style: ElementStyle = Object.assign({}, getTagStyle(tagName), ...findRules(tagName));
    // A rule for a bare tag is often overridden through selectors that are not parsed, so it never hides text.
    if (style.display === 'none') delete style.display;
    // A margin that every such element has marks no scene break.
    delete style.hasSpaceAbove;
    if (classList === '') return style;

    Object.assign(style, getSemanticStyle(classList));
    const classSelectors = classList.split(/\s+/).map((className) => `.${className}`);
    for (const selector of classSelectors) Object.assign(style, ...findRules(selector));
    for (const selector of classSelectors) Object.assign(style, ...findRules(tagName + selector));
    return style;
  }
}
