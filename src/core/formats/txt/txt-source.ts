import type { TextEncoding } from '../../book';
import type { ByteSource } from '../../ports/files';
import type { TextSource } from '../../text/text-source';
import { guessChapterOffsets, scanChapters } from './chapter-scan';
import { TxtSections } from './txt-sections';

export function createTxtSource(file: ByteSource, encoding: TextEncoding): TextSource {
  const sections = new TxtSections(file, encoding);
  return {
    format: 'txt',
    sectionCount: sections.sectionCount,
    resources: null,
    encodedSections: sections,
    loadSection: async (index) => (await sections.readSection(index)).decode(),
    // A section has no more characters than bytes, so its source offsets lie within its byte range.
    findSectionAtOffset: (sourceOffset) => sections.findSectionAtOffset(sourceOffset),
    findSectionAtProgress: (progress) => sections.findSectionAtOffset(Math.round(progress * file.size)),
    guessChapterOffsets,
    scanChapters: (resumeState, checkpoint) => scanChapters(sections, resumeState, checkpoint),
  };
}
