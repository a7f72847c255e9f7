import { useCallback } from 'react';

import { locateEdit, type EditLocation } from '../../../library/editing/edit-location';
import type { PageEdit } from '../../../store/schema/page-edits';
import { Button } from '../../../ui/controls/button';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { editingStrings } from '../../../ui/strings/editing';
import { useStrings } from '../../../ui/strings/language-context';
import { ExcerptRow, PendingExcerptRow } from '../search/excerpt-row';
import { useSessionState } from '../session/session-context';
import { ChangeText } from './change-text';

interface EditRowProps {
  edit: PageEdit;
  onVisit: (location: EditLocation) => void;
  onRevert: (location: EditLocation) => void;
}

export function EditRow({ edit, onVisit, onRevert }: EditRowProps) {
  const strings = useStrings(editingStrings);
  const document = useSessionState((state) => state.document);
  const { value: location, error } = useAsyncValue(
    useCallback(() => locateEdit(document, edit), [document, edit]),
  );
  // A recycled row has its previous location until the new one has loaded.
  if (location?.edit.id !== edit.id) return <PendingExcerptRow error={error} />;

  return (
    <ExcerptRow
      testID="edit-entry"
      sourceOffset={edit.startOffset}
      progress={location.progress}
      onPress={() => onVisit(location)}
      action={<Button variant="plain" label={strings.revert} onPress={() => onRevert(location)} />}
    >
      <ChangeText excerpt={location.excerpt} />
    </ExcerptRow>
  );
}
