import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../ui/controls/app-text';
import { IconButton } from '../../../ui/controls/icon-button';
import { Slider } from '../../../ui/controls/slider';
import { useStrings } from '../../../ui/strings/language-context';
import { searchStrings } from '../../../ui/strings/search';
import { useTheme } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';

interface ResultPagerProps {
  pageIndex: number;
  pageCount: number;
  /** The numbers of the matches on the page. */
  rangeText: string;
  onChange: (pageIndex: number) => void;
}

export function ResultPager({ pageIndex, pageCount, rangeText, onChange }: ResultPagerProps) {
  const theme = useTheme();
  const strings = useStrings(searchStrings);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { borderColor: theme.border, paddingBottom: insets.bottom }]}>
      <AppText variant="caption" color="muted" style={styles.range}>
        {rangeText}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          label={strings.previousResults}
          isDisabled={pageIndex === 0}
          onPress={() => onChange(pageIndex - 1)}
        />
        <View style={styles.slider}>
          <Slider
            label={strings.resultPages}
            range={{ min: 0, max: pageCount - 1, step: 1 }}
            value={pageIndex}
            valueText={rangeText}
            onChange={onChange}
          />
        </View>
        <IconButton
          icon={ChevronRight}
          label={strings.nextResults}
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => onChange(pageIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
  range: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
});
