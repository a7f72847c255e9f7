import ImageOff from 'lucide-react-native/icons/image-off';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AppError } from '../../../core/errors';
import { AppText } from '../../../ui/controls/app-text';
import { Icon } from '../../../ui/controls/icon';
import { comicStrings } from '../../../ui/strings/comics';
import { describeError } from '../../../ui/strings/errors';
import { LanguageContext, useStrings } from '../../../ui/strings/language-context';
import { useTheme } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';

interface PagePlaceholderProps {
  pageIndex: number;
  /** Undefined if the image was unpacked but could not be decoded. */
  error: AppError | undefined;
}

export function PagePlaceholder({ pageIndex, error }: PagePlaceholderProps) {
  const theme = useTheme();
  const strings = useStrings(comicStrings);
  const language = use(LanguageContext);
  const isImageAtFault = error === undefined || error.kind === 'corrupt-file';
  return (
    <View style={[styles.placeholder, { backgroundColor: theme.fill }]}>
      <Icon glyph={ImageOff} color="muted" size={36} />
      <AppText variant="title" style={styles.text}>
        {strings.pageFailed(pageIndex + 1)}
      </AppText>
      <AppText variant="label" color="muted" style={styles.text}>
        {isImageAtFault ? strings.pageFailedHint : describeError(error, language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  text: { maxWidth: 280, textAlign: 'center' },
});
