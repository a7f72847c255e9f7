import { PromiseCache } from '../../async/promise-cache';
import type { BookImage, TextSource } from '../../text/text-source';
import { scanEpubChapters } from './chapter-scan';
import { parseLinkTarget } from './container/hrefs';
import { EpubImages } from './epub-images';
import type { EpubPublication } from './epub-publication';
import { readTextCache } from './text-cache';

const OPEN_IMAGE_COUNT = 32;

export function createEpubSource(publication: EpubPublication): TextSource {
  const { archive, spine, checkpoint } = publication;
  const images = new EpubImages(archive, checkpoint);
  const openImages = new PromiseCache<string, BookImage | null>({ maxSize: OPEN_IMAGE_COUNT });
  return {
    format: 'epub',
    sectionCount: spine.sectionCount,
    encodedSections: null,
    readCachedTexts: () => readTextCache(publication),
    resources: {
      openImage: (resourcePath) => openImages.getOrLoad(resourcePath, () => images.openImage(resourcePath)),
      async resolveLink(link) {
        const { path, fragment } = parseLinkTarget(link.target);
        const item = publication.findItem(path);
        return item && publication.resolveFragment(item, fragment, checkpoint);
      },
    },
    loadSection: (index) => publication.loadSection(index),
    findSectionAtOffset: (sourceOffset) => publication.findSectionAtOffset(sourceOffset),
    findSectionAtProgress: async (progress) => spine.findSectionAtProgress(progress),
    guessChapterOffsets: ({ boundary, text, baseOffset }) =>
      boundary === 'page' && text ? [baseOffset] : [],
    scanChapters: (resumeState, scanCheckpoint) => scanEpubChapters(publication, resumeState, scanCheckpoint),
  };
}
