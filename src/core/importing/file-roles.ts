import { isMetadataName } from '../formats/comic/entry-names';
import { getBaseName, getNameKind, type NameKind } from './file-kinds';
import { getFileTitle } from './titles';

/** What a file of a bundle is, judged by its name. A readme or a licence counts as 'metadata'. */
export type FileRole = NameKind | 'hidden';

const NOTE_NAME_PATTERN =
  /^[^a-z가-힣]*(?:read[\s_-]?me.*|info|credits?|licen[cs]e|copying|(?:translator'?s?|release)?[\s_-]?notes?|(?:번역|역자)\s?후기|.*읽어\s?(?:주세요|보세요)|안내문?|공지(?:사항)?|필독|출처)[^a-z\d가-힣]*$/i;
/** A larger text is a book, whatever its name. */
const MAX_NOTE_BYTES = 64 * 1024;

export function getFileRole(path: string, size: number): FileRole {
  // A title that starts with an ellipsis is not a hidden file.
  if (isMetadataName(path) && !getBaseName(path).startsWith('...')) return 'hidden';
  const kind = getNameKind(path);
  const isNote =
    kind === 'text' && size <= MAX_NOTE_BYTES && NOTE_NAME_PATTERN.test(getFileTitle(getBaseName(path)));
  return isNote ? 'metadata' : kind;
}
