import { Paths } from 'expo-file-system';

import { toAppError } from '../../core/errors';

/** A write that fails with less free space than this is attributed to a full disk. */
const MIN_FREE_BYTES = 64 * 1024 * 1024;

/** iOS reports a full disk only in a localized message, so the free space decides where the message does not. */
export async function translateWriteErrors<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toAppError(error, Paths.availableDiskSpace < MIN_FREE_BYTES ? 'storage-full' : 'unexpected');
  }
}

export async function translateReadErrors<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toAppError(error, 'file-unreadable');
  }
}
