import { isHangulSyllable, isLowSurrogate, SPACE } from '../characters';
import { cleanTypedText } from '../editing/typed-text';
import type { JoinProfile } from '../joining/join-profile';
import { joinsWithoutSpace } from '../joining/line-features';
import type { ParagraphOptions } from '../paragraph-builder';
import { foldCase, hasLetterCase } from './case-folding';

/** A part of a query that must occur as it is. */
export interface SearchTerm {
  text: string;
  /** If false, the term directly follows the previous one, or a line break that is joined without a space. */
  followsSpace: boolean;
}

/** One way in which a book can spell a query. */
export type Spelling = readonly SearchTerm[];

export interface SearchPattern {
  /** Case-folded. */
  spellings: readonly Spelling[];
  hasLetterCase: boolean;
  matchesWholeWords: boolean;
  /** Set if lines are joined, so that a match may continue on the next line. */
  joinProfile: JoinProfile | null;
}

/** Keeps a match far shorter than a section. It also limits a replacement. */
export const MAX_QUERY_LENGTH = 500;

const APOSTROPHES = ["'", '’'];

/** Makes a typed or pasted query one line of text. Its spaces stay, since they narrow the search. */
export function cleanQuery(query: string): string {
  return cleanTypedText(query).replace(/[\n\t]/g, ' ');
}

export function createSearchPattern(query: string, options: ParagraphOptions): SearchPattern {
  const joinProfile = options.joinLines ? options.joinProfile : null;
  // The typed form counts too, because normalization changes the compatibility ideographs of CP949.
  const normalForms = [query, query.normalize('NFC'), query.normalize('NFD')];
  const variants = normalForms.flatMap((form) => [
    form,
    ...APOSTROPHES.map((apostrophe) => form.replace(/['’]/g, apostrophe)),
  ]);
  const allVariants = joinProfile ? variants.flatMap(listLineEndVariants) : variants;
  return {
    spellings: [...new Set(allVariants.map(foldCase))].map((text) => splitTerms(text, joinProfile)),
    hasLetterCase: hasLetterCase(query),
    matchesWholeWords: false,
    joinProfile,
  };
}

/** A space at either end of `text` may be a joined line break in the book. */
function listLineEndVariants(text: string): string[] {
  if (text.trim() === '') return [text];
  return [text, text.replace(/^ /, '\n')].flatMap((variant) => [variant, variant.replace(/ $/, '\n')]);
}

/** Splits at each single space between words, and, if lines are joined, wherever a line can break inside a word. */
function splitTerms(text: string, joinProfile: JoinProfile | null): SearchTerm[] {
  const terms: SearchTerm[] = [];
  let termStart = 0;
  let followsSpace = false;
  for (let offset = 1; offset < text.length; offset += 1) {
    const isWordSpace = /^\S \S$/.test(text.slice(offset - 1, offset + 2));
    if (isWordSpace || (joinProfile && canBreakInsideWord(text, offset, joinProfile))) {
      terms.push({ text: text.slice(termStart, offset), followsSpace });
      termStart = isWordSpace ? offset + 1 : offset;
      followsSpace = isWordSpace;
    }
  }
  return [...terms, { text: text.slice(termStart), followsSpace }];
}

function canBreakInsideWord(text: string, offset: number, { wrap }: JoinProfile): boolean {
  const previousCodeUnit = text.charCodeAt(offset - 1);
  const codeUnit = text.charCodeAt(offset);
  if (wrap?.splitsWords) return previousCodeUnit !== SPACE && codeUnit !== SPACE && !isLowSurrogate(codeUnit);
  return (
    joinsWithoutSpace(previousCodeUnit, codeUnit) ||
    (isHangulSyllable(previousCodeUnit) && isHangulSyllable(codeUnit))
  );
}
