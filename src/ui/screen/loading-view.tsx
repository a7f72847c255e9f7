import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language-context';
import { useTheme } from '../theme/theme-context';

/** A spinner that appeared for less than this would read as a flicker. */
const SPINNER_DELAY_MS = 300;

export function LoadingView() {
  const theme = useTheme();
  const strings = useStrings(commonStrings);
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timerId = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timerId);
  }, []);

  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator aria-label={strings.loading} color={theme.accent} size="large" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
