/** The characters that a space in a query matches. */
export const SPACE_CHARACTERS = [' ', '\t', '\u00A0', '\u2009', '\u200A', '\u202F', '\u3000'];

/** Case-folded text, either decoded or still encoded. Offsets count its own units: code units or bytes. */
export interface SearchableText {
  /** Returns the start of every occurrence of `term`, overlapping ones too, in ascending order. */
  findOccurrences(term: string): number[];
  /** Returns the length of `term` in this text's units. */
  getTermLength(term: string): number;
  startsWith(term: string, offset: number): boolean;
  /** Returns the length of the space character at `offset`, or 0 if there is none. */
  getSpaceLength(offset: number): number;
  /** Returns the length of the line break at `offset`, or 0 if there is none. */
  getLineBreakLength(offset: number): number;
  /** `start` must be the start of a character. */
  readText(start: number, end: number): string;
}

export function createDecodedText(foldedText: string): SearchableText {
  return {
    findOccurrences(term) {
      const starts: number[] = [];
      for (let start = foldedText.indexOf(term); start >= 0; start = foldedText.indexOf(term, start + 1)) {
        starts.push(start);
      }
      return starts;
    },
    getTermLength: (term) => term.length,
    startsWith: (term, offset) => foldedText.startsWith(term, offset),
    getSpaceLength: (offset) => (SPACE_CHARACTERS.includes(foldedText.charAt(offset)) ? 1 : 0),
    getLineBreakLength: (offset) => (foldedText[offset] === '\n' ? 1 : 0),
    readText: (start, end) => foldedText.slice(start, end),
  };
}
