import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../ui/controls/icon-button';
import { Overlay } from '../../../ui/overlays/overlay';
import { commonStrings } from '../../../ui/strings/common';
import { useStrings } from '../../../ui/strings/language-context';
import { useTheme } from '../../../ui/theme/theme-context';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { ZoomView } from '../../../ui/zoom/zoom-view';
import { Illustration } from './illustration';
import type { ZoomedImage } from './image-zoom-context';

/** Shows an image over the whole screen. A pinch or a double tap zooms it, and a single tap closes it. */
export function ImageViewer({ image, onClose }: { image: ZoomedImage; onClose: () => void }) {
  const theme = useTheme();
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const scale = Math.min(width / image.size.width, height / image.size.height);
  const contentSize = { width: image.size.width * scale, height: image.size.height * scale };
  const closeButtonStyle = {
    top: insets.top + SPACING.md,
    right: insets.right + SPACING.md,
    backgroundColor: theme.surface,
  };

  return (
    <Overlay label={image.label} onClose={onClose} hasScrim={false}>
      {(close) => (
        <View style={[styles.screen, { backgroundColor: theme.page }]}>
          <ZoomView viewportSize={{ width, height }} contentSize={contentSize} onTap={() => close()}>
            <View style={styles.content}>
              <Illustration {...image} size={contentSize} allowDownscaling={false} />
            </View>
          </ZoomView>
          <View style={[styles.closeButton, closeButtonStyle]}>
            <IconButton icon={X} label={strings.close} onPress={close} />
          </View>
        </View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  closeButton: { position: 'absolute', borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
});
