import type {
  FileExporter,
  FilePicker,
  IncomingFiles,
  PickerPurpose,
} from '../../src/core/ports/file-exchange';
import type { TemporaryFiles } from './blob-files';
import type { OpfsFileStore } from './opfs-file-store';

const ACCEPTED_EXTENSIONS: Record<PickerPurpose, string> = {
  books: '.txt,.epub,.zip,.cbz,.jpg,.jpeg,.png,.webp,.gif',
  font: '.ttf,.otf',
  backup: '.zip',
};

function showFileDialog(attributes: {
  accept?: string;
  multiple?: boolean;
  webkitdirectory?: boolean;
}): Promise<File[] | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, attributes);
  document.body.append(input);
  return new Promise<File[] | null>((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserFilePicker(temporaryFiles: TemporaryFiles): FilePicker {
  return {
    async pickFiles(purpose) {
      const files = await showFileDialog({
        accept: ACCEPTED_EXTENSIONS[purpose],
        multiple: purpose === 'books',
      });
      return (files ?? []).map((file) => temporaryFiles.addFile(file));
    },
    async pickDirectory() {
      const files = await showFileDialog({ webkitdirectory: true });
      return files && files.map((file) => temporaryFiles.addFile(file));
    },
  };
}

/** Dropping a file on the page stands in for "Open with". */
export function createDroppedFiles(temporaryFiles: TemporaryFiles): IncomingFiles {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const { signal } = controller;
      function handleDrop(event: DragEvent) {
        event.preventDefault();
        for (const file of event.dataTransfer?.files ?? []) listener(temporaryFiles.addFile(file));
      }
      window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
      window.addEventListener('drop', handleDrop, { signal });
      return () => controller.abort();
    },
  };
}

export function createDownloadExporter(cache: OpfsFileStore): FileExporter {
  return {
    destinations: ['save'],
    // The browser reads the file after this resolves, so it stays in the cache until the next launch.
    async exportFile({ cachePath, fileName, mimeType }) {
      const href = URL.createObjectURL(new Blob([await cache.getFile(cachePath)], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      return true;
    },
  };
}
