import { hasImageExtension, parseEntryName } from '../formats/comic/entry-names';
import { readImageInfo } from '../formats/image/image-info';
import { hasZipSignature } from '../formats/zip/zip-directory';
import type { ByteSource } from '../ports/files';

/** What a file's extension suggests. 'metadata' describes other files and is never a book. */
export type NameKind = 'text' | 'archive' | 'image' | 'metadata' | 'unknown';

/** What a file's first bytes show. Only the TXT analyzer can tell whether 'other' is text. */
type ContentKind = 'zip' | 'rar' | 'seven-zip' | 'image' | 'other';

const EXTENSIONS: [NameKind, string[]][] = [
  ['text', ['txt', 'text']],
  ['archive', ['epub', 'zip', 'cbz', 'rar', 'cbr', '7z', 'cb7']],
  ['metadata', ['xml', 'opf', 'json', 'nfo', 'sfv', 'url', 'ini', 'db']],
];
const KINDS_BY_EXTENSION = new Map(
  EXTENSIONS.flatMap(([kind, extensions]) => extensions.map((extension) => [extension, kind])),
);

const SIGNATURE_BYTES = 6;
const RAR_SIGNATURE = 'Rar!\x1A\x07';
const SEVEN_ZIP_SIGNATURE = '7z\xBC\xAF\x27\x1C';

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Whether the extension of `fileName` promises a signature that `detectContentKind` knows. */
export function promisesSignature(fileName: string): boolean {
  return getNameKind(fileName) === 'archive' || /\.(?:jpe?g|png|webp|gif)$/i.test(fileName);
}

export function getNameKind(fileName: string): NameKind {
  if (hasImageExtension(fileName)) return 'image';
  return KINDS_BY_EXTENSION.get(parseEntryName(fileName).extension) ?? 'unknown';
}

export async function detectContentKind(source: ByteSource): Promise<ContentKind> {
  const header = await source.readBytes(0, SIGNATURE_BYTES);
  if (hasZipSignature(header)) return 'zip';
  const signature = String.fromCharCode(...header);
  if (signature === RAR_SIGNATURE) return 'rar';
  if (signature === SEVEN_ZIP_SIGNATURE) return 'seven-zip';
  return (await readImageInfo((length) => source.readBytes(0, length))) ? 'image' : 'other';
}
