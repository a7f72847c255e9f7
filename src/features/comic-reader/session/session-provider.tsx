import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { ComicSession } from '../../../library/comics/comic-session';
import { useServices } from '../../../library/services-context';
import { ErrorScreen } from '../../../ui/screen/error-screen';
import { LoadingView } from '../../../ui/screen/loading-view';
import { commonStrings } from '../../../ui/strings/common';
import { useStrings } from '../../../ui/strings/language-context';
import { ComicSessionContext } from './session-context';

/** Holds a comic open, and renders `children` once it is ready. */
export function ComicSessionProvider({ bookId, children }: { bookId: string; children: ReactNode }) {
  const services = useServices();
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  const [result, setResult] = useState<PromiseSettledResult<ComicSession>>();

  // A layout effect starts the reads before the screen's first frame is drawn.
  useLayoutEffect(() => {
    const opening = Promise.allSettled([ComicSession.open(services, bookId)]);
    void opening.then(([opened]) => setResult(opened));
    return () => {
      void opening.then(async ([opened]) => {
        if (opened.status === 'fulfilled') await opened.value.close();
      });
    };
  }, [services, bookId]);

  if (!result) return <LoadingView />;
  if (result.status === 'rejected') {
    return <ErrorScreen title={strings.bookFailed} error={result.reason} onBack={navigation.goBack} />;
  }
  return <ComicSessionContext value={result.value}>{children}</ComicSessionContext>;
}
