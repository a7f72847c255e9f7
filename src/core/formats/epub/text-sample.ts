import { AppError } from '../../errors';
import { countOccurrences } from '../../text/characters';
import type { EpubPublication } from './epub-publication';

/** Front and back matter, such as a licence, is often in another language than the book. */
/** Well above the 1 in 256 of encrypted data, and below what the spaces and tags of UTF-16 give. */
const MAX_NUL_RATIO = 0.03;
/** Well above what local damage gives. */
const MAX_REPLACEMENT_RATIO = 0.2;
const SAMPLE_PROGRESSES = [0.1, 0.3, 0.5, 0.7, 0.9];
const SAMPLE_LENGTH_PER_SECTION = 4000;

/** Returns text from across the book. It reads only the first sections of an item, which are cheap to reach. */
export async function readTextSample(publication: EpubPublication): Promise<string> {
  const { spine, checkpoint } = publication;
  const sectionIndexes = new Set<number>();
  for (const progress of SAMPLE_PROGRESSES) {
    const { firstSectionIndex, sectionCount } = spine.findItemAtSection(
      spine.findSectionAtProgress(progress),
    );
    let index = firstSectionIndex;
    while (sectionIndexes.has(index) && index < firstSectionIndex + sectionCount - 1) index += 1;
    sectionIndexes.add(index);
  }

  let sample = '';
  for (const index of sectionIndexes) {
    sample += (await publication.loadSection(index)).text.slice(0, SAMPLE_LENGTH_PER_SECTION);
    await checkpoint();
  }
  return sample;
}

export function assertNotUtf16(textSample: string): void {
  assertCharacterRatio(textSample, '\0', MAX_NUL_RATIO);
}

export function assertNotLegacyEncoding(textSample: string): void {
  assertCharacterRatio(textSample, '\uFFFD', MAX_REPLACEMENT_RATIO);
}

function assertCharacterRatio(textSample: string, character: string, maxRatio: number): void {
  const count = countOccurrences(textSample, character);
  if (count <= textSample.length * maxRatio) return;
  throw new AppError(
    'epub-not-utf8',
    `${count} of ${textSample.length} characters are ${JSON.stringify(character)}`,
  );
}
