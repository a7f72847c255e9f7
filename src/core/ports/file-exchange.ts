import type { Unsubscribe } from '../async/emitter';
import type { ExternalFile } from './files';

export type PickerPurpose = 'books' | 'font' | 'backup';

export interface FilePicker {
  /** Shows the system picker; 'books' allows multiple selection. Resolves with no files on cancel. */
  pickFiles(purpose: PickerPurpose): Promise<ExternalFile[]>;
  /** Resolves with every file under the picked directory, recursively, or with null on cancel. */
  pickDirectory(): Promise<ExternalFile[] | null>;
}

/** Files that another app opens with this one. */
export interface IncomingFiles {
  /** The first subscriber also receives the file that launched the app. */
  subscribe(listener: (file: ExternalFile) => void): Unsubscribe;
}

export type ExportDestination = 'share' | 'save';

export interface ExportRequest {
  /** Path in the cache store. The exporter takes ownership of the file. */
  cachePath: string;
  /** The name that the user sees. It must already be valid as a file name. */
  fileName: string;
  mimeType: string;
  destination: ExportDestination;
}

export interface FileExporter {
  /** The destinations that this device offers, the default first. */
  readonly destinations: readonly [ExportDestination, ...ExportDestination[]];
  /** Resolves with false on cancel. A share sheet cannot report a cancel, so 'share' resolves with true. */
  exportFile(request: ExportRequest): Promise<boolean>;
}
