import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../controls/app-text';
import { IconButton } from '../controls/icon-button';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language-context';
import { SPACING } from '../theme/tokens';

interface ScreenHeaderProps {
  title?: string;
  onBack: () => void;
  /** Controls after the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps) {
  const strings = useStrings(commonStrings);
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={strings.back} onPress={onBack} />
      {title !== undefined && (
        <AppText role="heading" aria-level={1} variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: SPACING.xs, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginRight: SPACING.sm },
});
