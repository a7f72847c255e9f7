/** 'opening' and 'closing' are named sections, such as a prologue and an epilogue. */
export type HeadingLevel = 'part' | 'chapter' | 'episode' | 'opening' | 'closing';

/** What the text of one line says about it as a heading. */
export interface HeadingForm {
  /** Equal for the headings that are numbered together. */
  style: string;
  level: HeadingLevel;
  number: number | null;
  /**
   * - 'strong': a heading by itself, as "Chapter 3" is.
   * - 'medium': a heading in a rising series of two.
   * - 'weak': a heading in a rising series of three, as "3" is.
   */
  strength: 'strong' | 'medium' | 'weak';
}

export interface HeadingCandidate extends HeadingForm {
  title: string;
  /** The source offsets of the title, and of the first text after its line. */
  offset: number;
  nextTextOffset: number;
  progress: number;
}

/** The least text under a heading that only a series proves. */
export const MIN_CHAPTER_LENGTH = 40;

/** The style of "Title (2)", where the number counts the episodes of one title. */
export const ARC_STYLE = 'arc';
/** Starts the style of headings such as "Stave 2", which have a word in common. */
export const WORD_STYLE_PREFIX = 'word:';

/** The number of characters between two candidates. It is an overestimate across a section edge. */
export function getTextLengthBetween(earlier: HeadingCandidate, later: HeadingCandidate): number {
  return later.offset - earlier.nextTextOffset;
}
