import type { FileExporter, FilePicker, IncomingFiles } from '../../src/core/ports/file-exchange';
import type { ExternalFile, FileStore } from '../../src/core/ports/files';
import type { Contract } from './contract';
import { readText, writeText } from './text-files';

export interface TextFile {
  name: string;
  text: string;
}

const NOVEL = { name: '[완결] 등대 100% #1.txt', text: '첫 문장' };
const SEQUEL = { name: 'sequel.txt', text: 'Second volume' };

async function toTextFile(file: ExternalFile): Promise<TextFile> {
  return { name: file.name, text: await readText(file.openSource()) };
}

/** `selectFiles` sets the user's answer to the next picker. No files means cancel. */
export const filePickerContract: Contract<{ filePicker: FilePicker; selectFiles(files: TextFile[]): void }> =
  [
    {
      name: 'returns the name and content of each picked file',
      async run({ filePicker, selectFiles }) {
        selectFiles([NOVEL, SEQUEL]);
        return Promise.all((await filePicker.pickFiles('books')).map(toTextFile));
      },
      expected: [NOVEL, SEQUEL],
    },
    {
      name: 'returns no files on cancel',
      run({ filePicker, selectFiles }) {
        selectFiles([]);
        return filePicker.pickFiles('books');
      },
      expected: [],
    },
    {
      name: 'returns null when the directory picker is cancelled',
      run({ filePicker, selectFiles }) {
        selectFiles([]);
        return filePicker.pickDirectory();
      },
      expected: null,
    },
  ];

export const incomingFilesContract: Contract<{
  incomingFiles: IncomingFiles;
  sendFile(file: TextFile): void;
}> = [
  {
    name: 'delivers the name and content of a file from another app',
    async run({ incomingFiles, sendFile }) {
      const receivedFile = new Promise<ExternalFile>((resolve) => incomingFiles.subscribe(resolve));
      sendFile(NOVEL);
      return toTextFile(await receivedFile);
    },
    expected: NOVEL,
  },
];

interface ExporterSubject {
  fileExporter: FileExporter;
  cache: FileStore;
  readSavedFiles(): Promise<TextFile[]>;
}

export const fileExporterContract: Contract<ExporterSubject> = [
  {
    name: 'saves the cached file under the requested name',
    async run({ fileExporter, cache, readSavedFiles }) {
      const cachePath = 'temporary/export';
      await writeText(cache, cachePath, NOVEL.text);
      await fileExporter.exportFile({
        cachePath,
        fileName: NOVEL.name,
        mimeType: 'text/plain',
        destination: 'save',
      });
      return readSavedFiles();
    },
    expected: [NOVEL],
  },
];
