import { customAlphabet } from 'nanoid/non-secure';

/** Creates a record id. Lower case only, because ids name directories on case-insensitive file systems. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
