import { useState } from 'react';

import { MAX_TITLE_LENGTH, normalizeTitle } from '../../../core/importing/titles';
import { TextField } from '../../../ui/controls/text-field';
import { Dialog } from '../../../ui/overlays/dialog';
import { commonStrings } from '../../../ui/strings/common';
import { useStrings } from '../../../ui/strings/language-context';

interface NameDialogProps {
  title: string;
  fieldLabel: string;
  initialName?: string;
  /** Receives a name that is not blank. */
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameDialog({ title, fieldLabel, initialName = '', onSave, onClose }: NameDialogProps) {
  const strings = useStrings(commonStrings);
  const [name, setName] = useState(initialName);
  const isBlank = normalizeTitle(name) === '';
  const saveName = () => onSave(name);
  return (
    <Dialog
      title={title}
      actions={[{ label: strings.save, isDisabled: isBlank, onPress: saveName }]}
      onClose={onClose}
    >
      {(close) => (
        <TextField
          label={fieldLabel}
          value={name}
          onChangeText={setName}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={isBlank ? undefined : () => close(saveName)}
        />
      )}
    </Dialog>
  );
}
