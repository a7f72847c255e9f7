import Check from 'lucide-react-native/icons/check';
import { Pressable, StyleSheet, View } from 'react-native';

import type { TextEncoding } from '../../../core/book';
import { AppText } from '../../../ui/controls/app-text';
import { Icon } from '../../../ui/controls/icon';
import { ENCODING_NAMES, encodingStrings } from '../../../ui/strings/encoding';
import { useStrings } from '../../../ui/strings/language-context';
import { useTheme } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';

/** Keeps the row's height while the preview loads. */
const NO_BREAK_SPACE = '\u00A0';

interface EncodingOptionProps {
  encoding: TextEncoding;
  preview: string | undefined;
  isChecked: boolean;
  onPress: () => void;
}

export function EncodingOption({ encoding, preview, isChecked, onPress }: EncodingOptionProps) {
  const theme = useTheme();
  const description = useStrings(encodingStrings).descriptions[encoding];
  return (
    <Pressable
      role="radio"
      aria-label={ENCODING_NAMES[encoding]}
      aria-checked={isChecked}
      accessibilityHint={`${description}. ${preview ?? ''}`}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        { borderColor: theme.border },
        pressed && { backgroundColor: theme.fill },
      ]}
    >
      <View style={styles.texts}>
        <View style={styles.names}>
          <AppText variant="label" color={isChecked ? 'accent' : 'text'} isBold>
            {ENCODING_NAMES[encoding]}
          </AppText>
          <AppText variant="label" color="muted">
            {description}
          </AppText>
        </View>
        <AppText numberOfLines={1}>{preview || NO_BREAK_SPACE}</AppText>
      </View>
      {isChecked && <Icon glyph={Check} color="accent" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1, gap: 2 },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
