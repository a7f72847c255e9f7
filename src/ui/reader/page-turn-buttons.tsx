import { Pressable, StyleSheet, View } from 'react-native';

import type { TurnDirection } from '../../core/tap-zones';
import { useStrings } from '../strings/language-context';
import { readerStrings } from '../strings/reader';

interface PageTurnButtonsProps {
  onTurn: (direction: TurnDirection) => void;
  onToggleBars: () => void;
  isReversed?: boolean;
}

/** Transparent buttons that fill their parent and give screen readers the actions of the tap zones. */
export function PageTurnButtons({ onTurn, onToggleBars, isReversed }: PageTurnButtonsProps) {
  const strings = useStrings(readerStrings);
  return (
    <View style={[StyleSheet.absoluteFill, { flexDirection: isReversed ? 'row-reverse' : 'row' }]}>
      <Pressable
        role="button"
        aria-label={strings.previousPage}
        onPress={() => onTurn(-1)}
        style={styles.button}
      />
      <Pressable role="button" aria-label={strings.toggleBars} onPress={onToggleBars} style={styles.button} />
      <Pressable
        role="button"
        aria-label={strings.nextPage}
        onPress={() => onTurn(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
