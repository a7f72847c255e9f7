import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';

import { readWholeFile } from '../../../src/core/files/file-operations';
import { getTileCount, getTileIndexAt, getTileRegion } from '../../../src/core/formats/comic/tiles';
import type { ImageProcessor } from '../../../src/core/ports/images';
import { deleteBooks } from '../../../src/library/collection/delete-books';
import type { ComicSession } from '../../../src/library/comics/comic-session';
import type { Services } from '../../../src/library/services';
import { createFakePlatform } from '../../fakes/fake-platform';
import { createMemoryFileStore } from '../../fakes/memory-file-store';
import { createComic } from '../../fixtures/comics';
import { createJpegHeader, createPng } from '../../fixtures/images';
import { createZip } from '../../fixtures/zip';
import { importAndOpenComic } from './open-comic';

const STRIP_TILE_COUNT = 15;
const TWO_STRIPS = createZip(
  ['1.jpg', '2.jpg'].map((name) => ({ name, content: createJpegHeader(690, 31_200) })),
);

async function getTileUri(session: ComicSession, pageIndex: number, tileIndex = 0): Promise<string> {
  return session.images.getTileUri({ page: await session.pages.getPage(pageIndex), tileIndex });
}

function readCachedFile({ platform }: Services, uri: string): Promise<Uint8Array> {
  return readWholeFile(platform.cache, uri.replace('memory:', ''));
}

/** Creates an image processor that logs when each decoded image is created and released. */
function createLoggingProcessor(log: string[]): ImageProcessor {
  const { imageProcessor } = createFakePlatform();
  return {
    ...imageProcessor,
    async *cutTiles(imageUri, regions) {
      log.push('decode');
      try {
        yield* imageProcessor.cutTiles(imageUri, regions);
      } finally {
        log.push('release');
      }
    },
  };
}

describe('tiles', () => {
  it('cover any strip without a gap or an overlap, and each fits a texture', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2100, max: 140_000 }), (height) => {
        const size = { width: 690, height };
        let coveredHeight = 0;
        for (let tileIndex = 0; tileIndex < getTileCount(size); tileIndex++) {
          const region = getTileRegion(size, tileIndex);
          expect(region.y).toBe(coveredHeight);
          expect(region.height).toBeLessThanOrEqual(4096);
          coveredHeight += region.height;
          expect(getTileIndexAt(size, coveredHeight - 1)).toBe(tileIndex);
        }
        expect(coveredHeight).toBe(height);
      }),
    );
  });

  it('are not cut from a webtoon slice or a large scan', () => {
    expect(getTileCount({ width: 690, height: 4000 })).toBe(1);
    expect(getTileCount({ width: 4000, height: 6000 })).toBe(1);
  });
});

describe('ComicImages', () => {
  it('unpacks a page with # and ../ in its name under a name of its own', async () => {
    const content = createPng(4, 6);
    const archive = createZip([{ name: '../issue #1/50%.png', content }], { useDataDescriptors: true });
    const { services, session, bookId } = await importAndOpenComic(archive);
    const uri = await getTileUri(session, 0);
    expect(uri).toBe(`memory:books/${bookId}/images/page-0.png`);
    expect(await readCachedFile(services, uri)).toEqual(content);
  });

  it('rejects a corrupt page and still unpacks the next', async () => {
    const content = createPng(4, 6);
    const { session } = await importAndOpenComic(
      createZip([
        { name: '1.png', content, declaredCrc32: 1 },
        { name: '2.png', content },
      ]),
    );
    await expect(getTileUri(session, 0)).rejects.toMatchObject({ kind: 'corrupt-file' });
    await expect(getTileUri(session, 1)).resolves.toContain('page-1');
  });

  it('cuts a 690 x 31,200 strip into tiles at its full resolution', async () => {
    const { services, session } = await importAndOpenComic(TWO_STRIPS);
    const tile = await readCachedFile(services, await getTileUri(session, 1, 9));
    const { region } = JSON.parse(Buffer.from(tile).toString());
    expect(region).toEqual({ x: 0, y: 9 * 2048, width: 690, height: 2048 });
  });

  it('decodes each strip once, and one at a time', async () => {
    const log: string[] = [];
    const { session } = await importAndOpenComic(TWO_STRIPS, { imageProcessor: createLoggingProcessor(log) });
    const tileIndexes = Array.from({ length: STRIP_TILE_COUNT }, (_, tileIndex) => tileIndex);
    await Promise.all(
      tileIndexes.flatMap((index) => [getTileUri(session, 0, index), getTileUri(session, 1, index)]),
    );
    await getTileUri(session, 0, 3);
    expect(log).toEqual(['decode', 'release', 'decode', 'release']);
  });

  it('leaves nothing in the cache after the book is deleted', async () => {
    const cache = createMemoryFileStore();
    const { services, session, bookId } = await importAndOpenComic(createComic(3), { cache });
    await getTileUri(session, 1);
    await session.close();
    await deleteBooks(services, [bookId]);
    expect([...cache.files.keys()]).toEqual([]);
  });
});
