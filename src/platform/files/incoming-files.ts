import { File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { getContentFilesModule } from '../../../modules/content-files';
import type { IncomingFiles } from '../../core/ports/file-exchange';
import type { ExternalFile } from '../../core/ports/files';
import { createTemporaryFile } from './local-files';
import { createOriginalFile, getDisplayName, isContentUri } from './original-files';

export function createPhoneIncomingFiles(): IncomingFiles {
  const listeners = new Set<(file: ExternalFile) => void>();
  /** Files that arrived while there was no listener, as during launch. */
  const pendingFiles: ExternalFile[] = [];
  let isLaunchUriConsumed = false;

  function emitFile(file: ExternalFile) {
    if (listeners.size === 0) pendingFiles.push(file);
    for (const listener of [...listeners]) listener(file);
  }

  async function handleUri(uri: string) {
    const file = await createIncomingFile(uri);
    if (file) emitFile(file);
  }

  async function handleLaunchUri() {
    const uri = await Linking.getInitialURL();
    if (!uri) return;
    // On Android each new activity has its own launch URI, while this JavaScript runtime may outlive several.
    const isNew = isContentUri(uri) ? getContentFilesModule().consumeLaunchIntent() : !isLaunchUriConsumed;
    isLaunchUriConsumed = true;
    if (isNew) await handleUri(uri);
  }

  Linking.addEventListener('url', ({ url }) => handleUri(url));
  return {
    subscribe(listener) {
      listeners.add(listener);
      for (const file of pendingFiles.splice(0)) listener(file);
      void handleLaunchUri();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Returns null for a URI that is not a shared file. On Android a `file://` URI can only name private data. */
async function createIncomingFile(uri: string): Promise<ExternalFile | null> {
  if (isContentUri(uri)) return createOriginalFile(uri, await getDisplayName(uri));
  if (Platform.OS !== 'ios' || !uri.startsWith('file://')) return null;
  const file = new File(uri);
  return isInboxCopy(file) ? createTemporaryFile(uri, file.name) : createOriginalFile(uri, file.name);
}

/** iOS copies a shared file into "Documents/Inbox" or "tmp/<bundle id>-Inbox" of the app's container. */
function isInboxCopy(file: File): boolean {
  // The container is matched by its UUID, since its path appears both with and without "/private".
  const containerName = Paths.document.parentDirectory.name;
  return file.uri.includes(`/${containerName}/`) && file.parentDirectory.name.endsWith('Inbox');
}
