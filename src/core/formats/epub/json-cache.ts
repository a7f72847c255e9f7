/** Stores JSON values that are derived from one book file. Any value may disappear at any time. */
export interface JsonCache {
  /** Resolves with null if there is no value for `key`. */
  readValue<Value>(key: string): Promise<Value | null>;
  writeValue(key: string, value: unknown): Promise<void>;
}
