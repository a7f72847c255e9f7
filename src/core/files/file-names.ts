/** At four UTF-8 bytes each, this leaves room for an extension within the usual limit of 255 bytes. */
const MAX_CODE_POINT_COUNT = 60;
const FALLBACK_NAME = 'book';

const FORBIDDEN_CHARACTERS = /[\u0000-\u001F\u007F"*/:<>?\\|]/g;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Converts `title` to a file name, without an extension, that is valid on phones, memory cards and PCs. */
export function toSafeFileName(title: string): string {
  const cleanTitle = title.replace(FORBIDDEN_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const name = [...cleanTitle].slice(0, MAX_CODE_POINT_COUNT).join('').replace(OUTER_DOTS_AND_SPACES, '');
  if (name === '') return FALLBACK_NAME;
  return WINDOWS_DEVICE_NAME.test(name) ? `${name}_` : name;
}
