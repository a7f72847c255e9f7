import { expect, test } from '@jest/globals';

import { AppError, toAppError } from '../../../src/core/errors';

test.each([
  ['Android', new Error('java.io.IOException: write failed: ENOSPC (No space left on device)')],
  ['SQLite through drizzle', new Error('Failed query', { cause: new Error('database or disk is full') })],
  ['a browser', new DOMException('The operation failed', 'QuotaExceededError')],
])('a full disk on %s is reported as full storage', (_origin, error) => {
  expect(toAppError(error).kind).toBe('storage-full');
});

test('book text in a failed query is not mistaken for a full disk', () => {
  const error = new Error('Failed query\nparams: the ship came out of space', {
    cause: new Error('constraint failed'),
  });
  expect(toAppError(error).kind).toBe('unexpected');
});

test('a wrapped AppError keeps its kind', () => {
  expect(toAppError(new Error('wrapper', { cause: new AppError('file-missing', 'path') })).kind).toBe(
    'file-missing',
  );
});
