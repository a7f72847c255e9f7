import { ScrollView, StyleSheet, Text } from 'react-native';

import type { Paragraph } from '../../../core/text/paragraph';
import { AppText } from '../../../ui/controls/app-text';
import { Button } from '../../../ui/controls/button';
import { Sheet } from '../../../ui/overlays/sheet';
import { useStrings } from '../../../ui/strings/language-context';
import { richContentStrings } from '../../../ui/strings/rich-content';
import { SPACING } from '../../../ui/theme/tokens';

interface NoteSheetProps {
  paragraphs: readonly Paragraph[];
  onJumpToNote: () => void;
  onClose: () => void;
}

/** Shows a footnote or an endnote without leaving the page. */
export function NoteSheet({ paragraphs, onJumpToNote, onClose }: NoteSheetProps) {
  const strings = useStrings(richContentStrings);
  return (
    <Sheet title={strings.note} onClose={onClose}>
      {(close) => (
        <>
          <ScrollView tabIndex={0} contentContainerStyle={styles.note}>
            {paragraphs.map((paragraph) => (
              <NoteParagraph key={`${paragraph.sectionIndex}:${paragraph.start}`} paragraph={paragraph} />
            ))}
          </ScrollView>
          <Button
            variant="secondary"
            label={strings.goToNote}
            onPress={() => close(onJumpToNote)}
            style={styles.button}
          />
        </>
      )}
    </Sheet>
  );
}

function NoteParagraph({ paragraph: { text, spans } }: { paragraph: Paragraph }) {
  return (
    <AppText style={styles.paragraph}>
      {spans.flatMap(({ start, end, format }, index) => [
        text.slice(spans[index - 1]?.end ?? 0, start),
        <Text key={start} style={[format.isBold && styles.bold, format.isItalic && styles.italic]}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(spans.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  paragraph: { lineHeight: 26 },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  button: { margin: SPACING.lg },
});
