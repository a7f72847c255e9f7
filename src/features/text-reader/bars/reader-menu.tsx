import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import FilePen from 'lucide-react-native/icons/file-pen';
import Share from 'lucide-react-native/icons/share';

import { MenuSheet } from '../../../ui/overlays/menu-sheet';
import { useStrings } from '../../../ui/strings/language-context';
import { readerStrings } from '../../../ui/strings/reader';
import { useSessionState } from '../session/session-context';

interface ReaderMenuProps {
  onStartAutoScroll: () => void;
  onOpenEdits: () => void;
  onExport: () => void;
  onClose: () => void;
}

export function ReaderMenu({ onStartAutoScroll, onOpenEdits, onExport, onClose }: ReaderMenuProps) {
  const strings = useStrings(readerStrings);
  const title = useSessionState((state) => state.book.title);
  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      items={[
        { label: strings.autoScroll, icon: ChevronsDown, onPress: onStartAutoScroll },
        { label: strings.edits, icon: FilePen, onPress: onOpenEdits },
        { label: strings.exportTxt, icon: Share, onPress: onExport },
      ]}
    />
  );
}
