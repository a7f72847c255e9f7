import { AppError, type AppErrorKind } from '../../../errors';

const DAMAGED_ENTRY_KINDS: readonly AppErrorKind[] = [
  'corrupt-file',
  'password-protected',
  'unpacked-too-large',
  'unsupported-compression',
];

/** Resolves with null if `read` fails on a damaged entry. For files that a book can be read without. */
export async function tolerateDamagedEntry<Result>(read: Promise<Result>): Promise<Result | null> {
  try {
    return await read;
  } catch (error) {
    if (error instanceof AppError && DAMAGED_ENTRY_KINDS.includes(error.kind)) return null;
    throw error;
  }
}
