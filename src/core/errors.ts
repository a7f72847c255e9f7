export type AppErrorKind =
  | 'unsupported-format'
  | 'empty-file'
  | 'corrupt-file'
  | 'no-images'
  | 'password-protected'
  | 'rar-archive'
  | 'seven-zip-archive'
  | 'unsupported-compression'
  | 'drm-protected'
  | 'epub-not-utf8'
  | 'file-too-large'
  | 'too-many-entries'
  | 'unpacked-too-large'
  | 'nesting-too-deep'
  | 'image-too-large'
  | 'too-many-replacements'
  | 'storage-full'
  | 'file-missing'
  | 'file-unreadable'
  | 'book-missing'
  | 'invalid-font'
  | 'invalid-locator'
  | 'database-unavailable'
  | 'database-in-use'
  | 'database-too-new'
  | 'not-a-backup'
  | 'backup-imported-as-book'
  | 'backup-damaged'
  | 'backup-too-new'
  | 'speech-failed'
  | 'speech-stalled'
  | 'audio-unavailable'
  | 'cancelled'
  | 'unexpected';

/** The app's only error type. `message` is for developers; the UI translates `kind` for users. */
export class AppError extends Error {
  readonly kind: AppErrorKind;

  constructor(kind: AppErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.kind = kind;
  }
}

export function isAppError(error: unknown, kind: AppErrorKind): boolean {
  return error instanceof AppError && error.kind === kind;
}

// Native file and SQLite errors reach JavaScript with a generic code, so only the message identifies them.
const STORAGE_FULL_PATTERN = /ENOSPC|No space left|not enough space|out of space|disk is full|QuotaExceeded/i;

/** Converts any thrown value to an AppError. */
export function toAppError(error: unknown, fallbackKind: AppErrorKind = 'unexpected'): AppError {
  const rootCause = findRootCause(error);
  if (rootCause instanceof AppError) return rootCause;
  const message = String(rootCause);
  return new AppError(STORAGE_FULL_PATTERN.test(message) ? 'storage-full' : fallbackKind, message, {
    cause: error,
  });
}

/** drizzle wraps a driver error in one whose message holds the query's parameters, which are the user's text. */
function findRootCause(error: unknown): unknown {
  const cause = error instanceof AppError ? undefined : (error as Error | null | undefined)?.cause;
  return cause ? findRootCause(cause) : error;
}
