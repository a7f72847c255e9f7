import { TextDecoder } from '@exodus/bytes/encoding.js';

import type { Checkpoint } from '../../async/checkpoint';
import { AppError, toAppError, type AppErrorKind } from '../../errors';
import { LIMITS } from '../../limits';
import type { ByteSource } from '../../ports/files';
import { hasZipSignature, listZipEntries, type ZipEntry } from '../zip/zip-directory';
import { readEntryBytes, readEntryChunks } from '../zip/zip-entry-reader';
import {
  parseManifest,
  parseRecords,
  type BackupManifest,
  type BackupRecord,
  type RecordKind,
} from './backup-schema';
import { getRecordsEntryName, isBackupArchive, MANIFEST_ENTRY_NAME } from './entry-names';

const MAX_JSON_ENTRY_BYTES = 64 * 1024 ** 2;
/** A backup is written uncompressed. This admits one that was repacked, but no decompression bomb. */
const MAX_EXPANSION_RATIO = 100;
const DAMAGE_ERROR_KINDS: readonly AppErrorKind[] = [
  'corrupt-file',
  'password-protected',
  'unsupported-compression',
  'too-many-entries',
  'unpacked-too-large',
  'file-too-large',
  'invalid-font',
  'invalid-locator',
];

type EntriesByName = ReadonlyMap<string, ZipEntry>;

/** Converts an error from reading any part of a backup, so that damage to the part reads as 'backup-damaged'. */
export function toBackupError(error: unknown): AppError {
  const appError = toAppError(error);
  if (!DAMAGE_ERROR_KINDS.includes(appError.kind)) return appError;
  return new AppError('backup-damaged', appError.message, { cause: appError });
}

/** Reads the parts of a backup on demand. Each read checks the CRC of its entry. */
export class BackupReader {
  private constructor(
    private readonly source: ByteSource,
    private readonly entriesByName: EntriesByName,
    readonly manifest: BackupManifest,
  ) {}

  static async open(source: ByteSource, checkpoint: Checkpoint): Promise<BackupReader> {
    const isZip = hasZipSignature(await source.readBytes(0, 4));
    const entries = isZip ? await listZipEntries(source, checkpoint) : [];
    if (!isBackupArchive(entries)) throw new AppError('not-a-backup', `no entry "${MANIFEST_ENTRY_NAME}"`);

    const unpackedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
    if (unpackedBytes > source.size * MAX_EXPANSION_RATIO) {
      throw new AppError('backup-damaged', `archive of size ${source.size} unpacks to ${unpackedBytes}`);
    }
    const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
    const manifest = parseManifest(await readJson(source, getEntry(entriesByName, MANIFEST_ENTRY_NAME)));
    return new BackupReader(source, entriesByName, manifest);
  }

  getTotalSize(entryNames: readonly string[]): number {
    return entryNames.reduce((sum, name) => sum + getEntry(this.entriesByName, name).uncompressedSize, 0);
  }

  getBatchCount(kinds: readonly RecordKind[]): number {
    return kinds.reduce((sum, kind) => sum + this.manifest.batchCounts[kind], 0);
  }

  readFileChunks(entryName: string): AsyncIterable<Uint8Array> {
    const entry = getEntry(this.entriesByName, entryName);
    return readEntryChunks(this.source, entry, { maxBytes: LIMITS.archiveFileBytes });
  }

  async *readRecordBatches<Kind extends RecordKind>(kind: Kind): AsyncGenerator<BackupRecord<Kind>[]> {
    for (let batchIndex = 0; batchIndex < this.manifest.batchCounts[kind]; batchIndex += 1) {
      const entry = getEntry(this.entriesByName, getRecordsEntryName(kind, batchIndex));
      yield parseRecords(kind, await readJson(this.source, entry));
    }
  }

  /** Only for the kinds that have few enough records to fit in memory. */
  async readAllRecords<Kind extends 'books' | 'fonts'>(
    kind: Kind,
    checkpoint: Checkpoint,
  ): Promise<BackupRecord<Kind>[]> {
    const records: BackupRecord<Kind>[] = [];
    for await (const batch of this.readRecordBatches(kind)) {
      records.push(...batch);
      await checkpoint();
    }
    if (new Set(records.map((record) => record.id)).size < records.length) {
      throw new AppError('backup-damaged', `two records of kind "${kind}" have the same id`);
    }
    return records;
  }
}

function getEntry(entriesByName: EntriesByName, entryName: string): ZipEntry {
  const entry = entriesByName.get(entryName);
  if (!entry) throw new AppError('backup-damaged', `entry "${entryName}" is missing`);
  return entry;
}

async function readJson(source: ByteSource, entry: ZipEntry): Promise<unknown> {
  const bytes = await readEntryBytes(source, entry, { maxBytes: MAX_JSON_ENTRY_BYTES });
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new AppError('backup-damaged', `entry "${entry.name}" is not JSON`, { cause: error });
  }
}
