import { useEffect } from 'react';

import type { UpdateChoice, UpdateOffer } from '../../../library/importing/import-listener';
import { AppText } from '../../../ui/controls/app-text';
import { Dialog } from '../../../ui/overlays/dialog';
import { importStrings } from '../../../ui/strings/importing';
import { useStrings } from '../../../ui/strings/language-context';

interface UpdateDialogProps {
  offer: UpdateOffer;
  /** May be called more than once. The first call holds the user's choice. */
  onChoose: (choice: UpdateChoice) => void;
  onClose: () => void;
}

export function UpdateDialog({ offer, onChoose, onClose }: UpdateDialogProps) {
  const strings = useStrings(importStrings);

  // The import waits for a choice, so closing the dialog in any other way skips the file.
  useEffect(() => () => onChoose('skip'), [onChoose]);

  return (
    <Dialog
      title={strings.updateTitle(offer.bookTitle)}
      message={strings.updateMessage(offer.fileName)}
      cancelLabel={strings.skip}
      actions={[
        { label: strings.addAsNew, variant: 'secondary', onPress: () => onChoose('add') },
        { label: strings.update, onPress: () => onChoose('update') },
      ]}
      onClose={onClose}
    >
      {offer.lostEditCount > 0 && <AppText color="danger">{strings.lostEdits(offer.lostEditCount)}</AppText>}
    </Dialog>
  );
}
