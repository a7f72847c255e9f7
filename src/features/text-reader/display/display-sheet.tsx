import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SectionHeading } from '../../../ui/controls/section-heading';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { Sheet } from '../../../ui/overlays/sheet';
import { BrightnessRow } from '../../../ui/settings/brightness-row';
import {
  KeepScreenOnRow,
  TapLayoutRow,
  TransitionRow,
  VolumeKeysRow,
} from '../../../ui/settings/page-turn-rows';
import { ThemeSwatches } from '../../../ui/settings/theme-swatches';
import { displayStrings } from '../../../ui/strings/display';
import { useStrings } from '../../../ui/strings/language-context';
import { readerStrings } from '../../../ui/strings/reader';
import { SPACING } from '../../../ui/theme/tokens';
import { BookOnlyRow, ReadingModeRow, TxtRows } from './book-rows';
import { FontPicker } from './font-picker';
import { ResetRow } from './reset-row';
import { TypographySlider } from './typography-slider';
import { usePrefsControl } from './use-prefs-control';

const HEIGHT_FRACTION = 0.5;
/** Keeps two controls in view on a phone in landscape. */
const MIN_HEIGHT = 216;

interface DisplaySheetProps {
  onOpenEncodingPicker: () => void;
  onClose: () => void;
}

/** Leaves half of the page in view and undimmed, so that each change shows at once. */
export function DisplaySheet({ onOpenEncodingPicker, onClose }: DisplaySheetProps) {
  const { displaySettings } = useStrings(readerStrings);
  const strings = useStrings(displayStrings);
  const heightFraction = Math.max(HEIGHT_FRACTION, MIN_HEIGHT / useWindowDimensions().height);
  return (
    <Sheet title={displaySettings} heightFraction={heightFraction} hasScrim={false} onClose={onClose}>
      {(close) => (
        <ScrollView contentContainerStyle={styles.content}>
          <TypographySlider prefKey="size" />
          <LightControls />
          <ReadingModeRow />
          <FontPicker />
          <TypographySlider prefKey="weight" />
          <TypographySlider prefKey="lineSpacing" />
          <TypographySlider prefKey="paragraphSpacing" />
          <TypographySlider prefKey="letterSpacing" />
          <TypographySlider prefKey="margin" />
          <IndentRow />
          <ResetRow />

          <SectionHeading title={strings.bookSection} />
          <TxtRows onOpenEncodingPicker={() => close(onOpenEncodingPicker)} />
          <BookOnlyRow />

          <SectionHeading title={strings.turningSection} />
          <PageTurnControls />
        </ScrollView>
      )}
    </Sheet>
  );
}

function LightControls() {
  const control = usePrefsControl('theme', 'brightness');
  return (
    <>
      <ThemeSwatches {...control} />
      <BrightnessRow {...control} />
    </>
  );
}

function IndentRow() {
  const strings = useStrings(displayStrings);
  const { prefs, onChange } = usePrefsControl('indentFirstLine');
  return (
    <SwitchRow
      label={strings.indentFirstLine}
      value={prefs.indentFirstLine}
      onChange={(indentFirstLine) => onChange({ indentFirstLine })}
    />
  );
}

function PageTurnControls() {
  const control = usePrefsControl('transition', 'volumeKeys', 'tapLayout', 'keepScreenOn');
  return (
    <>
      <TransitionRow {...control} />
      <VolumeKeysRow {...control} />
      <TapLayoutRow {...control} />
      <KeepScreenOnRow {...control} />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
