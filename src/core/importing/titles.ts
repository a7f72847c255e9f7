import { countCommonPrefix } from './comparison';

export const MAX_TITLE_LENGTH = 200;

/** An extension has a letter, so that "Volume 1.5" keeps its number. */
const EXTENSION_PATTERN = /\.\d?[a-z][a-z\d]{0,4}$/i;
const WHITE_SPACE_PATTERN = /[\s\0-\x1F]+/g;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;
const PAGE_NUMBER_SUFFIX_PATTERN = /[\s._#([-]*\d*$/;
const MIN_COMMON_TITLE_LENGTH = 2;

/** Returns `text` as a title or a shelf name: one line, in NFC, of bounded length. It may be empty. */
export function normalizeTitle(text: string): string {
  const line = text.normalize('NFC').replace(WHITE_SPACE_PATTERN, ' ').trim();
  return line.slice(0, MAX_TITLE_LENGTH).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
}

export function getFileTitle(fileName: string): string {
  return normalizeTitle(fileName.replace(EXTENSION_PATTERN, '')) || normalizeTitle(fileName);
}

/** Names a comic after what its image files' names share, else after the first of them. */
export function getImageGroupTitle(fileNames: readonly string[]): string {
  const titles = fileNames.map(getFileTitle);
  const [firstTitle = ''] = titles;
  if (titles.length === 1) return firstTitle;
  const prefix = titles.reduce((common, title) => common.slice(0, countCommonPrefix(common, title)));
  const commonTitle = prefix.replace(PAGE_NUMBER_SUFFIX_PATTERN, '');
  return commonTitle.length >= MIN_COMMON_TITLE_LENGTH ? commonTitle : firstTitle;
}

/** A title that differs from the new file's only in its numbers, as "1-300" from "1-350", follows the file. */
export function getUpdatedTitle(title: string, newFileTitle: string): string {
  return title.replace(/\d+/g, '0') === newFileTitle.replace(/\d+/g, '0') ? newFileTitle : title;
}
