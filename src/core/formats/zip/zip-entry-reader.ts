import { buf as updateCrc32 } from 'crc-32';

import type { Checkpoint } from '../../async/checkpoint';
import { AppError } from '../../errors';
import type { ByteSource } from '../../ports/files';
import { concatBytes } from './concat-bytes';
import { createInflater } from './inflater';
import type { ZipEntry } from './zip-directory';
import { COMPRESSION_METHODS, createDataView, RECORD_BYTES, SIGNATURES } from './zip-format';

/** Reads start small, so that a prefix is cheap, and double up to the maximum. */
const FIRST_READ_BYTES = 64 * 1024;
const MAX_READ_BYTES = 1024 * 1024;
/** Covers a typical local header, so that one read returns both the header and the first data. */
const HEADER_ALLOWANCE_BYTES = 512;
/** Deflate expands by at most 1032:1, so this bounds both the memory and the duration of one step. */
const INFLATE_STEP_BYTES = 16 * 1024;
const PREFIX_INFLATE_STEP_BYTES = 2 * 1024;
/** Bounds the duration of one CRC step on an engine without a JIT. */
const STORED_STEP_BYTES = 512 * 1024;

interface ReadOptions {
  /** An entry whose uncompressed size is larger is rejected with 'unpacked-too-large'. */
  maxBytes: number;
  checkpoint?: Checkpoint;
}

interface DecompressionOptions {
  firstReadBytes: number;
  inflateStepBytes: number;
}

/** Throws 'password-protected' or 'unsupported-compression' if `entry` cannot be read. */
export function assertEntryReadable(entry: ZipEntry): void {
  if (entry.isEncrypted) throw new AppError('password-protected', `entry "${entry.name}" is encrypted`);
  const method = entry.compressionMethod;
  if (method !== COMPRESSION_METHODS.stored && method !== COMPRESSION_METHODS.deflate) {
    throw new AppError('unsupported-compression', `entry "${entry.name}" uses compression method ${method}`);
  }
}

/** Yields the content of `entry`. The CRC is verified before the last chunk is yielded. */
export async function* readEntryChunks(
  source: ByteSource,
  entry: ZipEntry,
  { maxBytes, checkpoint }: ReadOptions,
): AsyncGenerator<Uint8Array> {
  const { name, uncompressedSize } = entry;
  if (uncompressedSize > maxBytes) {
    throw new AppError('unpacked-too-large', `size ${uncompressedSize} of "${name}" exceeds ${maxBytes}`);
  }
  const chunks = decompressEntry(source, entry, {
    firstReadBytes: FIRST_READ_BYTES,
    inflateStepBytes: INFLATE_STEP_BYTES,
  });
  let byteCount = 0;
  let crc32 = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > uncompressedSize) break;
    crc32 = updateCrc32(chunk, crc32);
    if (byteCount === uncompressedSize && crc32 >>> 0 !== entry.crc32) {
      throw new AppError('corrupt-file', `CRC mismatch in entry "${name}"`);
    }
    if (chunk.length > 0) yield chunk;
    await checkpoint?.();
  }
  if (byteCount !== uncompressedSize) {
    throw new AppError('corrupt-file', `entry "${name}" does not have its declared size ${uncompressedSize}`);
  }
}

/** Reads the whole content of `entry` into memory. */
export async function readEntryBytes(
  source: ByteSource,
  entry: ZipEntry,
  options: ReadOptions,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of readEntryChunks(source, entry, options)) chunks.push(chunk);
  return concatBytes(chunks);
}

/** Reads the first `length` bytes of `entry`, or all of a shorter one, without verifying the CRC. */
export async function readEntryPrefix(
  source: ByteSource,
  entry: ZipEntry,
  length: number,
): Promise<Uint8Array> {
  const prefixLength = Math.min(length, entry.uncompressedSize);
  const options = {
    firstReadBytes: prefixLength,
    inflateStepBytes: PREFIX_INFLATE_STEP_BYTES,
  };
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of decompressEntry(source, entry, options)) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= prefixLength) break;
  }
  return concatBytes(chunks).subarray(0, prefixLength);
}

async function* decompressEntry(
  source: ByteSource,
  entry: ZipEntry,
  { firstReadBytes, inflateStepBytes }: DecompressionOptions,
): AsyncGenerator<Uint8Array> {
  assertEntryReadable(entry);
  const inflate = entry.compressionMethod === COMPRESSION_METHODS.deflate ? createInflater(entry) : null;
  const stepBytes = inflate ? inflateStepBytes : STORED_STEP_BYTES;
  for await (const data of readCompressedData(source, entry, firstReadBytes)) {
    for (let offset = 0; offset < data.length; offset += stepBytes) {
      const input = data.subarray(offset, offset + stepBytes);
      yield inflate ? inflate(input) : input;
    }
  }
}

async function* readCompressedData(
  source: ByteSource,
  { name, headerOffset, compressedSize }: ZipEntry,
  firstReadBytes: number,
): AsyncGenerator<Uint8Array> {
  if (headerOffset + RECORD_BYTES.localHeader + compressedSize > source.size) {
    throw new AppError('corrupt-file', `entry "${name}" extends past the source size ${source.size}`);
  }
  let readLength = HEADER_ALLOWANCE_BYTES + Math.min(firstReadBytes, compressedSize);
  const firstBytes = await source.readBytes(headerOffset, readLength);
  const header = createDataView(firstBytes);
  if (firstBytes.length < RECORD_BYTES.localHeader || header.getUint32(0, true) !== SIGNATURES.localHeader) {
    throw new AppError('corrupt-file', `entry "${name}" has no local header at offset ${headerOffset}`);
  }
  // Sizes come from the central directory, because an entry with a data descriptor has none in this header.
  const headerBytes = RECORD_BYTES.localHeader + header.getUint16(26, true) + header.getUint16(28, true);
  yield firstBytes.subarray(headerBytes, headerBytes + compressedSize);

  const endOffset = headerOffset + headerBytes + compressedSize;
  for (let offset = headerOffset + Math.max(headerBytes, firstBytes.length); offset < endOffset;) {
    readLength = Math.min(readLength * 2, MAX_READ_BYTES);
    const data = await source.readBytes(offset, Math.min(readLength, endOffset - offset));
    if (data.length === 0) throw new AppError('corrupt-file', `entry "${name}" is truncated at ${offset}`);
    offset += data.length;
    yield data;
  }
}
