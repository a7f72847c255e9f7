import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { SYSTEM_FONT_ID } from '../../../core/preferences';
import { listBuiltInFonts } from '../../../library/fonts/built-in-fonts';
import { useServices } from '../../../library/services-context';
import { AppText } from '../../../ui/controls/app-text';
import { Button } from '../../../ui/controls/button';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useFontLoading } from '../../../ui/settings/use-font-loading';
import { fontStrings } from '../../../ui/strings/fonts';
import { useStrings } from '../../../ui/strings/language-context';
import { useTheme } from '../../../ui/theme/theme-context';
import { PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { useSessionState } from '../session/session-context';
import { usePrefsControl } from './use-prefs-control';

/** How much of the list stays in view before the selected font, to show that it scrolls. */
const SELECTED_FONT_INSET = 120;

/** A horizontal list of the usable fonts, each named in its own face. */
export function FontPicker() {
  const { fonts } = useServices();
  const theme = useTheme();
  const strings = useStrings(fontStrings);
  const listRef = useRef<ScrollView>(null);
  const { prefs, onChange } = usePrefsControl('fontId');
  const { options, selectedFontId } = useFontOptions(prefs.fontId);
  const { loadFont, isLoadingFont } = useFontLoading(
    () => fonts.pickFont(),
    (fontId) => onChange({ fontId }),
  );

  function revealOption(x: number) {
    listRef.current?.scrollTo({ x: Math.max(x - SELECTED_FONT_INSET, 0), animated: false });
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText style={styles.title}>{strings.font}</AppText>
        <Button
          variant="plain"
          icon={Plus}
          label={strings.loadFont}
          isDisabled={isLoadingFont}
          onPress={loadFont}
        />
      </View>
      <ScrollView ref={listRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={strings.font} style={styles.list}>
          {options.map(({ id, name, family }) => {
            const isSelected = id === selectedFontId;
            return (
              <Pressable
                key={id}
                role="radio"
                aria-label={name}
                aria-checked={isSelected}
                onPress={() => onChange({ fontId: id })}
                onLayout={(event) => isSelected && revealOption(event.nativeEvent.layout.x)}
                style={({ pressed }) => [
                  styles.option,
                  { backgroundColor: isSelected ? theme.accent : theme.fill },
                  pressed && styles.pressed,
                ]}
              >
                <AppText
                  color={isSelected ? 'onAccent' : 'text'}
                  numberOfLines={1}
                  style={{ fontFamily: family }}
                >
                  {name}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

/** Lists the usable fonts. If `fontId` is not among them, the page shows the system font, so that is selected. */
function useFontOptions(fontId: string) {
  const { platform, fonts } = useServices();
  const { standardFontNames } = useStrings(fontStrings);
  const language = useSessionState((state) => state.book.language);
  const listImportedFonts = useCallback(() => fonts.listImportedFonts(), [fonts]);
  const { value: importedFonts, error } = useAsyncValue(listImportedFonts, fonts.fontsChanged.subscribe);
  if (error) throw error;

  const options = [
    ...listBuiltInFonts(platform.fonts, language).map((font) => ({
      ...font,
      name: font.name === null ? standardFontNames[font.id] : font.name,
    })),
    ...(importedFonts ?? []).flatMap(({ id, name, family }) => (family === null ? [] : { id, name, family })),
  ];
  const isUsable = importedFonts === undefined || options.some((option) => option.id === fontId);
  return { options, selectedFontId: isUsable ? fontId : SYSTEM_FONT_ID };
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.sm, paddingLeft: SPACING.lg, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md, flexDirection: 'row', gap: SPACING.sm },
  option: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: 240,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
