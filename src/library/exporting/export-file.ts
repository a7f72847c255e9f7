import { withFileSource } from '../../core/files/byte-sources';
import { writeFileAtomically } from '../../core/files/file-operations';
import { createId } from '../../core/ids';
import type { ExportRequest } from '../../core/ports/file-exchange';
import type { ByteSink, ByteSource } from '../../core/ports/files';
import type { LibraryContext } from '../context';
import { TEMPORARY_DIRECTORY } from '../storage-paths';

/**
 * Streams `writeContent` into a temporary file and passes the complete file to the platform's exporter.
 * `verifyContent` may read the file back first, and reject to stop the export.
 * Resolves with false if the user cancels the system sheet. A failure leaves no file behind.
 */
export async function exportFile(
  { platform }: LibraryContext,
  request: Omit<ExportRequest, 'cachePath'>,
  writeContent: (sink: ByteSink) => Promise<void>,
  verifyContent?: (source: ByteSource) => Promise<void>,
): Promise<boolean> {
  const cachePath = `${TEMPORARY_DIRECTORY}/${createId()}`;
  await writeFileAtomically(platform.cache, cachePath, writeContent);
  try {
    if (verifyContent) await withFileSource(platform.cache.openSource(cachePath), verifyContent);
    return await platform.fileExporter.exportFile({ ...request, cachePath });
  } catch (error) {
    await platform.cache.deletePath(cachePath);
    throw error;
  }
}
