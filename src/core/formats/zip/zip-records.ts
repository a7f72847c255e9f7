import { concatBytes } from './concat-bytes';
import {
  COMPRESSION_METHODS,
  FLAGS,
  MAX_UINT16,
  MAX_UINT32,
  RECORD_BYTES,
  SIGNATURES,
  ZIP64_EXTRA_FIELD_ID,
} from './zip-format';

export interface StoredEntry {
  nameBytes: Uint8Array;
  headerOffset: number;
  size: number;
  crc32: number;
}

const VERSION_DEFAULT = 20;
const VERSION_ZIP64 = 45;
/** 1980-01-01, the earliest MS-DOS date. A fixed date makes equal content give equal archives. */
const MODIFICATION_DATE = 0x21;
/** The size field of the ZIP64 end record excludes the signature and the field itself. */
const ZIP64_END_RECORD_SIZE_FIELD = RECORD_BYTES.zip64EndRecord - 12;

function encodeUint(byteCount: 2 | 4 | 8, value: number): Uint8Array {
  return Uint8Array.from({ length: byteCount }, (_, index) => Math.floor(value / 256 ** index) % 256);
}

function encodeZip64Field(values: readonly number[]): Uint8Array {
  if (values.length === 0) return new Uint8Array();
  return concatBytes([
    encodeUint(2, ZIP64_EXTRA_FIELD_ID),
    encodeUint(2, values.length * 8),
    ...values.map((value) => encodeUint(8, value)),
  ]);
}

/** The fields that local and central headers share, from "version needed" to "extra field length". */
function encodeSharedFields({ nameBytes, size, crc32 }: StoredEntry, extraField: Uint8Array): Uint8Array {
  return concatBytes([
    encodeUint(2, extraField.length > 0 ? VERSION_ZIP64 : VERSION_DEFAULT),
    encodeUint(2, FLAGS.dataDescriptor | FLAGS.utf8Name),
    encodeUint(2, COMPRESSION_METHODS.stored),
    encodeUint(2, 0), // Modification time.
    encodeUint(2, MODIFICATION_DATE),
    encodeUint(4, crc32),
    encodeUint(4, Math.min(size, MAX_UINT32)), // Compressed size.
    encodeUint(4, Math.min(size, MAX_UINT32)),
    encodeUint(2, nameBytes.length),
    encodeUint(2, extraField.length),
  ]);
}

export function encodeLocalHeader(entry: StoredEntry): Uint8Array {
  const extraField = encodeZip64Field(entry.size >= MAX_UINT32 ? [entry.size, entry.size] : []);
  return concatBytes([
    encodeUint(4, SIGNATURES.localHeader),
    encodeSharedFields(entry, extraField),
    entry.nameBytes,
    extraField,
  ]);
}

export function encodeDataDescriptor({ size, crc32 }: StoredEntry): Uint8Array {
  const sizeField = encodeUint(size >= MAX_UINT32 ? 8 : 4, size);
  return concatBytes([encodeUint(4, SIGNATURES.dataDescriptor), encodeUint(4, crc32), sizeField, sizeField]);
}

export function encodeCentralHeader(entry: StoredEntry): Uint8Array {
  const { size, headerOffset } = entry;
  const extraField = encodeZip64Field([size, size, headerOffset].filter((value) => value >= MAX_UINT32));
  return concatBytes([
    encodeUint(4, SIGNATURES.centralHeader),
    encodeUint(2, VERSION_ZIP64), // Version made by.
    encodeSharedFields(entry, extraField),
    new Uint8Array(10), // Comment length, disk number and file attributes.
    encodeUint(4, Math.min(headerOffset, MAX_UINT32)),
    entry.nameBytes,
    extraField,
  ]);
}

export function encodeEndRecords(
  entryCount: number,
  directoryOffset: number,
  directoryBytes: number,
): Uint8Array {
  const endRecord = concatBytes([
    encodeUint(4, SIGNATURES.endRecord),
    new Uint8Array(4), // Disk numbers.
    encodeUint(2, Math.min(entryCount, MAX_UINT16)), // Entry count on this disk.
    encodeUint(2, Math.min(entryCount, MAX_UINT16)),
    encodeUint(4, Math.min(directoryBytes, MAX_UINT32)),
    encodeUint(4, Math.min(directoryOffset, MAX_UINT32)),
    encodeUint(2, 0), // Comment length.
  ]);
  const directoryEndOffset = directoryOffset + directoryBytes;
  if (entryCount < MAX_UINT16 && directoryEndOffset < MAX_UINT32) return endRecord;

  return concatBytes([
    encodeUint(4, SIGNATURES.zip64EndRecord),
    encodeUint(8, ZIP64_END_RECORD_SIZE_FIELD),
    encodeUint(2, VERSION_ZIP64), // Version made by.
    encodeUint(2, VERSION_ZIP64), // Version needed.
    new Uint8Array(8), // Disk numbers.
    encodeUint(8, entryCount), // Entry count on this disk.
    encodeUint(8, entryCount),
    encodeUint(8, directoryBytes),
    encodeUint(8, directoryOffset),
    encodeUint(4, SIGNATURES.zip64Locator),
    encodeUint(4, 0), // Disk number.
    encodeUint(8, directoryEndOffset),
    encodeUint(4, 1), // Disk count.
    endRecord,
  ]);
}
