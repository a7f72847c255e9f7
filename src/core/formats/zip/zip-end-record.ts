import { AppError } from '../../errors';
import { LIMITS } from '../../limits';
import type { ByteSource } from '../../ports/files';
import { createDataView, getUint64, MAX_UINT16, RECORD_BYTES, SIGNATURES } from './zip-format';

const ZIP64_RECORDS_BYTES = RECORD_BYTES.zip64EndRecord + RECORD_BYTES.zip64Locator;
/** The ZIP64 records, the end record and the longest archive comment. */
const MAX_TAIL_BYTES = ZIP64_RECORDS_BYTES + RECORD_BYTES.endRecord + MAX_UINT16;

interface DirectoryLocation {
  startOffset: number;
  endOffset: number;
  /** The length of data prepended to the archive, which every recorded offset omits. */
  prefixBytes: number;
}

interface EndRecord {
  offsetInTail: number;
  entryCount: number;
  directoryBytes: number;
  directoryOffset: number;
}

export async function locateCentralDirectory(source: ByteSource): Promise<DirectoryLocation> {
  const tailOffset = Math.max(source.size - MAX_TAIL_BYTES, 0);
  const tail = createDataView(await source.readBytes(tailOffset, source.size - tailOffset));

  for (let offset = tail.byteLength - RECORD_BYTES.endRecord; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) !== SIGNATURES.endRecord) continue;
    const record = parseZip64EndRecord(tail, offset - ZIP64_RECORDS_BYTES) ?? parseEndRecord(tail, offset);
    const endOffset = tailOffset + record.offsetInTail;
    const startOffset = endOffset - record.directoryBytes;
    // The signature can also occur by chance in the archive comment.
    if (startOffset < record.directoryOffset) continue;
    if (record.entryCount > LIMITS.archiveEntryCount) {
      throw new AppError(
        'too-many-entries',
        `entry count ${record.entryCount} exceeds ${LIMITS.archiveEntryCount}`,
      );
    }
    return { startOffset, endOffset, prefixBytes: startOffset - record.directoryOffset };
  }
  throw new AppError('corrupt-file', 'source has no valid end of central directory record');
}

function parseEndRecord(tail: DataView, offset: number): EndRecord {
  return {
    offsetInTail: offset,
    entryCount: tail.getUint16(offset + 10, true),
    directoryBytes: tail.getUint32(offset + 12, true),
    directoryOffset: tail.getUint32(offset + 16, true),
  };
}

function parseZip64EndRecord(tail: DataView, offset: number): EndRecord | null {
  if (offset < 0 || tail.getUint32(offset, true) !== SIGNATURES.zip64EndRecord) return null;
  return {
    offsetInTail: offset,
    entryCount: getUint64(tail, offset + 32),
    directoryBytes: getUint64(tail, offset + 40),
    directoryOffset: getUint64(tail, offset + 48),
  };
}
