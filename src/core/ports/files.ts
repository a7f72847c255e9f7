import type { TaskOptions } from '../async/checkpoint';

export interface ByteSource {
  readonly size: number;
  /** Reads `length` bytes at `offset`; fewer only at the end of the source. Calls may overlap. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileSource extends ByteSource {
  close(): void;
}

export interface ByteSink {
  /** Appends `bytes`. Await each call before the next. */
  writeBytes(bytes: Uint8Array): Promise<void>;
}

export interface FileWriter extends ByteSink {
  close(): Promise<void>;
}

/** A file outside the app's stores: picked by the user, sent by another app, or produced by a device API. */
export interface ExternalFile {
  readonly name: string;
  /** For a file of a picked directory, the directory names from that one down to the file's parent. */
  readonly directoryNames: readonly string[];
  /** Set when the file is a temporary copy that the app owns and may move. Null for a user's original. */
  readonly temporaryUri: string | null;
  openSource(): Promise<FileSource>;
  /** Deletes the temporary copy, if it still exists. Never touches a user's original. */
  release(): Promise<void>;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** Size in bytes; 0 for a directory. */
  size: number;
}

/**
 * One private directory tree of the app. Paths are relative to it and use '/'.
 * Methods reject with an AppError of kind 'file-missing' or 'storage-full' where those apply.
 */
export interface FileStore {
  openSource(path: string): Promise<FileSource>;
  /** Creates or truncates the file, and creates its parent directories. */
  createWriter(path: string): Promise<FileWriter>;
  /**
   * Moves the file at an `ExternalFile.temporaryUri` to `path`, creating its parent directories.
   * A store uses `options` only if its move takes time.
   */
  moveTemporaryFile(temporaryUri: string, path: string, options?: TaskOptions): Promise<void>;
  /** Renames a file, replacing `targetPath` and creating its parent directories. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Lists the direct children of a directory; none if it does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Returns a URI that image views and the font registry can load. It is valid for this launch only. */
  getFileUri(path: string): Promise<string>;
}
