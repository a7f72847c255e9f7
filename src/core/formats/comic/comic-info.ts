import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { Parser } from 'htmlparser2';

import { isAppError } from '../../errors';
import type { ByteSource } from '../../ports/files';
import type { ZipEntry } from '../zip/zip-directory';
import { readEntryPrefix } from '../zip/zip-entry-reader';

const FILE_NAME = 'comicinfo.xml';
/** The schema puts the Manga element before the list of pages, which is the only long part. */
const PARSED_BYTES = 64 * 1024;

/** Tests whether the archive has a ComicInfo.xml that declares right-to-left reading. */
export async function declaresRightToLeft(file: ByteSource, entries: readonly ZipEntry[]): Promise<boolean> {
  const entry = entries.find(({ name }) => `/${name.toLowerCase()}`.endsWith(`/${FILE_NAME}`));
  if (!entry) return false;
  try {
    const xml = legacyHookDecode(await readEntryPrefix(file, entry, PARSED_BYTES), 'utf-8');
    return readMangaElement(xml).trim().toLowerCase() === 'yesandrighttoleft';
  } catch (error) {
    // Corrupt metadata must not make intact pages unreadable.
    if (isAppError(error, 'corrupt-file')) return false;
    throw error;
  }
}

function readMangaElement(xml: string): string {
  let isInElement = false;
  let content = '';
  const parser = new Parser(
    {
      onopentagname: (name) => (isInElement = name === 'manga'),
      onclosetag: () => (isInElement = false),
      ontext(text) {
        if (isInElement) content += text;
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );
  parser.end(xml);
  return content;
}
