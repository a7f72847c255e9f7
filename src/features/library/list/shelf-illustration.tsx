import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';
import { CLOTH_COLORS, FRAME_COLOR } from '../cards/title-tile';

const SPINE_SIZES = [
  { width: 22, height: 84 },
  { width: 28, height: 100 },
  { width: 18, height: 76 },
  { width: 22, height: 90 },
];

/** Book spines on a shelf. The last one leans against the others. */
export function ShelfIllustration() {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.shelf, { borderColor: theme.border }]}>
      {SPINE_SIZES.map((size, index) => (
        <View
          key={index}
          style={[
            styles.spine,
            size,
            { backgroundColor: CLOTH_COLORS[index] },
            index === SPINE_SIZES.length - 1 && styles.leaning,
          ]}
        >
          <View style={styles.band} />
          <View style={styles.band} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: {
    paddingHorizontal: SPACING.xl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    borderBottomWidth: 3,
  },
  spine: { paddingVertical: 10, justifyContent: 'space-between', borderRadius: 2 },
  band: { height: 5, borderTopWidth: 1, borderBottomWidth: 1, borderColor: FRAME_COLOR },
  leaning: { marginLeft: 18, transformOrigin: 'left bottom', transform: [{ rotate: '-14deg' }] },
});
