export interface FontRegistry {
  /** The `fontFamily` of the system's UI font. */
  readonly systemFamily: string;
  /** The `fontFamily` of the system's serif. */
  readonly systemSerifFamily: string;
  /** The `fontFamily` of the system's fixed-width font. */
  readonly systemMonospaceFamily: string;
  /** The `fontFamily` of the Korean serif that ships with the app. */
  readonly bundledSerifFamily: string;
  /** Further families that every device of this platform has. */
  readonly otherSystemFonts: readonly { name: string; family: string }[];
  /** Makes the font file at `uri` available as `family` until the app exits. Rejects with 'invalid-font'. */
  registerFont(family: string, uri: string): Promise<void>;
}
