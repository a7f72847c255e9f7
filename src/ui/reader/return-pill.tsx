import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { Button } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language-context';
import { readerStrings } from '../strings/reader';
import { FloatingPill } from './floating-pill';

interface ReturnPillProps {
  /** Names the position before the jump, such as "12%". */
  positionLabel: string;
  /** Shows only the icon, which leaves room for another pill in the row. */
  isCompact?: boolean;
  onReturn: () => void;
  onDismiss: () => void;
}

export function ReturnPill({ positionLabel, isCompact, onReturn, onDismiss }: ReturnPillProps) {
  const strings = useStrings(readerStrings);
  const common = useStrings(commonStrings);
  const label = strings.returnTo(positionLabel);
  if (isCompact) {
    return (
      <FloatingPill>
        <IconButton icon={Undo2} color="accent" label={label} onPress={onReturn} />
      </FloatingPill>
    );
  }
  return (
    <FloatingPill>
      <Button variant="plain" icon={Undo2} label={label} onPress={onReturn} style={styles.button} />
      <IconButton icon={X} color="muted" label={common.dismiss} onPress={onDismiss} />
    </FloatingPill>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1, paddingRight: 0 } });
