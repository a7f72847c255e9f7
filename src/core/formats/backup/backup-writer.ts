import { readChunks } from '../../files/byte-sources';
import type { ByteSink, ByteSource } from '../../ports/files';
import { createZipWriter, type ZipWriter } from '../zip/zip-writer';
import {
  BACKUP_VERSION,
  parseManifest,
  parseRecords,
  RECORD_KINDS,
  type BackupRecord,
  type RecordKind,
} from './backup-schema';
import type { AdvanceProgress } from './backup-task';
import { getRecordsEntryName, MANIFEST_ENTRY_NAME } from './entry-names';
import type { BackupSettings } from './settings-schema';

/** Bounds the duration of one CRC step on an engine without a JIT. */
const FILE_CHUNK_BYTES = 512 * 1024;

/** Writes a backup as a stream. Only the fields of the format's schema are written. Await each call. */
export class BackupWriter {
  private readonly zip: ZipWriter;
  private readonly batchCounts = new Map(RECORD_KINDS.map((kind) => [kind, 0]));

  constructor(sink: ByteSink) {
    this.zip = createZipWriter(sink);
  }

  /** Writes `records` as one batch, which a restore holds in memory at once. */
  async addRecords<Kind extends RecordKind>(kind: Kind, records: BackupRecord<Kind>[]): Promise<void> {
    if (records.length === 0) return;
    const batchIndex = this.batchCounts.get(kind) ?? 0;
    this.batchCounts.set(kind, batchIndex + 1);
    await this.addJson(getRecordsEntryName(kind, batchIndex), parseRecords(kind, records));
  }

  async addFile(entryName: string, source: ByteSource, advanceProgress: AdvanceProgress): Promise<void> {
    async function* readFileChunks() {
      for await (const chunk of readChunks(source, FILE_CHUNK_BYTES)) {
        yield chunk;
        await advanceProgress(chunk.length);
      }
    }
    await this.zip.addEntry(entryName, source.size, readFileChunks());
  }

  async finishBackup(createdAt: number, settings: BackupSettings): Promise<void> {
    const batchCounts = Object.fromEntries(this.batchCounts);
    const manifest = parseManifest({ version: BACKUP_VERSION, createdAt, batchCounts, settings });
    await this.addJson(MANIFEST_ENTRY_NAME, manifest);
    await this.zip.finishArchive();
  }

  private async addJson(entryName: string, value: unknown): Promise<void> {
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    await this.zip.addEntry(entryName, bytes.length, [bytes]);
  }
}
