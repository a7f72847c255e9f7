import type { SourceSection, TextSource } from '../text-source';
import { applyChanges, type SectionEdit, type TextChange } from '../working-text';

/** The plain working text of a book, for tasks that read all of it. It builds no paragraphs and caches nothing. */
export interface EditedBook {
  source: TextSource;
  editedSectionIndexes: ReadonlySet<number>;
  /** Called only for the sections in `editedSectionIndexes`. */
  loadEdits(section: SourceSection): Promise<SectionEdit[]>;
}

export interface EditedSection {
  source: SourceSection;
  edits: readonly SectionEdit[];
  /** The working text. */
  text: string;
}

export interface SectionChanges {
  section: EditedSection;
  /** Changes of the section's working text. */
  changes: readonly TextChange[];
}

export interface StreamedSection {
  index: number;
  boundary: SourceSection['boundary'];
  /** The encoded working text. Null if the section has edits or its format has no such bytes. */
  bytes: Uint8Array | null;
  load(): Promise<EditedSection>;
}

export async function loadEditedSection(book: EditedBook, index: number): Promise<EditedSection> {
  return toEditedSection(book, await book.source.loadSection(index));
}

/** Yields every section in order. A TXT section is decoded only if it is loaded, and then only once. */
export async function* streamSections(book: EditedBook): AsyncGenerator<StreamedSection, void> {
  const { encodedSections, sectionCount } = book.source;
  if (!encodedSections) {
    const cachedTexts = book.source.readCachedTexts?.();
    for (let index = 0; index < sectionCount; index += 1) {
      const cachedText = (await cachedTexts?.next())?.value ?? null;
      let loading: Promise<EditedSection> | undefined;
      const load = () => (loading ??= loadEditedSection(book, index));
      const bytes = cachedText && !book.editedSectionIndexes.has(index) ? cachedText.bytes : null;
      yield { index, boundary: (cachedText ?? (await load()).source).boundary, bytes, load };
    }
    return;
  }

  for await (const { index, boundary, bytes, decode } of encodedSections.readSections(0)) {
    let loading: Promise<EditedSection> | undefined;
    yield {
      index,
      boundary,
      bytes: book.editedSectionIndexes.has(index) ? null : bytes,
      load: () => (loading ??= toEditedSection(book, decode())),
    };
  }
}

async function toEditedSection(book: EditedBook, source: SourceSection): Promise<EditedSection> {
  const edits = book.editedSectionIndexes.has(source.index) ? await book.loadEdits(source) : [];
  return { source, edits, text: applyChanges(source.text, edits) };
}
