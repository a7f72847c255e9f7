export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Resolves after pending input and rendering had a turn. Must resolve while JavaScript timers are suspended. */
  yieldToEventLoop(): Promise<void>;
}
