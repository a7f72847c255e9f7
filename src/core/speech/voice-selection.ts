import type { BookLanguage } from '../book';
import type { Voice } from '../ports/speech';

/** Returns the voices that can read a book in `language`. For 'other', any voice might. */
export function filterVoicesForBook(voices: readonly Voice[], language: BookLanguage): Voice[] {
  return voices.filter((voice) => language === 'other' || getVoiceLanguage(voice) === language);
}

/**
 * Returns the remembered voice if it suits the book, else the book's default voice, for which `deviceLanguages`
 * break the tie when the book's language is unknown. Returns undefined if no voice suits the book.
 */
export function selectVoice(
  voices: readonly Voice[],
  bookLanguage: BookLanguage,
  rememberedVoiceId: string | null,
  deviceLanguages: readonly string[],
): Voice | undefined {
  const suitableVoices = filterVoicesForBook(voices, bookLanguage);
  const [deviceVoice] = deviceLanguages.flatMap((language) =>
    suitableVoices.filter((voice) => getVoiceLanguage(voice) === language),
  );
  return suitableVoices.find(({ id }) => id === rememberedVoiceId) ?? deviceVoice ?? suitableVoices[0];
}

function getVoiceLanguage({ languageTag }: Voice): string {
  return languageTag.replace(/[-_].*/, '').toLowerCase();
}
