import { TextDecoder } from '@exodus/bytes/encoding.js';
import { Parser, type Handler } from 'htmlparser2';

import type { Checkpoint } from '../../../async/checkpoint';
import type { ByteSource } from '../../../ports/files';
import type { ZipEntry } from '../../zip/zip-directory';
import { readEntryChunks } from '../../zip/zip-entry-reader';

/** Each chunk of a spine item becomes one section, so stored section indexes depend on this value. */
export const MARKUP_CHUNK_BYTES = 32 * 1024;
/** The limit for documents whose parsed form is held in memory whole, such as the package document. */
const MAX_METADATA_BYTES = 32 * 1024 * 1024;

export type Attributes = Partial<Record<string, string>>;

export interface MarkupElement {
  /** In lower case, without a namespace prefix. */
  name: string;
  attributes: Attributes;
  /** The text between the start tag and the next start tag. */
  text: string;
}

/** HTML mode tolerates unclosed tags and HTML entities; the options add the XML syntax that EPUBs use. */
export function createMarkupParser(handler: Partial<Handler>, decodeEntities = true): Parser {
  return new Parser(handler, {
    recognizeSelfClosing: true,
    recognizeCDATA: true,
    decodeEntities,
    detachStrings: false,
  });
}

export function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function hasToken(tokenList: string | undefined, token: string): boolean {
  return tokenList !== undefined && tokenList.split(/\s+/).includes(token);
}

/** Yields the text of each `MARKUP_CHUNK_BYTES` of `entry`. An empty entry has one empty chunk. */
export async function* readMarkupChunks(
  source: ByteSource,
  entry: ZipEntry,
  maxBytes: number,
): AsyncGenerator<{ markup: string; isLast: boolean }, void> {
  const decoder = new TextDecoder('utf-8');
  let markup = '';
  let decodedBytes = 0;
  for await (const bytes of readEntryChunks(source, entry, { maxBytes })) {
    for (let offset = 0; offset < bytes.length;) {
      const part = bytes.subarray(offset, offset + MARKUP_CHUNK_BYTES - (decodedBytes % MARKUP_CHUNK_BYTES));
      offset += part.length;
      decodedBytes += part.length;
      const hasMoreBytes = decodedBytes < entry.uncompressedSize;
      markup += decoder.decode(part, { stream: hasMoreBytes });
      if (hasMoreBytes && decodedBytes % MARKUP_CHUNK_BYTES === 0) {
        yield { markup, isLast: false };
        markup = '';
      }
    }
  }
  yield { markup, isLast: true };
}

export async function parseMarkupEntry(
  source: ByteSource,
  entry: ZipEntry,
  handler: Partial<Handler>,
  checkpoint: Checkpoint,
): Promise<void> {
  const parser = createMarkupParser(handler);
  for await (const { markup } of readMarkupChunks(source, entry, MAX_METADATA_BYTES)) {
    parser.write(markup);
    await checkpoint();
  }
  parser.end();
}

/** Lists the elements of `entry` whose local name is in `names`, in document order. */
export async function listElements(
  source: ByteSource,
  entry: ZipEntry,
  names: readonly string[],
  checkpoint: Checkpoint,
): Promise<MarkupElement[]> {
  const elements: MarkupElement[] = [];
  let currentElement: MarkupElement | null = null;
  const handler: Partial<Handler> = {
    onopentag(qualifiedName, attributes) {
      const name = getLocalName(qualifiedName);
      currentElement = names.includes(name) ? { name, attributes, text: '' } : null;
      if (currentElement) elements.push(currentElement);
    },
    ontext(text) {
      if (currentElement) currentElement.text += text;
    },
  };
  await parseMarkupEntry(source, entry, handler, checkpoint);
  return elements;
}
