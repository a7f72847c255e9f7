import { useServices } from '../../../library/services-context';
import { useToast } from '../../../ui/overlays/toast-context';

/** Shows the system pickers and queues what they return. `ImportHost` reports on the import. */
export function useFilePicking(): { pickFiles: () => void; pickDirectory: () => void } {
  const { platform, importQueue } = useServices();
  const { showError } = useToast();

  async function importPickedFiles() {
    const files = await platform.filePicker.pickFiles('books');
    if (files.length > 0) await importQueue.importFiles(files);
  }

  async function importPickedDirectory() {
    const files = await platform.filePicker.pickDirectory();
    if (files) await importQueue.importDirectory(files);
  }

  return {
    pickFiles: () => importPickedFiles().catch(showError),
    pickDirectory: () => importPickedDirectory().catch(showError),
  };
}
