import ImageIcon from 'lucide-react-native/icons/image';
import { useCallback, useEffect } from 'react';

import { loadPageDraft } from '../../../library/editing/page-editing';
import { useServices } from '../../../library/services-context';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useToast } from '../../../ui/overlays/toast-context';
import type { ScreenProps } from '../../../ui/routes';
import { EmptyState } from '../../../ui/screen/empty-state';
import { ErrorScreen } from '../../../ui/screen/error-screen';
import { LoadingView } from '../../../ui/screen/loading-view';
import { Screen } from '../../../ui/screen/screen';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { editingStrings } from '../../../ui/strings/editing';
import { useStrings } from '../../../ui/strings/language-context';
import { useSession } from '../session/session-context';
import { SessionProvider } from '../session/session-provider';
import { PageEditor } from './page-editor';

export function EditPageScreen({ navigation, route }: ScreenProps<'EditPage'>) {
  return (
    <SessionProvider bookId={route.params.bookId}>
      <DraftLoader onBack={navigation.goBack} />
    </SessionProvider>
  );
}

function DraftLoader({ onBack }: { onBack: () => void }) {
  const strings = useStrings(editingStrings);
  const { narration } = useServices();
  const session = useSession();
  const { hideToast } = useToast();
  // Reading aloud would turn the page under the editor.
  useEffect(() => {
    if (narration.store.getState().bookId === session.bookId) void narration.pause();
  }, [narration, session]);
  // A toast's Undo would change the text under the editor.
  useEffect(() => hideToast(), [hideToast]);
  const { value: draft, error } = useAsyncValue(useCallback(() => loadPageDraft(session), [session]));

  if (error) return <ErrorScreen title={strings.pageFailed} error={error} onBack={onBack} />;
  if (!draft) return <LoadingView />;
  if (draft.segments.length > 0) return <PageEditor draft={draft} />;
  return (
    <Screen>
      <ScreenHeader title={strings.editPage} onBack={onBack} />
      <EmptyState icon={ImageIcon} title={strings.noTextTitle} message={strings.noTextMessage} />
    </Screen>
  );
}
