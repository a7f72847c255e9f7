import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BookFormat } from '../core/book';

export type RouteParams = {
  Library: undefined;
  Settings: undefined;
  TextReader: { bookId: string };
  ComicReader: { bookId: string };
  Search: { bookId: string };
  EditPage: { bookId: string };
  EditList: { bookId: string };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function getReaderRouteName(format: BookFormat): 'TextReader' | 'ComicReader' {
  return format === 'comic' ? 'ComicReader' : 'TextReader';
}
