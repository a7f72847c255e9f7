import { CARRIAGE_RETURN, LINE_FEED } from '../../text/characters';
import { findCodeUnit } from './code-units';
import { decodeText } from './decoding';

// Nearly all CP949 text is "regular": ASCII bytes and pairs of high bytes. A state machine over the high bits
// counts such text eight bytes at a time, several times faster than decoding it. Other blocks are decoded.

const MIN_BLOCK_BYTES = 4096;
const GROUP_BYTES = 8;
/** Gives each of the 256 patterns of high bits in a group its own remainder. See `hashHighBits`. */
const HASH_MODULUS = 258;

// Each state is the start of its row in the table. A row has one entry for each hash.
const EXPECTS_LEAD = 0;
const EXPECTS_TRAIL = HASH_MODULUS;
const IRREGULAR = 2 * HASH_MODULUS;

/** Each entry is the next state times 8, plus the number of pairs that end in the group. */
let transitionTable: Uint16Array | undefined;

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
  const paddedBlock = new Uint8Array(GROUP_BYTES * (Math.floor(block.length / GROUP_BYTES) + 1));
  paddedBlock.set(block);
  const words = new Int32Array(paddedBlock.buffer);
  const wordCount = words.length;

  const transitions = (transitionTable ??= buildTransitionTable());
  const modulus = HASH_MODULUS;
  let transition = EXPECTS_LEAD;
  let pairCount = 0;
  for (let index = 0; index < wordCount; index += 2) {
    // This is `hashHighBits`, inlined because a call would double the time without a JIT.
    const hash =
      ((((words[index] as number) >> 7) & 0x01010101) | (((words[index + 1] as number) >> 3) & 0x10101010)) %
      modulus;
    transition = transitions[(transition >> 3) + hash] as number;
    pairCount += transition & 7;
  }
  return transition >> 3 === EXPECTS_LEAD ? pairCount : null;
}

function hashHighBits(group: Uint8Array): number {
  const [firstWord = 0, secondWord = 0] = new Int32Array(group.buffer);
  return (((firstWord >> 7) & 0x01010101) | ((secondWord >> 3) & 0x10101010)) % HASH_MODULUS;
}

function buildTransitionTable(): Uint16Array {
  const transitions = new Uint16Array(3 * HASH_MODULUS).fill(IRREGULAR << 3);
  for (let pattern = 0; pattern < 2 ** GROUP_BYTES; pattern += 1) {
    const group = new Uint8Array(GROUP_BYTES).map((_, index) => (pattern & (1 << index) ? 0x80 : 0));
    for (const initialState of [EXPECTS_LEAD, EXPECTS_TRAIL]) {
      let state = initialState;
      let pairCount = 0;
      for (const byte of group) {
        if (state === EXPECTS_TRAIL) pairCount += 1;
        state = getNextState(state, byte >= 0x80);
      }
      transitions[initialState + hashHighBits(group)] = (state << 3) | pairCount;
    }
  }
  return transitions;
}

function getNextState(state: number, isHighByte: boolean): number {
  if (state === EXPECTS_LEAD) return isHighByte ? EXPECTS_TRAIL : EXPECTS_LEAD;
  return state === EXPECTS_TRAIL && isHighByte ? EXPECTS_LEAD : IRREGULAR;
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
