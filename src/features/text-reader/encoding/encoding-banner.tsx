import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isMisdecodedText } from '../../../core/formats/txt/decoding';
import { AppText } from '../../../ui/controls/app-text';
import { Button } from '../../../ui/controls/button';
import { Icon } from '../../../ui/controls/icon';
import { IconButton } from '../../../ui/controls/icon-button';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { FloatingPill } from '../../../ui/reader/floating-pill';
import { commonStrings } from '../../../ui/strings/common';
import { encodingStrings } from '../../../ui/strings/encoding';
import { useStrings } from '../../../ui/strings/language-context';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useSessionState } from '../session/session-context';

interface EncodingBannerProps {
  onOpenPicker: () => void;
}

/** Suggests the encoding picker while the section being read has many replacement characters. */
export function EncodingBanner({ onOpenPicker }: EncodingBannerProps) {
  const encoding = useSessionState((state) => state.book.encoding);
  // The key makes a dismissal last only until the encoding changes.
  return encoding && <DismissibleBanner key={encoding} onOpenPicker={onOpenPicker} />;
}

function DismissibleBanner({ onOpenPicker }: EncodingBannerProps) {
  const strings = useStrings(encodingStrings);
  const common = useStrings(commonStrings);
  const document = useSessionState((state) => state.document);
  const sectionIndex = useSessionState((state) => state.anchor.sectionIndex);
  const [isDismissed, setIsDismissed] = useState(false);
  // The page itself reports a section that fails to load.
  const { value: isMisdecoded } = useAsyncValue(
    useCallback(
      async () => isMisdecodedText((await document.loadSection(sectionIndex)).text),
      [document, sectionIndex],
    ),
  );

  if (!isMisdecoded || isDismissed) return null;
  return (
    <FloatingPill style={styles.banner}>
      <View style={styles.header}>
        <Icon glyph={TriangleAlert} color="danger" size={18} />
        <AppText role="alert" variant="label" style={styles.message}>
          {strings.bannerMessage}
        </AppText>
        <IconButton icon={X} color="muted" label={common.dismiss} onPress={() => setIsDismissed(true)} />
      </View>
      <Button label={strings.chooseEncoding} onPress={onOpenPicker} style={styles.button} />
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  banner: { width: 340, flexDirection: 'column', alignItems: 'stretch', borderRadius: RADIUS.sheet },
  header: { paddingLeft: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
  button: { marginHorizontal: SPACING.sm, marginBottom: SPACING.md },
});
