import type { TextEncoding } from '../../core/book';
import { AppError } from '../../core/errors';
import { isBinaryContent } from '../../core/formats/txt/binary-detection';
import { decodeText } from '../../core/formats/txt/decoding';
import { detectSampleEncoding } from '../../core/formats/txt/encoding-detection';
import { readFileSamples } from '../../core/formats/txt/file-samples';
import type { ByteSource } from '../../core/ports/files';
import { measureJoinProfile } from '../../core/text/joining/join-profile';
import { detectLanguage } from '../../core/text/language';
import type { LibraryContext } from '../context';
import type { AnalysisOptions, BookAnalysis } from './book-analysis';

/** Reads only samples of `file`, so the cost does not depend on its size. */
export async function analyzeTxtBook(
  context: LibraryContext,
  file: ByteSource,
  { checkpoint }: AnalysisOptions,
): Promise<BookAnalysis> {
  const samples = await readFileSamples(file);
  const encoding = detectSampleEncoding(samples);
  await checkpoint();

  const sampleTexts = samples.map((sample) => decodeText(sample, encoding));
  if (sampleTexts.every((text) => text.trim() === '')) {
    throw new AppError('empty-file', 'file has no characters but white space');
  }
  if (isBinaryContent(samples[0] ?? new Uint8Array(), sampleTexts.join('\n'))) {
    throw new AppError('unsupported-format', 'file has binary content');
  }
  await checkpoint();

  return {
    title: null,
    fields: {
      ...deriveEncodingFields(context, sampleTexts, encoding),
      format: 'txt',
      readingMode: context.preferences.store.getState().app.defaultReadingMode,
      lastLocator: 'offset:0',
      locatorEncoding: encoding,
    },
  };
}

/** Returns the fields of a TXT book that depend on its encoding. `sampleTexts` are decoded in `encoding`. */
export function deriveEncodingFields(
  { platform }: LibraryContext,
  sampleTexts: readonly string[],
  encoding: TextEncoding,
) {
  const deviceLanguage = platform.deviceSettings
    .getLanguages()
    .find((code) => code === 'ko' || code === 'en');
  const joinProfile = measureJoinProfile(sampleTexts);
  return {
    encoding,
    language: detectLanguage(sampleTexts.join('\n'), deviceLanguage),
    joinProfile,
    joinLines: joinProfile.wrap !== null,
  };
}
