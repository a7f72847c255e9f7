/** Directories that macOS and Synology drives add, with a metadata file or thumbnail named after each image. */
const METADATA_DIRECTORY_NAMES = ['__MACOSX', '@eaDir'];
/** Thumbnails that media centres and cameras write. They are images, but not pages. */
const THUMBNAIL_EXTENSIONS = ['tbn', 'thm'];
/** Includes types that the app cannot decode, so that such a page gets a placeholder and leaves no silent gap. */
const IMAGE_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp', 'gif', 'avif', 'bmp', 'heic', 'jxl', 'tif', 'tiff'];

interface EntryPath {
  directoryNames: string[];
  /** The file name without its extension. */
  stem: string;
  /** In lower case, without the dot. */
  extension: string;
}

export function parseEntryName(name: string): EntryPath {
  const directoryNames = name.split('/').filter((segment) => !['', '.', '..'].includes(segment));
  const fileName = directoryNames.pop() ?? '';
  const dotIndex = fileName.lastIndexOf('.');
  if (dotIndex <= 0) return { directoryNames, stem: fileName, extension: '' };
  return {
    directoryNames,
    stem: fileName.slice(0, dotIndex),
    extension: fileName.slice(dotIndex + 1).toLowerCase(),
  };
}

/** Tests whether `name` is that of a hidden file, or of metadata that a system added beside the pages. */
export function isMetadataName(name: string): boolean {
  const { directoryNames, stem, extension } = parseEntryName(name);
  return (
    THUMBNAIL_EXTENSIONS.includes(extension) ||
    [...directoryNames, stem].some(
      (segment) => segment.startsWith('.') || METADATA_DIRECTORY_NAMES.includes(segment),
    )
  );
}

export function hasImageExtension(name: string): boolean {
  return IMAGE_EXTENSIONS.includes(parseEntryName(name).extension);
}
