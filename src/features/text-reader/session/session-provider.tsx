import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import type { TextSession } from '../../../library/reading/text-session';
import { useServices } from '../../../library/services-context';
import { ErrorScreen } from '../../../ui/screen/error-screen';
import { LoadingView } from '../../../ui/screen/loading-view';
import { commonStrings } from '../../../ui/strings/common';
import { useStrings } from '../../../ui/strings/language-context';
import { SessionContext } from './session-context';

/** Holds the book's session open for a screen, and renders `children` once it is ready. */
export function SessionProvider({ bookId, children }: { bookId: string; children: ReactNode }) {
  const { textSessions } = useServices();
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  const [result, setResult] = useState<{ session?: TextSession; error?: unknown }>({});

  // A layout effect starts the reads before the screen's first frame is drawn.
  useLayoutEffect(() => {
    const lease = textSessions.acquireSession(bookId);
    lease.session.then(
      (session) => setResult({ session }),
      (error) => setResult({ error }),
    );
    return lease.release;
  }, [textSessions, bookId]);

  if (result.error)
    return <ErrorScreen title={strings.bookFailed} error={result.error} onBack={navigation.goBack} />;
  if (!result.session) return <LoadingView />;
  return <SessionContext value={result.session}>{children}</SessionContext>;
}
