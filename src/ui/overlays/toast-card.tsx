import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../controls/app-text';
import { Button } from '../controls/button';
import { Icon } from '../controls/icon';
import { ProgressBar } from '../controls/progress-bar';
import { useTheme } from '../theme/theme-context';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../theme/tokens';
import type { ToastContent } from './toast-context';

const ICONS = { success: CircleCheck, info: Info, error: CircleAlert };

export function ToastCard({ content, onHide }: { content: ToastContent; onHide: () => void }) {
  const theme = useTheme();
  const { kind, title, message, fraction = 0, action } = content;

  // A progress toast's message changes many times a second, so only its title is announced.
  const announcement = kind === 'progress' || message === undefined ? title : `${title}. ${message}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  function runAction() {
    onHide();
    action?.onPress();
  }

  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[styles.card, { backgroundColor: theme.surface, borderColor: theme.border }]}
    >
      {kind !== 'progress' && <Icon glyph={ICONS[kind]} color={kind === 'error' ? 'danger' : 'accent'} />}
      <View style={[styles.texts, !action && styles.textsWithoutAction]}>
        <AppText variant="label" isBold numberOfLines={4}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="label" color="muted">
            {message}
          </AppText>
        )}
        {kind === 'progress' && (
          <View style={styles.progress}>
            <ProgressBar fraction={fraction} label={title} />
          </View>
        )}
      </View>
      {action && <Button variant="plain" label={action.label} onPress={runAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 480,
    paddingLeft: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.control,
    boxShadow: FLOATING_SHADOW,
  },
  // An action that would squeeze the text below this width moves under it.
  texts: { flex: 1, minWidth: '55%', paddingVertical: SPACING.md },
  textsWithoutAction: { paddingRight: SPACING.lg },
  progress: { marginTop: SPACING.sm },
});
