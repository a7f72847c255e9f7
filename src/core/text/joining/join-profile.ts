/** How the lines of a TXT file are laid out. Measured once, from samples, and stored with the book. */
export interface JoinProfile {
  medianLineLength: number;
}
