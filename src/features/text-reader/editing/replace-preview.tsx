import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReplacementRule } from '../../../core/text/editing/replacement';
import { previewReplacement, type MatchSamples } from '../../../core/text/editing/replacement-preview';
import { SectionHeading } from '../../../ui/controls/section-heading';
import { useStrings } from '../../../ui/strings/language-context';
import { searchStrings } from '../../../ui/strings/search';
import { useTheme } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';
import { ChangeText } from './change-text';

interface ReplacePreviewProps extends ReplacementRule {
  samples: MatchSamples;
}

export const ReplacePreview = memo(function ReplacePreview({ samples, ...rule }: ReplacePreviewProps) {
  const theme = useTheme();
  const strings = useStrings(searchStrings);
  const excerpts = previewReplacement(samples, rule);
  return (
    <>
      <SectionHeading
        title={samples.hasAllMatches ? strings.preview : strings.previewOfFirst(excerpts.length)}
      />
      {excerpts.map((excerpt, index) => (
        <View key={index} testID="replace-preview" style={[styles.row, { borderColor: theme.border }]}>
          <ChangeText excerpt={excerpt} />
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
