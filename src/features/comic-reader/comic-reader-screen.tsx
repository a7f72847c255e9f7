import type { ReactNode } from 'react';

import type { ScreenProps } from '../../ui/routes';

export function ComicReaderScreen(_props: ScreenProps<'ComicReader'> & { endOfBookOffer: ReactNode }) {
  return null;
}
