import { describe, expect, jest, test } from '@jest/globals';

import { AppError } from '../../../src/core/errors';
import type { FileStore } from '../../../src/core/ports/files';
import { saveBackup } from '../../../src/library/backup/save-backup';
import { createServices } from '../../../src/library/services';
import { openDatabase } from '../../../src/store/database';
import { createFakePlatform } from '../../fakes/fake-platform';
import { createInMemorySqlConnection } from '../../fakes/in-memory-sql';
import { createMemoryFileStore } from '../../fakes/memory-file-store';
import {
  createBackup,
  createSampleLibrary,
  describeLibrary,
  restoreBytes,
  UNINTERRUPTED_TASK,
} from '../../support/backups';

const STORAGE_FULL = new AppError('storage-full', 'injected fault');
const CANCELLED = new AppError('cancelled', 'injected fault');
const SAVE_OPTIONS = { includesBooks: true, destination: 'save' } as const;

/** Throws `error` from one chosen call of `passStep`. */
class FaultInjector {
  private remainingSteps = Infinity;

  constructor(private readonly error: AppError) {}

  readonly passStep = async (): Promise<void> => {
    this.remainingSteps -= 1;
    if (this.remainingSteps === 0) throw this.error;
  };

  /** Fails `runTask` at its first step, then at its second, and so on. Calls `checkState` after each failure. */
  async failEachStep(runTask: () => Promise<unknown>, checkState: () => Promise<void> | void): Promise<void> {
    for (let stepNumber = 1; ; stepNumber += 1) {
      this.remainingSteps = stepNumber;
      const [result] = await Promise.allSettled([runTask()]);
      if (this.remainingSteps > 0)
        return expect([result.status, stepNumber > 1]).toEqual(['fulfilled', true]);
      expect(result).toMatchObject({ reason: { kind: this.error.kind } });
      await checkState();
    }
  }
}

/** Passes each write through `mapBytes`. */
function interceptWrites(store: FileStore, mapBytes: (bytes: Uint8Array) => Promise<Uint8Array>): FileStore {
  return {
    ...store,
    async createWriter(path) {
      const writer = await store.createWriter(path);
      return { ...writer, writeBytes: async (bytes) => writer.writeBytes(await mapBytes(bytes)) };
    },
  };
}

describe('a backup that fails midway says so and leaves no file', () => {
  async function createSource(mapBytes = async (bytes: Uint8Array) => bytes) {
    const { services } = await createSampleLibrary();
    const cache = createMemoryFileStore();
    const exportFile = jest.spyOn(services.platform.fileExporter, 'exportFile');
    function expectNoFile() {
      expect([...cache.files.keys()]).toEqual([]);
      expect(exportFile).not.toHaveBeenCalled();
    }
    const platform = { ...services.platform, cache: interceptWrites(cache, mapBytes) };
    return { context: { ...services, platform }, expectNoFile };
  }

  test('when storage runs out at any write', async () => {
    const injector = new FaultInjector(STORAGE_FULL);
    const { context, expectNoFile } = await createSource((bytes) => injector.passStep().then(() => bytes));
    await injector.failEachStep(() => saveBackup(context, SAVE_OPTIONS, UNINTERRUPTED_TASK), expectNoFile);
  });

  test('when it is cancelled at any point', async () => {
    const injector = new FaultInjector(CANCELLED);
    const { context, expectNoFile } = await createSource();
    await injector.failEachStep(
      () => saveBackup(context, SAVE_OPTIONS, { checkpoint: injector.passStep }),
      expectNoFile,
    );
  });

  test('when the stored bytes differ from the written ones', async () => {
    const { context, expectNoFile } = await createSource(async (bytes) =>
      Buffer.from(bytes).includes('Chapter 3') ? new Uint8Array(bytes.length) : bytes,
    );
    await expect(saveBackup(context, SAVE_OPTIONS, UNINTERRUPTED_TASK)).rejects.toMatchObject({
      kind: 'backup-damaged',
    });
    expectNoFile();
  });
});

describe('a restore that fails midway changes nothing', () => {
  test.each([
    ['file write', STORAGE_FULL],
    ['database write', STORAGE_FULL],
    ['checkpoint', CANCELLED],
  ])('at any %s', async (failingStep, error) => {
    const injector = new FaultInjector(error);
    const passStep = async (step: string) => (step === failingStep ? injector.passStep() : undefined);
    const store = createMemoryFileStore();
    const documents = interceptWrites(store, (bytes) => passStep('file write').then(() => bytes));
    const connection = await createInMemorySqlConnection();
    const database = await openDatabase({
      async executeStatement(sql, parameters) {
        if (/^(insert|update|delete|commit)/i.test(sql)) await passStep('database write');
        return connection.executeStatement(sql, parameters);
      },
    });
    const services = await createServices(createFakePlatform({ documents }), database);
    const backup = await createBackup((await createSampleLibrary()).services);
    const expectedLibrary = await describeLibrary(services);

    await injector.failEachStep(
      () => restoreBytes(services, backup, { checkpoint: () => passStep('checkpoint') }),
      async () => {
        expect(await describeLibrary(services)).toEqual(expectedLibrary);
        expect([...store.files.keys()]).toEqual([]);
      },
    );
  });
});
