import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isMisdecodedText } from '../../../core/formats/txt/decoding';
import { AppText } from '../../../ui/controls/app-text';
import { Button } from '../../../ui/controls/button';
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
      <View role="alert" style={styles.content}>
        <AppText variant="label">{strings.bannerMessage}</AppText>
        <Button label={strings.chooseEncoding} onPress={onOpenPicker} />
      </View>
      <IconButton icon={X} color="muted" label={common.dismiss} onPress={() => setIsDismissed(true)} />
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', paddingHorizontal: 0, borderRadius: RADIUS.sheet },
  content: { flexShrink: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
