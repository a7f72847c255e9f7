import { findFloorIndex } from '../binary-search';
import type { Paragraph } from './paragraph';
import type { TextPosition } from './positions';
import type { TextDocument } from './text-document';

/** Yields the paragraphs that end after `position`, in reading order. */
export async function* iterateParagraphsForward(
  document: TextDocument,
  position: TextPosition,
): AsyncGenerator<Paragraph, void> {
  for (let index = position.sectionIndex; index < document.source.sectionCount; index += 1) {
    const { paragraphs } = await document.loadSection(index);
    const minOffset = index === position.sectionIndex ? position.offset : 0;
    yield* paragraphs.slice(findFloorIndex(paragraphs, minOffset, (paragraph) => paragraph.end) + 1);
  }
}

/** Yields the paragraphs that start before `position`, in reverse order. */
export async function* iterateParagraphsBackward(
  document: TextDocument,
  position: TextPosition,
): AsyncGenerator<Paragraph, void> {
  for (let index = position.sectionIndex; index >= 0; index -= 1) {
    const { paragraphs } = await document.loadSection(index);
    const maxOffset = index === position.sectionIndex ? position.offset - 1 : Infinity;
    yield* paragraphs
      .slice(0, findFloorIndex(paragraphs, maxOffset, (paragraph) => paragraph.start) + 1)
      .reverse();
  }
}
