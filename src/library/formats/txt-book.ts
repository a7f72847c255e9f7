import { decodeText } from '../../core/formats/txt/decoding';
import type { ByteSource } from '../../core/ports/files';
import type { LibraryContext } from '../context';
import type { AnalysisOptions, BookAnalysis } from './book-analysis';

export async function analyzeTxtBook(
  context: LibraryContext,
  file: ByteSource,
  _options: AnalysisOptions,
): Promise<BookAnalysis> {
  const sample = await file.readBytes(0, 4096);
  const encoding = decodeText(sample, 'utf-8').slice(0, -1).includes('\uFFFD') ? 'cp949' : 'utf-8';
  return {
    title: null,
    fields: {
      format: 'txt',
      encoding,
      locatorEncoding: encoding,
      language: /[가-힣]/.test(decodeText(sample, encoding)) ? 'ko' : 'en',
      readingMode: context.preferences.store.getState().app.defaultReadingMode,
      lastLocator: 'offset:0',
    },
  };
}
