import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent } from 'react';

import type { ExportDestination, FileExporter } from '../../core/ports/file-exchange';
import { MenuSheet } from '../overlays/menu-sheet';
import { exportStrings } from '../strings/exporting';
import { useStrings } from '../strings/language-context';

const DESTINATION_ICONS = { share: Share, save: FolderDown };

interface DestinationMenuProps {
  title: string;
  destinations: FileExporter['destinations'];
  /** Runs after `onClose`. */
  onSelect: (destination: ExportDestination) => void;
  /** Must unmount the menu. */
  onClose: () => void;
}

/** Asks where an exported file goes. With a single destination it selects that one and shows nothing. */
export function DestinationMenu({ title, destinations, onSelect, onClose }: DestinationMenuProps) {
  const strings = useStrings(exportStrings);
  const hasChoice = destinations.length > 1;

  const selectDefault = useEffectEvent(() => {
    onClose();
    onSelect(destinations[0]);
  });
  useEffect(() => {
    if (!hasChoice) selectDefault();
  }, [hasChoice]);

  if (!hasChoice) return null;
  const items = destinations.map((destination) => ({
    label: strings.destinations[destination],
    icon: DESTINATION_ICONS[destination],
    onPress: () => onSelect(destination),
  }));
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
