import type { ByteSource } from '../../ports/files';
import type { UiLanguage } from '../../preferences';
import { decodeText } from '../txt/decoding';
import { readView, type SfntFont } from './sfnt';

const HEADER_BYTES = 6;
const RECORD_BYTES = 12;
/** The storage offset, a string's offset and its length are 16 bits each, so no name lies beyond this. */
const MAX_TABLE_BYTES = 3 * 0xffff;
const MAX_NAME_LENGTH = 100;
/** The Unicode and Windows platforms, whose strings are UTF-16BE. */
const UTF16_PLATFORM_IDS = [0, 3];
/** The full name comes before the family name, because it tells the weights of one family apart. */
const NAME_IDS = [4, 1];
const WINDOWS_LANGUAGE_IDS: Record<UiLanguage, number> = { en: 0x409, ko: 0x412 };

interface NameRecord {
  languageId: number;
  nameId: number;
  bytes: Uint8Array;
}

/** Returns the font's name in `language`, else in English, else in any language. Null if it has none. */
export async function readFontName(
  source: ByteSource,
  font: SfntFont,
  language: UiLanguage,
): Promise<string | null> {
  const table = font.tablesByTag.get('name');
  if (!table || table.length < HEADER_BYTES) return null;
  const records = parseNameRecords(
    await readView(source, table.offset, Math.min(table.length, MAX_TABLE_BYTES)),
  );

  for (const nameId of NAME_IDS) {
    const candidates = records.filter((record) => record.nameId === nameId);
    const record =
      candidates.find(({ languageId }) => languageId === WINDOWS_LANGUAGE_IDS[language]) ??
      candidates.find(({ languageId }) => languageId === WINDOWS_LANGUAGE_IDS.en) ??
      candidates[0];
    const name = record && decodeName(record.bytes);
    if (name) return name;
  }
  return null;
}

function decodeName(bytes: Uint8Array): string {
  return decodeText(bytes, 'utf-16be')
    .replace(/[\0-\x20]+/g, ' ')
    .trim()
    .replace(/ Regular$/, '')
    .slice(0, MAX_NAME_LENGTH);
}

/** Returns the UTF-16 records whose string lies inside `table`. */
function parseNameRecords(table: DataView): NameRecord[] {
  const recordsEnd = Math.min(HEADER_BYTES + table.getUint16(2) * RECORD_BYTES, table.byteLength);
  const storageOffset = table.getUint16(4);
  const records: NameRecord[] = [];
  for (let offset = HEADER_BYTES; offset + RECORD_BYTES <= recordsEnd; offset += RECORD_BYTES) {
    const stringLength = table.getUint16(offset + 8);
    const stringOffset = storageOffset + table.getUint16(offset + 10);
    const isUtf16 = UTF16_PLATFORM_IDS.includes(table.getUint16(offset));
    if (!isUtf16 || stringOffset + stringLength > table.byteLength) continue;
    records.push({
      languageId: table.getUint16(offset + 4),
      nameId: table.getUint16(offset + 6),
      bytes: new Uint8Array(table.buffer, table.byteOffset + stringOffset, stringLength),
    });
  }
  return records;
}
