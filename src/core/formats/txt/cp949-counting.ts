import { CARRIAGE_RETURN, LINE_FEED } from '../../text/characters';
import { findCodeUnit } from './code-units';
import { decodeText } from './decoding';

// Nearly all CP949 text is "regular": ASCII bytes and pairs of high bytes. A state machine over the high bits
// counts such text four bytes at a time, several times faster than decoding it. Other blocks are decoded.

const MIN_BLOCK_BYTES = 4096;
const BYTES_PER_WORD = 4;
const PATTERN_COUNT = 2 ** BYTES_PER_WORD;

// Each state is the start of its row in the tables. A row has one entry for each pattern of high bits.
const EXPECTS_LEAD = 0;
const EXPECTS_TRAIL = PATTERN_COUNT;
const IRREGULAR = 2 * PATTERN_COUNT;

const TRANSITIONS = Array.from({ length: 3 * PATTERN_COUNT }, (_, index) => computeTransition(index));
const NEXT_STATES = Uint8Array.from(TRANSITIONS, ({ state }) => state);
const PAIR_COUNTS = Uint8Array.from(TRANSITIONS, ({ pairCount }) => pairCount);

/** Returns `decodeText(bytes, 'cp949').length`. */
export function countCp949Characters(bytes: Uint8Array): number {
  let count = 0;
  for (let start = 0; start < bytes.length;) {
    const end = Math.min(findCodeUnit(bytes, LINE_FEED, start + MIN_BLOCK_BYTES) + 1, bytes.length);
    const block = bytes.subarray(start, end);
    const pairCount = countHighBytePairs(block);
    count +=
      pairCount === null
        ? decodeText(block, 'cp949').length
        : block.length - pairCount - countCrlfPairs(block);
    start = end;
  }
  return count;
}

/** Returns null if `block` is not regular. */
function countHighBytePairs(block: Uint8Array): number | null {
  if (block.includes(0x80) || block.includes(0xff)) return null;
  // The copy aligns the bytes, and its zero padding makes a final lead byte irregular.
  const wordCount = Math.floor(block.length / BYTES_PER_WORD) + 1;
  const words = new Int32Array(wordCount);
  new Uint8Array(words.buffer).set(block);

  let state = EXPECTS_LEAD;
  let pairCount = 0;
  for (let index = 0; index < wordCount; index += 1) {
    // 256 ≡ 2 (mod 254), so the remainder moves the high bit of byte n of a little-endian word to bit n.
    const tableIndex = state + ((((words[index] as number) >> 7) & 0x01010101) % 254);
    pairCount += PAIR_COUNTS[tableIndex] as number;
    state = NEXT_STATES[tableIndex] as number;
  }
  return state === EXPECTS_LEAD ? pairCount : null;
}

function computeTransition(tableIndex: number): { state: number; pairCount: number } {
  const pattern = tableIndex % PATTERN_COUNT;
  let state = tableIndex - pattern;
  let pairCount = 0;
  for (let bit = 0; bit < BYTES_PER_WORD && state !== IRREGULAR; bit += 1) {
    const isHighByte = (pattern & (1 << bit)) !== 0;
    if (state === EXPECTS_TRAIL) {
      pairCount += 1;
      state = isHighByte ? EXPECTS_LEAD : IRREGULAR;
    } else if (isHighByte) {
      state = EXPECTS_TRAIL;
    }
  }
  return { state, pairCount };
}

function countCrlfPairs(block: Uint8Array): number {
  let count = 0;
  for (
    let index = block.indexOf(CARRIAGE_RETURN);
    index >= 0;
    index = block.indexOf(CARRIAGE_RETURN, index + 1)
  ) {
    if (block[index + 1] === LINE_FEED) count += 1;
  }
  return count;
}
