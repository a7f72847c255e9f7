import { TextDecoder } from '@exodus/bytes/encoding.js';

import type { Checkpoint } from '../../async/checkpoint';
import { AppError } from '../../errors';
import { LIMITS } from '../../limits';
import type { ByteSource } from '../../ports/files';
import { locateCentralDirectory } from './zip-end-record';
import {
  createDataView,
  FLAGS,
  getUint64,
  MAX_UINT32,
  RECORD_BYTES,
  SIGNATURES,
  ZIP64_EXTRA_FIELD_ID,
} from './zip-format';

/** A file in an archive. It is plain data, so it can be stored and read later without the central directory. */
export interface ZipEntry {
  /** The path in the archive, in NFC with '/' separators. Untrusted: never use it as a file system path. */
  name: string;
  /** Offset of the local header in the archive. */
  headerOffset: number;
  compressedSize: number;
  uncompressedSize: number;
  compressionMethod: number;
  /** Unsigned. */
  crc32: number;
  isEncrypted: boolean;
}

/** Larger than the largest central header, which has three variable-length fields of up to 64 KiB. */
const DIRECTORY_CHUNK_BYTES = 256 * 1024;
const ZIP64_FIELD_ORDER = ['uncompressedSize', 'compressedSize', 'headerOffset'] as const;
/** The CP949 bytes of syllables such as 화, 회 and 호 are also valid UTF-8, for these rare Latin letters. */
const MISREAD_HANGUL_PATTERN = /[\u01E1-\u01FF\u0221-\u023F]/;

const utf8Decoder = new TextDecoder('utf-8');
// The WHATWG encoding named 'euc-kr' is CP949.
const cp949Decoder = new TextDecoder('euc-kr');

/** Tests whether `prefix`, the first four or more bytes of a file, starts a ZIP archive. */
export function hasZipSignature(prefix: Uint8Array): boolean {
  if (prefix.length < 4) return false;
  const signature = createDataView(prefix).getUint32(0, true);
  // An empty archive starts with its end record, and a split archive with the data descriptor's signature.
  return (
    signature === SIGNATURES.localHeader ||
    signature === SIGNATURES.endRecord ||
    signature === SIGNATURES.dataDescriptor
  );
}

/** Lists the files of an archive, without its directories, in central directory order. */
export async function listZipEntries(source: ByteSource, checkpoint?: Checkpoint): Promise<ZipEntry[]> {
  const { startOffset, endOffset, prefixBytes } = await locateCentralDirectory(source);
  const entries: ZipEntry[] = [];
  let headerCount = 0;
  for (let offset = startOffset; offset < endOffset;) {
    const chunk = await source.readBytes(offset, Math.min(DIRECTORY_CHUNK_BYTES, endOffset - offset));
    const { headers, parsedBytes } = parseCentralHeaders(chunk);
    if (parsedBytes === 0) throw new AppError('corrupt-file', `no valid central header at offset ${offset}`);
    headerCount += headers.length;
    if (headerCount > LIMITS.archiveEntryCount) {
      throw new AppError('too-many-entries', `entry count exceeds ${LIMITS.archiveEntryCount}`);
    }
    for (const header of headers) {
      header.headerOffset += prefixBytes;
      if (!header.name.endsWith('/')) entries.push(header);
    }
    offset += parsedBytes;
    await checkpoint?.();
  }
  return entries;
}

/** Parses the complete central headers at the start of `chunk`. */
function parseCentralHeaders(chunk: Uint8Array): { headers: ZipEntry[]; parsedBytes: number } {
  const view = createDataView(chunk);
  const headers: ZipEntry[] = [];
  let offset = 0;
  while (
    offset + RECORD_BYTES.centralHeader <= chunk.length &&
    view.getUint32(offset, true) === SIGNATURES.centralHeader
  ) {
    const nameStart = offset + RECORD_BYTES.centralHeader;
    const extraStart = nameStart + view.getUint16(offset + 28, true);
    const commentStart = extraStart + view.getUint16(offset + 30, true);
    const headerEnd = commentStart + view.getUint16(offset + 32, true);
    if (headerEnd > chunk.length) break;

    const flags = view.getUint16(offset + 8, true);
    const entry: ZipEntry = {
      name: decodeEntryName(chunk.subarray(nameStart, extraStart), (flags & FLAGS.utf8Name) !== 0),
      headerOffset: view.getUint32(offset + 42, true),
      compressedSize: view.getUint32(offset + 20, true),
      uncompressedSize: view.getUint32(offset + 24, true),
      compressionMethod: view.getUint16(offset + 10, true),
      crc32: view.getUint32(offset + 16, true),
      isEncrypted: (flags & FLAGS.encrypted) !== 0,
    };
    applyZip64Field(entry, view, extraStart, commentStart);
    headers.push(entry);
    offset = headerEnd;
  }
  return { headers, parsedBytes: offset };
}

/** A name without the UTF-8 flag is still UTF-8 if macOS wrote it, and CP949 if Korean Windows did. */
function decodeEntryName(bytes: Uint8Array, hasUtf8Flag: boolean): string {
  const utf8Name = utf8Decoder.decode(bytes);
  const isCp949 = utf8Name.includes('\uFFFD') || (!hasUtf8Flag && MISREAD_HANGUL_PATTERN.test(utf8Name));
  const name = (isCp949 ? cp949Decoder.decode(bytes) : utf8Name).replaceAll('\\', '/');
  // ASCII needs no normalization, which is a slow platform call on Hermes.
  return name.length === bytes.length ? name : name.normalize('NFC');
}

/** Overwrites the saturated 32-bit fields of `entry` from the extra fields in the range `start` to `end`. */
function applyZip64Field(entry: ZipEntry, view: DataView, start: number, end: number): void {
  for (let fieldStart = start; fieldStart + 4 <= end;) {
    const fieldEnd = Math.min(fieldStart + 4 + view.getUint16(fieldStart + 2, true), end);
    if (view.getUint16(fieldStart, true) === ZIP64_EXTRA_FIELD_ID) {
      let valueOffset = fieldStart + 4;
      for (const key of ZIP64_FIELD_ORDER) {
        if (entry[key] !== MAX_UINT32 || valueOffset + 8 > fieldEnd) continue;
        entry[key] = getUint64(view, valueOffset);
        valueOffset += 8;
      }
      return;
    }
    fieldStart = fieldEnd;
  }
}
