import type { TextEncoding } from '../../book';
import { createExcerpt } from '../../text/excerpt';
import { createLineFinder, toCodeUnits } from './code-units';
import { decodeText, isUtf16 } from './decoding';
import type { TxtSections } from './txt-sections';

const PREVIEW_BYTES = 1024;
const PREVIEW_LENGTH = 100;

interface PreviewSample {
  fileOffset: number;
  bytes: Uint8Array;
}

/** Reads from the start of a section's line, where a character starts in every 8-bit encoding. */
export async function readPreviewSample(
  sections: TxtSections,
  sectionIndex: number,
  lineIndex: number,
): Promise<PreviewSample> {
  const section = await sections.readSection(sectionIndex);
  const units = toCodeUnits(section.bytes, sections.encoding);
  const findNextLineStart = createLineFinder(units);
  let lineStart = 0;
  for (let index = 0; index < lineIndex; index += 1) lineStart = findNextLineStart(lineStart);

  const fileOffset = section.baseOffset + Math.min(lineStart, units.length) * units.BYTES_PER_ELEMENT;
  return { fileOffset, bytes: await sections.file.readBytes(fileOffset, PREVIEW_BYTES) };
}

export function decodePreview({ fileOffset, bytes }: PreviewSample, encoding: TextEncoding): string {
  const alignedBytes = isUtf16(encoding) ? bytes.subarray(fileOffset % 2) : bytes;
  return createExcerpt(decodeText(alignedBytes, encoding), PREVIEW_LENGTH);
}
