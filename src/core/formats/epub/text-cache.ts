// The plain text of a large book, kept as UTF-8, so that a search needs no inflating, parsing or decoding.
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { Checkpoint } from '../../async/checkpoint';
import type { CachedSectionText, SourceSection } from '../../text/text-source';
import { concatBytes } from '../zip/concat-bytes';
import { tolerateDamagedEntry } from './container/damaged-entries';
import type { EpubPublication } from './epub-publication';

/** At most 4 MB of text. */
const SECTIONS_PER_BATCH = 128;
/** A smaller book is parsed quickly enough without a cache. */
const MIN_CACHED_SECTION_COUNT = 64;

/** Locates each section of a batch in the batch's bytes. */
type BatchIndex = { boundary: SourceSection['boundary']; start: number; end: number }[];

/** Works from the last batch to the first, so that a search that runs meanwhile repeats none of the work. */
export async function buildTextCache(publication: EpubPublication, checkpoint: Checkpoint): Promise<void> {
  for (const batch of listBatches(publication).reverse()) {
    if (batch.isCacheable && !(await publication.cache.readValue(batch.key)))
      await writeBatch(publication, batch, checkpoint);
  }
}

/** Yields the text of each section in order, or null for a section that is not cached. */
export async function* readTextCache(
  publication: EpubPublication,
): AsyncGenerator<CachedSectionText | null, void> {
  const { cache } = publication;
  for (const { key, isCacheable, sectionIndexes } of listBatches(publication)) {
    const [index, bytes] = isCacheable
      ? await Promise.all([cache.readValue<BatchIndex>(key), cache.readBytes(key)])
      : [];
    if (index && bytes && bytes.length === index.at(-1)?.end) {
      yield* index.map(({ boundary, start, end }) => ({ boundary, bytes: bytes.subarray(start, end) }));
    } else {
      yield* sectionIndexes.map(() => null);
    }
  }
}

interface Batch {
  key: string;
  sectionIndexes: number[];
  isCacheable: boolean;
}

function listBatches({ spine: { sectionCount } }: EpubPublication): Batch[] {
  const batches: Batch[] = [];
  for (let firstIndex = 0; firstIndex < sectionCount; firstIndex += SECTIONS_PER_BATCH) {
    const length = Math.min(SECTIONS_PER_BATCH, sectionCount - firstIndex);
    batches.push({
      key: `text-${firstIndex}`,
      sectionIndexes: Array.from({ length }, (_, offset) => firstIndex + offset),
      isCacheable: sectionCount >= MIN_CACHED_SECTION_COUNT,
    });
  }
  return batches;
}

async function writeBatch(publication: EpubPublication, batch: Batch, checkpoint: Checkpoint): Promise<void> {
  const index: BatchIndex = [];
  const chunks: Uint8Array[] = [];
  for (const sectionIndex of batch.sectionIndexes) {
    const section = await tolerateDamagedEntry(publication.loadSection(sectionIndex));
    if (!section) return;
    const bytes = utf8fromStringLoose(section.text);
    const start = index.at(-1)?.end ?? 0;
    index.push({ boundary: section.boundary, start, end: start + bytes.length });
    chunks.push(bytes);
    await checkpoint();
  }
  await publication.cache.writeBytes(batch.key, concatBytes(chunks));
  await publication.cache.writeValue(batch.key, index);
}
