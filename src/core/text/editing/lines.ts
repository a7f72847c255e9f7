export function findLineStart(text: string, offset: number): number {
  return offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
}

/** Returns the offset of the first line feed from `offset`, or the length of `text`. */
export function findLineEnd(text: string, offset: number): number {
  const lineFeedOffset = text.indexOf('\n', offset);
  return lineFeedOffset < 0 ? text.length : lineFeedOffset;
}
