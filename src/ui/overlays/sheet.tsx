import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../controls/app-text';
import { IconButton } from '../controls/icon-button';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language-context';
import { EASE_OUT_TIMING } from '../theme/motion';
import { useTheme } from '../theme/theme-context';
import { FLOATING_SHADOW, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { Overlay, type CloseOverlay } from './overlay';

const ENTER_DISTANCE = 80;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** A fixed height, as a fraction of the window. Without it the sheet fits its content. */
  heightFraction?: number;
  /** Pass false to leave the screen behind the sheet undimmed. */
  hasScrim?: boolean;
  /** Content that can overflow must bring its own scroll view. */
  children: ReactNode | ((close: CloseOverlay) => ReactNode);
}

/** A bottom sheet. Dragging its header down closes it. */
export function Sheet({ onClose, hasScrim, ...panelProps }: SheetProps) {
  return (
    <Overlay label={panelProps.title} onClose={onClose} hasScrim={hasScrim}>
      {(close) => <SheetPanel {...panelProps} close={close} />}
    </Overlay>
  );
}

type SheetPanelProps = Omit<SheetProps, 'onClose' | 'hasScrim'> & { close: CloseOverlay };

function SheetPanel({ title, heightFraction, close, children }: SheetPanelProps) {
  const theme = useTheme();
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const translateY = useSharedValue(ENTER_DISTANCE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => translateY.set(withTiming(0, EASE_OUT_TIMING)), [translateY]);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => translateY.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(close);
      else translateY.set(withTiming(0, EASE_OUT_TIMING));
    });

  const frameStyle = {
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const panelStyle = {
    height: heightFraction && heightFraction * windowSize.height,
    paddingBottom: insets.bottom,
    backgroundColor: theme.surface,
  };

  return (
    <View style={[styles.frame, frameStyle]}>
      <Animated.View style={[styles.panel, panelStyle, animatedStyle]}>
        <GestureDetector gesture={drag}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} color="muted" label={strings.close} onPress={close} />
          </View>
        </GestureDetector>
        {typeof children === 'function' ? children(close) : children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  header: {
    minHeight: 56,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
});
