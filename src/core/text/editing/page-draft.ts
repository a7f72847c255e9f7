import type { FormattedText } from '../formatting';
import type { OffsetRange, TextRange } from '../positions';
import type { TextDocument, WorkingSection } from '../text-document';
import type { TextChange } from '../working-text';
import type { SectionChanges } from './edited-book';
import { diffTexts } from './text-diff';
import { splitChange, type TextSegment } from './text-segments';
import { cleanTypedText } from './typed-text';

/** The source text of one page, as the user edits it. */
export interface PageDraft {
  range: TextRange;
  text: string;
  /** Empty if the page has only images. */
  segments: readonly TextSegment[];
  sections: readonly WorkingSection[];
}

/** Images and rules, with their line breaks, are left out of the draft, so that no edit can damage them. */
export async function createPageDraft(document: TextDocument, range: TextRange): Promise<PageDraft> {
  const segments: TextSegment[] = [];
  const sections: WorkingSection[] = [];
  let text = '';
  let isAtSectionEnd = false;
  for (
    let sectionIndex = range.start.sectionIndex;
    sectionIndex <= range.end.sectionIndex;
    sectionIndex += 1
  ) {
    const section = await document.loadSection(sectionIndex);
    sections.push(section);
    const pageRange = {
      start: sectionIndex === range.start.sectionIndex ? range.start.offset : 0,
      end: sectionIndex === range.end.sectionIndex ? range.end.offset : section.text.length,
    };
    for (const { start, end } of findEditableRanges(section, pageRange)) {
      const startsOnNewLine = section.source.boundary === 'page' && !text.endsWith('\n');
      const isContinuous = isAtSectionEnd && start === 0 && !startsOnNewLine;
      if (segments.length > 0 && !isContinuous) text += '\n';
      segments.push({
        sectionIndex,
        workingStart: start,
        start: text.length,
        end: text.length + end - start,
      });
      text += section.text.slice(start, end);
      isAtSectionEnd = end === section.text.length;
    }
  }
  return { range, text, segments, sections };
}

/** Returns, for each section that differs, the changes of its working text that produce `typedText`. */
export function findDraftChanges(draft: PageDraft, typedText: string): SectionChanges[] {
  const draftChanges = diffTexts(draft.text, cleanTypedText(typedText)).flatMap((change) =>
    splitChange(draft.segments, change),
  );
  return draft.sections.flatMap((section) => {
    const changes = draftChanges.filter((change) => change.sectionIndex === section.source.index);
    return changes.length > 0 ? [{ section, changes: joinAdjacentWords(section, changes) }] : [];
  });
}

function findEditableRanges({ blocks }: FormattedText, pageRange: OffsetRange): OffsetRange[] {
  const ranges: OffsetRange[] = [];
  let { start } = pageRange;
  for (const block of blocks) {
    const isObject = block.format.kind === 'image' || block.format.kind === 'rule';
    if (!isObject || block.end < pageRange.start || block.start > pageRange.end) continue;
    ranges.push({ start, end: block.start - 1 });
    start = block.end + 1;
  }
  ranges.push({ start, end: pageRange.end });
  return ranges.filter((range) => range.start <= range.end);
}

/** Makes a rewritten phrase one change instead of one for each word, unless its formatting changes inside it. */
function joinAdjacentWords({ text, spans }: FormattedText, changes: readonly TextChange[]): TextChange[] {
  const spanEdges = new Set(spans.flatMap((span) => [span.start, span.end]));
  const joinedChanges: TextChange[] = [];
  for (const { start, end, newText } of changes) {
    const previous = joinedChanges.at(-1);
    const followsOneSpace = previous !== undefined && text.slice(previous.end, start) === ' ';
    if (followsOneSpace && !spanEdges.has(previous.end) && !spanEdges.has(start)) {
      previous.end = end;
      previous.newText += ` ${newText}`;
    } else {
      joinedChanges.push({ start, end, newText });
    }
  }
  return joinedChanges;
}
