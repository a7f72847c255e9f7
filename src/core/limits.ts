const MEBIBYTE = 1024 ** 2;
const GIBIBYTE = 1024 ** 3;

/** Input past one of these limits is refused. docs/formats.md lists them for users. */
export const LIMITS = {
  txtFileBytes: 2 * GIBIBYTE,
  archiveFileBytes: 32 * GIBIBYTE,
  archiveEntryCount: 100_000,
  /** Unpacked size of one XHTML or XML document in an EPUB. */
  markupEntryBytes: 256 * MEBIBYTE,
  /** Unpacked size of one image. */
  imageFileBytes: 128 * MEBIBYTE,
  /** Unpacked size of all the books in one bundle. */
  bundleUnpackedBytes: 64 * GIBIBYTE,
  /** Archives inside archives, counting the outermost. */
  archiveNestingDepth: 3,
  imagePixelCount: 100_000_000,
  fontFileBytes: 64 * MEBIBYTE,
  /** Matches changed by one replace-all. */
  replacementCount: 100_000,
} as const;
