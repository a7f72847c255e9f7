import { AppError } from '../../errors';
import { LIMITS } from '../../limits';
import type { ByteSource } from '../../ports/files';

const HEADER_BYTES = 12;
const TABLE_RECORD_BYTES = 16;
/** TrueType outlines, Apple's tag for them, and CFF outlines. */
const SFNT_VERSION_TAGS = ['\0\x01\0\0', 'true', 'OTTO'];
/** The tables that every font needs, with the size of their fixed part in bytes. */
const REQUIRED_TABLE_BYTES = { cmap: 4, head: 54, hhea: 36, hmtx: 4, maxp: 6 };
const HEAD_MAGIC_OFFSET = 12;
const HEAD_MAGIC_NUMBER = 0x5f0f3cf5;

interface SfntTable {
  offset: number;
  length: number;
}

export interface SfntFont {
  extension: 'ttf' | 'otf';
  tablesByTag: ReadonlyMap<string, SfntTable>;
}

/**
 * Reads and validates the structure of a TrueType or OpenType file. Rejects with 'invalid-font' or
 * 'file-too-large'. Android registers a file that is not a font without an error, so this must run first.
 */
export async function readSfntFont(source: ByteSource): Promise<SfntFont> {
  if (source.size > LIMITS.fontFileBytes) {
    throw new AppError('file-too-large', `font size ${source.size} exceeds ${LIMITS.fontFileBytes}`);
  }
  const tablesByTag = await readTableDirectory(source);
  const hasTable = (tag: string, minLength = 1) => (tablesByTag.get(tag)?.length ?? 0) >= minLength;

  for (const [tag, minLength] of Object.entries(REQUIRED_TABLE_BYTES)) {
    if (!hasTable(tag, minLength)) throw createFontError(`table "${tag}" is missing or too short`);
  }
  const hasTrueTypeOutlines = hasTable('glyf') && hasTable('loca');
  if (!hasTrueTypeOutlines && !hasTable('CFF ') && !hasTable('CFF2')) {
    throw createFontError('font has no outline tables');
  }
  const magic = await readView(source, (tablesByTag.get('head')?.offset ?? 0) + HEAD_MAGIC_OFFSET, 4);
  if (magic.getUint32(0) !== HEAD_MAGIC_NUMBER) throw createFontError('table "head" has no magic number');

  return { extension: hasTrueTypeOutlines ? 'ttf' : 'otf', tablesByTag };
}

/** Reads exactly `length` bytes of a font file. */
export async function readView(source: ByteSource, offset: number, length: number): Promise<DataView> {
  const bytes = await source.readBytes(offset, length);
  if (bytes.length < length) throw createFontError(`file ends before offset ${offset + length}`);
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

async function readTableDirectory(source: ByteSource): Promise<Map<string, SfntTable>> {
  const header = await readView(source, 0, HEADER_BYTES);
  if (!SFNT_VERSION_TAGS.includes(readTag(header, 0))) {
    throw createFontError(`sfnt version 0x${header.getUint32(0).toString(16)} is not supported`);
  }

  const directory = await readView(source, HEADER_BYTES, header.getUint16(4) * TABLE_RECORD_BYTES);
  const tablesByTag = new Map<string, SfntTable>();
  for (let recordOffset = 0; recordOffset < directory.byteLength; recordOffset += TABLE_RECORD_BYTES) {
    const tag = readTag(directory, recordOffset);
    const offset = directory.getUint32(recordOffset + 8);
    const length = directory.getUint32(recordOffset + 12);
    if (offset + length > source.size) throw createFontError(`table "${tag}" ends after the file`);
    tablesByTag.set(tag, { offset, length });
  }
  return tablesByTag;
}

function readTag(view: DataView, offset: number): string {
  return String.fromCharCode(...new Uint8Array(view.buffer, view.byteOffset + offset, 4));
}

function createFontError(message: string): AppError {
  return new AppError('invalid-font', message);
}
