import type { Checkpoint } from '../../../async/checkpoint';
import { AppError } from '../../../errors';
import type { EpubArchive } from './epub-archive';
import { listElements } from './markup-reader';
import { findRootEntry } from './package-locator';

const FONT_OBFUSCATION_ALGORITHMS = ['http://www.idpf.org/2008/embedding', 'http://ns.adobe.com/pdf/enc#RC'];
const FONT_PATH_PATTERN = /\.(?:otf|ttf|ttc|woff2?)$/i;
const CONTROL_CHARACTER_PATTERN = /[\x01-\x08\x0e-\x1f]/g;
/** About 10% of random bytes are control characters, and almost none of any text. */
const MAX_CONTROL_CHARACTER_RATIO = 0.05;

/** Rejects with 'drm-protected' if the archive declares that any file but a font is encrypted. */
export async function assertNoDeclaredDrm(archive: EpubArchive, checkpoint: Checkpoint): Promise<void> {
  const entry = findRootEntry(archive.entries, 'meta-inf/encryption.xml');
  if (!entry) return;
  const names = ['encryptionmethod', 'cipherreference'];
  let algorithm = '';
  for (const { name, attributes } of await listElements(archive.source, entry, names, checkpoint)) {
    if (name === 'encryptionmethod') {
      algorithm = attributes.algorithm ?? '';
      continue;
    }
    const { uri = '' } = attributes;
    if (!FONT_OBFUSCATION_ALGORITHMS.includes(algorithm) && !FONT_PATH_PATTERN.test(uri)) {
      throw new AppError('drm-protected', `"${uri}" is encrypted with algorithm "${algorithm}"`);
    }
  }
}

/** Some stores encrypt the content documents without declaring it. `textSample` is their extracted text. */
export function assertNotCiphertext(textSample: string): void {
  const controlCharacterCount = textSample.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
  if (controlCharacterCount > textSample.length * MAX_CONTROL_CHARACTER_RATIO) {
    throw new AppError('drm-protected', 'content documents hold binary data instead of markup');
  }
}
