import type { Checkpoint } from '../async/checkpoint';
import type { TextEncoding } from '../book';
import type { Size } from '../ports/images';
import type { FormattedText, TextLink } from './formatting';
import type { OffsetRange } from './positions';

/** A piece of a book's original text that loads independently. It may be empty. */
export interface SourceSection extends FormattedText {
  index: number;
  /** The source offset of the first character. */
  baseOffset: number;
  /** Fractions of the book, from 0 to 1, at the section's start and end. */
  startProgress: number;
  endProgress: number;
  /** What precedes the section: a page break, a line break, or the same line of text. */
  boundary: 'page' | 'line' | 'inline';
  /** For TXT, the end of the line before the section. It decides whether joining continues across the edge. */
  previousLine?: string;
}

export interface ChapterEntry {
  title: string;
  /** A source offset. */
  startOffset: number;
  progress: number;
  /** Nesting level in the table of contents, from 0. */
  depth: number;
  /** The episode or chapter number in the title, if it has one. */
  number: number | null;
}

export interface ChapterScanStep {
  /** These replace the stored chapters from index `firstChapterIndex` onwards. */
  chapters: ChapterEntry[];
  firstChapterIndex: number;
  /** The stored chapters are now complete for this many sections. */
  scannedSectionCount: number;
  /** Resumes the scan after this step. Null on the last step. */
  resumeState: string | null;
}

/** An image of a book. `width` and `height` are its natural size. */
export interface BookImage extends Size {
  /** Unique within the book, and safe to use in a path. */
  fileName: string;
  readChunks(): AsyncIterable<Uint8Array>;
}

/** The images and links of a book. */
export interface TextResources {
  /** Resolves with null if the image is missing, remote or unreadable. */
  openImage(resourcePath: string): Promise<BookImage | null>;
  /** Resolves with the source offsets of the link's target element, or with null if it is not in the book. */
  resolveLink(link: TextLink): Promise<OffsetRange | null>;
}

export interface EncodedSection extends Omit<SourceSection, keyof FormattedText | 'previousLine'> {
  bytes: Uint8Array;
  decode(): SourceSection;
}

/** The undecoded bytes of a book's sections, for tasks that can skip a section without decoding it. */
export interface EncodedSections {
  encoding: TextEncoding;
  /** Yields consecutive sections from `firstIndex`, using large sequential reads. */
  readSections(firstIndex: number): AsyncIterable<EncodedSection>;
}

/** The text of a section in UTF-8. */
export interface CachedSectionText {
  boundary: SourceSection['boundary'];
  bytes: Uint8Array;
}

/** What a file format supplies to the text pipeline. */
export interface TextSource {
  readonly format: 'txt' | 'epub';
  /** At least 1. */
  readonly sectionCount: number;
  readonly resources: TextResources | null;
  readonly encodedSections: EncodedSections | null;
  loadSection(index: number): Promise<SourceSection>;
  /** Returns the index of the section that holds `sourceOffset`, or of the nearest one. */
  findSectionAtOffset(sourceOffset: number): Promise<number>;
  findSectionAtProgress(progress: number): Promise<number>;
  /** Source offsets of the chapter starts that are evident from `section` alone. Used until it is scanned. */
  guessChapterOffsets(section: SourceSection): number[];
  /** Builds the table of contents. `resumeState` is from the last stored step, or null to start. */
  scanChapters(resumeState: string | null, checkpoint: Checkpoint): AsyncIterable<ChapterScanStep>;
  /** For a format without `encodedSections`: yields the cached text of each section, or null if it has none. */
  readCachedTexts?(): AsyncIterator<CachedSectionText | null, void>;
}
