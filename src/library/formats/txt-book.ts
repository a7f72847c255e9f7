import { AppError } from '../../core/errors';
import { isBinaryContent } from '../../core/formats/txt/binary-detection';
import { decodeText } from '../../core/formats/txt/decoding';
import { detectSampleEncoding } from '../../core/formats/txt/encoding-detection';
import { readFileSamples } from '../../core/formats/txt/file-samples';
import type { ByteSource } from '../../core/ports/files';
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

  const sampleText = samples.map((sample) => decodeText(sample, encoding)).join('\n');
  if (sampleText.trim() === '') throw new AppError('empty-file', 'file has no characters but white space');
  if (isBinaryContent(samples[0] ?? new Uint8Array(), sampleText)) {
    throw new AppError('unsupported-format', 'file has binary content');
  }
  return {
    title: null,
    fields: {
      format: 'txt',
      encoding,
      locatorEncoding: encoding,
      language: detectLanguage(sampleText),
      readingMode: context.preferences.store.getState().app.defaultReadingMode,
      lastLocator: 'offset:0',
    },
  };
}
