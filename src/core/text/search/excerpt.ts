import { isLowSurrogate } from '../characters';
import { OBJECT_PLACEHOLDER } from '../formatting';
import type { OffsetRange } from '../positions';

const CONTEXT_LENGTH = 20;
/** The context grows by up to this much to end between words. */
const MAX_CONTEXT_EXTENSION = 8;
const ELLIPSIS = '…';

/** A range of text with about 40 characters around it, on one line. */
export interface Excerpt {
  before: string;
  text: string;
  after: string;
}

export function createExcerpt(text: string, { start, end }: OffsetRange): Excerpt {
  const contextStart = findContextEdge(text, Math.max(start - CONTEXT_LENGTH, 0), -1);
  const contextEnd = findContextEdge(text, Math.min(end + CONTEXT_LENGTH, text.length), 1);
  return {
    before: (contextStart > 0 ? ELLIPSIS : '') + toSingleLine(text.slice(contextStart, start)).trimStart(),
    text: toSingleLine(text.slice(start, end)),
    after: toSingleLine(text.slice(end, contextEnd)).trimEnd() + (contextEnd < text.length ? ELLIPSIS : ''),
  };
}

function findContextEdge(text: string, offset: number, direction: -1 | 1): number {
  for (let distance = 0; distance <= MAX_CONTEXT_EXTENSION; distance += 1) {
    const edge = offset + direction * distance;
    if (edge === 0 || edge === text.length || text[edge] === ' ' || text[edge] === '\n') return edge;
  }
  return isLowSurrogate(text.charCodeAt(offset)) ? offset + direction : offset;
}

function toSingleLine(text: string): string {
  return text.replaceAll(OBJECT_PLACEHOLDER, '').replace(/\s+/g, ' ');
}
