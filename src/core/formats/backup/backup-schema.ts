import * as v from 'valibot';

import { BOOK_FORMATS, BOOK_LANGUAGES, COMIC_READING_MODES, READING_MODES, TEXT_ENCODINGS } from '../../book';
import { AppError } from '../../errors';
import { displaySettingsSchema, settingsSchema } from './settings-schema';

/** Raise it for any change that an older app would misread. docs/backup.md describes the format. */
export const BACKUP_VERSION = 1;
const MAX_BATCH_LENGTH = 1000;

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const pixelCountSchema = v.pipe(countSchema, v.minValue(1));
const timeSchema = v.pipe(v.number(), v.finite());
const fractionSchema = v.pipe(v.number(), v.toMinValue(0), v.toMaxValue(1));
const encodingSchema = v.nullable(v.picklist(TEXT_ENCODINGS));
const nullableStringSchema = v.nullable(v.string());

const joinProfileSchema = v.object({
  medianLineLength: v.number(),
  paragraphGap: v.number(),
  wrap: v.nullable(
    v.object({
      lineLength: v.number(),
      continuationIndent: v.number(),
      marksParagraphs: v.boolean(),
      splitsWords: v.boolean(),
      syllableSpacing: v.optional(
        v.object({ after: v.record(v.string(), v.number()), before: v.record(v.string(), v.number()) }),
      ),
    }),
  ),
});

const bookSchema = v.pipe(
  v.object({
    id: v.string(),
    title: v.string(),
    format: v.picklist(BOOK_FORMATS),
    language: v.picklist(BOOK_LANGUAGES),
    fingerprint: v.string(),
    openingKey: nullableStringSchema,
    fileSize: countSchema,
    hasFile: v.boolean(),
    hasCover: v.boolean(),
    shelfName: nullableStringSchema,
    addedAt: timeSchema,
    lastOpenedAt: v.nullable(timeSchema),
    encoding: encodingSchema,
    joinLines: v.boolean(),
    joinProfile: v.nullable(joinProfileSchema),
    readingMode: v.picklist(READING_MODES),
    display: v.nullable(displaySettingsSchema),
    position: v.object({
      locator: v.string(),
      encoding: encodingSchema,
      progress: fractionSchema,
      pageNumber: v.nullable(v.pipe(v.number(), v.safeInteger())),
      savedAt: v.nullable(timeSchema),
    }),
  }),
  v.check(
    (book) => (book.format === 'comic') === COMIC_READING_MODES.some((mode) => mode === book.readingMode),
    'readingMode does not apply to format',
  ),
);

const RECORD_SCHEMAS = {
  fonts: v.object({
    id: v.string(),
    name: v.string(),
    extension: v.picklist(['ttf', 'otf']),
    fingerprint: v.string(),
    importedAt: timeSchema,
  }),
  books: bookSchema,
  bookmarks: v.object({
    bookId: v.string(),
    kind: v.picklist(['manual', 'sleep']),
    locator: v.string(),
    encoding: encodingSchema,
    progress: fractionSchema,
    excerpt: v.string(),
    createdAt: timeSchema,
  }),
  edits: v.pipe(
    v.object({
      bookId: v.string(),
      encoding: encodingSchema,
      sectionIndex: countSchema,
      startOffset: countSchema,
      endOffset: countSchema,
      originalText: v.string(),
      newText: v.string(),
      savedAt: timeSchema,
      batchId: nullableStringSchema,
      batchQuery: nullableStringSchema,
      batchReplacement: nullableStringSchema,
      supersededEdits: nullableStringSchema,
    }),
    v.check((edit) => edit.startOffset <= edit.endOffset, 'startOffset is after endOffset'),
  ),
  pages: v.object({
    bookId: v.string(),
    index: countSchema,
    imagePath: v.string(),
    imageType: v.nullable(v.picklist(['jpg', 'png', 'webp', 'gif'])),
    width: pixelCountSchema,
    height: pixelCountSchema,
    spreadIndex: countSchema,
    headerOffset: countSchema,
    compressedSize: countSchema,
    uncompressedSize: countSchema,
    compressionMethod: countSchema,
    crc32: countSchema,
  }),
  episodes: v.object({
    bookId: v.string(),
    index: countSchema,
    title: v.string(),
    number: v.nullable(v.number()),
    pageIndex: countSchema,
    progress: fractionSchema,
  }),
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type BackupRecord<Kind extends RecordKind> = v.InferOutput<(typeof RECORD_SCHEMAS)[Kind]>;
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

/** The kinds of record that belong to a book. */
export const BOOK_RECORD_KINDS = ['bookmarks', 'edits', 'pages', 'episodes'] as const;
export type BookRecordKind = (typeof BOOK_RECORD_KINDS)[number];

/** The part of the manifest that every version of the format has. */
const versionSchema = v.object({ version: v.pipe(countSchema, v.minValue(1)) });

const manifestSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: timeSchema,
  batchCounts: v.object(v.entriesFromList(RECORD_KINDS, countSchema)),
  settings: settingsSchema,
});

export type BackupManifest = v.InferOutput<typeof manifestSchema>;

/** Validates `input` and drops its unknown fields. Throws 'backup-too-new' or 'backup-damaged'. */
export function parseManifest(input: unknown): BackupManifest {
  const { version } = parseValue(versionSchema, input);
  if (version > BACKUP_VERSION) {
    throw new AppError('backup-too-new', `backup version ${version} is above ${BACKUP_VERSION}`);
  }
  return parseValue(manifestSchema, input);
}

/** Validates `input` and drops its unknown fields. Throws 'backup-damaged'. */
export function parseRecords<Kind extends RecordKind>(kind: Kind, input: unknown): BackupRecord<Kind>[] {
  return parseValue(v.pipe(v.array(RECORD_SCHEMAS[kind]), v.maxLength(MAX_BATCH_LENGTH)), input);
}

function parseValue<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new AppError('backup-damaged', v.summarize(result.issues));
  return result.output;
}
