import { withFileSource } from '../../src/core/files/byte-sources';
import type { ByteSource, FileSource, FileStore } from '../../src/core/ports/files';

export async function writeText(store: FileStore, path: string, ...chunks: string[]): Promise<void> {
  const writer = await store.createWriter(path);
  for (const chunk of chunks) await writer.writeBytes(new TextEncoder().encode(chunk));
  await writer.close();
}

export async function readRange(source: ByteSource, offset: number, length: number): Promise<string> {
  return new TextDecoder().decode(await source.readBytes(offset, length));
}

export function readText(openedSource: Promise<FileSource>): Promise<string> {
  return withFileSource(openedSource, (source) => readRange(source, 0, source.size));
}
