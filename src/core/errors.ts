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

/** Converts any thrown value to an AppError. Follows `cause`, because drizzle wraps driver errors. */
export function toAppError(error: unknown, fallbackKind: AppErrorKind = 'unexpected'): AppError {
  for (let current = error; current != null; current = (current as Error).cause) {
    if (current instanceof AppError) return current;
    if (STORAGE_FULL_PATTERN.test(String(current))) {
      return new AppError('storage-full', String(current), { cause: error });
    }
  }
  return new AppError(fallbackKind, String(error), { cause: error });
}
