import { PromiseCache } from '../async/promise-cache';
import { formatTextLocator, parseTextLocator } from '../locator';
import { clamp } from '../math';
import { toWorkingChapterOffsets } from './editing/chapter-headings';
import type { FormattedText } from './formatting';
import type { Paragraph } from './paragraph';
import { buildParagraphs, type ParagraphOptions } from './paragraph-builder';
import type { SourcePosition, TextPosition } from './positions';
import type { SourceSection, TextSource } from './text-source';
import { applyEdits, toOriginalOffset, toWorkingOffset, type SectionEdit } from './working-text';

const CACHED_SECTION_COUNT = 6;
const OFFSET_EPSILON = 0.001;

/** A section with its edits applied and its paragraphs built. */
export interface WorkingSection extends FormattedText {
  source: SourceSection;
  edits: readonly SectionEdit[];
  /** Source offsets of the chapters that start in the section. */
  chapterOffsets: readonly number[];
  paragraphs: readonly Paragraph[];
}

/** The stored records of a book that shape its working text. */
export interface SectionRecords {
  loadEdits(section: SourceSection): Promise<SectionEdit[]>;
  /** Resolves with sorted source offsets, or with null if the chapter scan has not reached the section. */
  loadChapterOffsets(section: SourceSection): Promise<number[] | null>;
}

/** Returns the fraction of the book before `offset` of a section's working text. */
export function getOffsetProgress(
  { source, text }: Pick<WorkingSection, 'source' | 'text'>,
  offset: number,
): number {
  const sectionFraction = text.length === 0 ? 0 : Math.min(offset / text.length, 1);
  return source.startProgress + sectionFraction * (source.endProgress - source.startProgress);
}

/**
 * Random access to the working text of a book. It caches what it loads, so create a new document after the
 * book's edits, chapters or paragraph options change.
 */
export class TextDocument {
  private readonly sections = new PromiseCache<number, WorkingSection>({ maxSize: CACHED_SECTION_COUNT });

  constructor(
    readonly source: TextSource,
    readonly records: SectionRecords,
    readonly paragraphOptions: ParagraphOptions,
  ) {}

  loadSection(index: number): Promise<WorkingSection> {
    return this.sections.getOrLoad(index, async () => {
      const source = await this.source.loadSection(index);
      const [edits, chapterOffsets] = await Promise.all([
        this.records.loadEdits(source),
        this.loadChapterOffsets(source),
      ]);
      const workingText = applyEdits(source, edits);
      const workingChapterOffsets = toWorkingChapterOffsets(source, edits, chapterOffsets);
      const paragraphs = buildParagraphs(source, workingText, workingChapterOffsets, this.paragraphOptions);
      return { ...workingText, source, edits, chapterOffsets, paragraphs };
    });
  }

  /** Whether the chapter scan changed the chapter starts of a section that this document has cached. */
  async hasStaleChapters(): Promise<boolean> {
    for (const section of await Promise.all(this.sections.values())) {
      const chapterOffsets = await this.loadChapterOffsets(section.source);
      if (chapterOffsets.join() !== section.chapterOffsets.join()) return true;
    }
    return false;
  }

  async toSourcePosition(position: TextPosition): Promise<SourcePosition> {
    const { source, edits } = await this.loadSection(position.sectionIndex);
    const { offset, replacementOffset } = toOriginalOffset(edits, position.offset);
    return { sourceOffset: source.baseOffset + offset, replacementOffset };
  }

  async resolveSourceOffset(sourceOffset: number, replacementOffset = 0): Promise<TextPosition> {
    const sectionIndex = await this.source.findSectionAtOffset(sourceOffset);
    const { source, edits } = await this.loadSection(sectionIndex);
    const offset = clamp(sourceOffset - source.baseOffset, 0, source.text.length);
    return { sectionIndex, offset: toWorkingOffset(edits, offset, replacementOffset) };
  }

  async getLocator(position: TextPosition): Promise<string> {
    return formatTextLocator(this.source.format, await this.toSourcePosition(position));
  }

  async resolveLocator(locator: string): Promise<TextPosition> {
    const { sourceOffset, replacementOffset } = parseTextLocator(locator);
    return this.resolveSourceOffset(sourceOffset, replacementOffset);
  }

  /** Returns the fraction of the book before `position`, from 0 to 1. */
  async getProgress(position: TextPosition): Promise<number> {
    return getOffsetProgress(await this.loadSection(position.sectionIndex), position.offset);
  }

  async resolveProgress(progress: number): Promise<TextPosition> {
    const sectionIndex = await this.source.findSectionAtProgress(progress);
    const { source, text } = await this.loadSection(sectionIndex);
    const progressSpan = source.endProgress - source.startProgress;
    const sectionFraction = progressSpan > 0 ? (progress - source.startProgress) / progressSpan : 0;
    // Rounds up, so that a jump to 90% does not show 89%. The epsilon keeps `getProgress` invertible.
    const offset = Math.ceil(sectionFraction * text.length - OFFSET_EPSILON);
    return { sectionIndex, offset: clamp(offset, 0, text.length) };
  }

  private async loadChapterOffsets(section: SourceSection): Promise<number[]> {
    return (await this.records.loadChapterOffsets(section)) ?? this.source.guessChapterOffsets(section);
  }
}
