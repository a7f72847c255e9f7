import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../controls/app-text';
import { Button } from '../controls/button';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language-context';
import { useTheme } from '../theme/theme-context';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../theme/tokens';
import { Overlay, type CloseOverlay } from './overlay';

export interface DialogAction {
  label: string;
  /** Runs after the dialog has closed. */
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  isDisabled?: boolean;
}

interface DialogProps {
  title: string;
  message?: string;
  /** They follow the cancel button. */
  actions: readonly DialogAction[];
  cancelLabel?: string;
  /** Set it where a stray touch must not cancel a long task. */
  ignoresBackdropPress?: boolean;
  /** Called on cancel, and before an action's `onPress`. Must unmount the dialog. */
  onClose: () => void;
  children?: ReactNode | ((close: CloseOverlay) => ReactNode);
}

export function Dialog({
  title,
  message,
  actions,
  cancelLabel,
  ignoresBackdropPress,
  onClose,
  children,
}: DialogProps) {
  const theme = useTheme();
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const isStacked = actions.length > 1;
  const buttonStyle = !isStacked && styles.rowButton;
  return (
    <Overlay label={title} ignoresBackdropPress={ignoresBackdropPress} onClose={onClose}>
      {(close) => (
        <View style={[styles.frame, { marginTop: insets.top }]}>
          <View style={[styles.panel, { backgroundColor: theme.surface }]}>
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message !== undefined && <AppText color="muted">{message}</AppText>}
              {typeof children === 'function' ? children(close) : children}
              <View style={[styles.buttons, isStacked ? styles.buttonColumn : styles.buttonRow]}>
                <Button
                  variant="secondary"
                  label={cancelLabel ?? strings.cancel}
                  onPress={close}
                  style={buttonStyle}
                />
                {actions.map((action) => (
                  <Button
                    key={action.label}
                    {...action}
                    onPress={() => close(action.onPress)}
                    style={buttonStyle}
                  />
                ))}
              </View>
            </ScrollView>
          </View>
        </View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  content: { padding: SPACING.xl, gap: SPACING.md },
  buttons: { marginTop: SPACING.sm, gap: SPACING.sm },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
  buttonColumn: { flexDirection: 'column-reverse' },
  rowButton: { flexGrow: 1, minWidth: '40%' },
});
