/** Stores JSON values and bytes that are derived from one book file. Any entry may disappear at any time. */
export interface DerivedCache {
  /** Resolves with null if there is no value for `key`. */
  readValue<Value>(key: string): Promise<Value | null>;
  writeValue(key: string, value: unknown): Promise<void>;
  /** Resolves with null if there are no bytes for `key`. After a power failure they may be truncated. */
  readBytes(key: string): Promise<Uint8Array | null>;
  writeBytes(key: string, bytes: Uint8Array): Promise<void>;
}
