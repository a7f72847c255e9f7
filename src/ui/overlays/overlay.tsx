import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SCRIM_COLOR } from '../theme/tokens';
import { OverlayQueueProvider, useIsFirstOverlay } from './overlay-queue';
import { ToastHost } from './toast-host';

/** Closes the overlay, and runs `action` once another modal or a system sheet can be presented. */
export type CloseOverlay = (action?: () => void) => void;

interface OverlayProps {
  label: string;
  /** Must unmount the overlay. */
  onClose: () => void;
  hasScrim?: boolean;
  ignoresBackdropPress?: boolean;
  children: (close: CloseOverlay) => ReactNode;
}

/** The modal layer under sheets and dialogs. It shows from when earlier overlays have closed until it unmounts. */
export function Overlay({ label, onClose, hasScrim = true, ignoresBackdropPress, children }: OverlayProps) {
  const [dismissal, setDismissal] = useState<{ action?: () => void } | null>(null);
  const isFirstOverlay = useIsFirstOverlay();
  if (!isFirstOverlay) return null;

  function finishClosing(action?: () => void) {
    onClose();
    action?.();
  }

  // UIKit drops a presentation that starts while another view controller is still being dismissed.
  const close: CloseOverlay = Platform.OS === 'ios' ? (action) => setDismissal({ action }) : finishClosing;

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      visible={dismissal === null}
      onDismiss={dismissal ? () => finishClosing(dismissal.action) : undefined}
      onRequestClose={() => close()}
    >
      <GestureHandlerRootView>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={ignoresBackdropPress ? undefined : () => close()}
          style={[StyleSheet.absoluteFill, hasScrim && styles.scrim]}
        />
        <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={() => close()} style={styles.content}>
          <OverlayQueueProvider>{children(close)}</OverlayQueueProvider>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM_COLOR },
  content: { flex: 1, pointerEvents: 'box-none' },
});
