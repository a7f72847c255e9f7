import { FlashList } from '@shopify/flash-list';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { match } from 'ts-pattern';

import { loadEditList, type EditListEntry } from '../../../library/editing/edit-list';
import type { EditLocation } from '../../../library/editing/edit-location';
import { revertEdit } from '../../../library/editing/reverting';
import { useServices } from '../../../library/services-context';
import { AppText } from '../../../ui/controls/app-text';
import { Button } from '../../../ui/controls/button';
import { SectionHeading } from '../../../ui/controls/section-heading';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { Dialog } from '../../../ui/overlays/dialog';
import { useToast } from '../../../ui/overlays/toast-context';
import type { ScreenProps } from '../../../ui/routes';
import { EmptyState } from '../../../ui/screen/empty-state';
import { ErrorScreen } from '../../../ui/screen/error-screen';
import { Screen } from '../../../ui/screen/screen';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { editingStrings } from '../../../ui/strings/editing';
import { ENCODING_NAMES } from '../../../ui/strings/encoding';
import { useStrings } from '../../../ui/strings/language-context';
import { readerStrings } from '../../../ui/strings/reader';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../ui/theme/tokens';
import { useSession, useSessionState } from '../session/session-context';
import { SessionProvider } from '../session/session-provider';
import { BatchRow } from './batch-row';
import { ChangeText } from './change-text';
import { EditRow } from './edit-row';

const ROWS_PER_LOAD = 200;

export function EditListScreen(props: ScreenProps<'EditList'>) {
  return (
    <SessionProvider bookId={props.route.params.bookId}>
      <EditList {...props} />
    </SessionProvider>
  );
}

function EditList({ navigation, route }: ScreenProps<'EditList'>) {
  const strings = useStrings(editingStrings);
  const reader = useStrings(readerStrings);
  const insets = useSafeAreaInsets();
  const services = useServices();
  const session = useSession();
  const { showToast, showError } = useToast();
  // Every change of the text replaces `book`, which reloads the list.
  const book = useSessionState((state) => state.book);
  const [expandedBatchId, setExpandedBatchId] = useState<string | null>(null);
  const [rowLimit, setRowLimit] = useState(ROWS_PER_LOAD);
  const [revertTarget, setRevertTarget] = useState<EditLocation | null>(null);
  const loadEntries = useCallback(
    () => loadEditList(services.database.orm, book, { expandedBatchId, rowLimit }),
    [services, book, expandedBatchId, rowLimit],
  );
  const { value: entries, error } = useAsyncValue(loadEntries);

  function visitEdit({ range }: EditLocation) {
    session.jumpTo(range.start, range).then(() => navigation.popTo('TextReader', route.params), showError);
  }

  function startRevert({ edit }: EditLocation) {
    revertEdit(services, session, edit).then(
      () => showToast({ kind: 'success', title: strings.reverted }),
      (revertError) => showError(revertError, strings.revertFailed),
    );
  }

  function renderEntry(entry: EditListEntry) {
    return match(entry)
      .with({ kind: 'inactive' }, ({ editCount, encoding }) => (
        <AppText variant="label" color="muted" style={styles.notice}>
          {strings.inactiveEdits(editCount, ENCODING_NAMES[encoding])}
        </AppText>
      ))
      .with({ kind: 'heading' }, ({ group }) => <SectionHeading title={strings.groups[group]} />)
      .with({ kind: 'batch' }, ({ batch, isExpanded }) => (
        <BatchRow
          batch={batch}
          isExpanded={isExpanded}
          onToggle={() => setExpandedBatchId(isExpanded ? null : batch.id)}
        />
      ))
      .with({ kind: 'edit' }, ({ edit }) => (
        // Reverting a typed edit loses the typed text, so it asks first.
        <EditRow
          edit={edit}
          onVisit={visitEdit}
          onRevert={edit.batchId === null ? setRevertTarget : startRevert}
        />
      ))
      .with({ kind: 'more' }, () => (
        <Button
          variant="plain"
          label={strings.showMore}
          onPress={() => setRowLimit(rowLimit + ROWS_PER_LOAD)}
        />
      ))
      .exhaustive();
  }

  if (error) return <ErrorScreen title={strings.listFailed} error={error} onBack={navigation.goBack} />;
  return (
    <Screen>
      <ScreenHeader title={reader.edits} onBack={navigation.goBack} />
      <View style={styles.column}>
        {entries?.length === 0 ? (
          <EmptyState icon={FilePen} title={strings.noEditsTitle} message={strings.noEditsMessage} />
        ) : (
          <FlashList
            data={entries}
            getItemType={(entry) => entry.kind}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
            renderItem={({ item }) => renderEntry(item)}
          />
        )}
      </View>
      {revertTarget && (
        <Dialog
          title={strings.revertTitle}
          actions={[{ label: strings.revert, onPress: () => startRevert(revertTarget) }]}
          onClose={() => setRevertTarget(null)}
        >
          <ChangeText excerpt={revertTarget.excerpt} />
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
