import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '../../../ui/overlays/dialog';
import { editingStrings } from '../../../ui/strings/editing';
import { useStrings } from '../../../ui/strings/language-context';

/** Asks before the screen is left with unsaved changes: by a button, the back gesture or the hardware key. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const strings = useStrings(editingStrings);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction || !hasUnsavedChanges) return null;
  return (
    <Dialog
      title={strings.discardTitle}
      message={strings.discardMessage}
      cancelLabel={strings.keepEditing}
      actions={[
        { label: strings.discard, variant: 'danger', onPress: () => navigation.dispatch(blockedAction) },
      ]}
      onClose={() => setBlockedAction(null)}
    />
  );
}
