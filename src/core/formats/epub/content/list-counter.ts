import type { Attributes } from '../container/markup-reader';

const BULLET = '•';

/** Numbers the items of nested lists. */
export class ListCounter {
  /** For each open list, the number of its next item; null for an unordered list. */
  private readonly nextNumbers: (number | null)[] = [];

  beginList(tagName: 'ol' | 'ul', { start }: Attributes): void {
    this.nextNumbers.push(tagName === 'ol' ? (parseInteger(start) ?? 1) : null);
  }

  endList(): void {
    this.nextNumbers.pop();
  }

  /** Returns the marker of the `li` element with `attributes`, and advances the innermost list. */
  takeMarker({ value }: Attributes): string {
    const nextNumber = this.nextNumbers.at(-1);
    if (nextNumber == null) return BULLET;
    const itemNumber = parseInteger(value) ?? nextNumber;
    this.nextNumbers[this.nextNumbers.length - 1] = itemNumber + 1;
    return `${itemNumber}.`;
  }
}

function parseInteger(text = ''): number | null {
  const value = Number.parseInt(text, 10);
  return Number.isSafeInteger(value) ? value : null;
}
