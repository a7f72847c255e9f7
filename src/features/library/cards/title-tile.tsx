import { str as computeCrc32 } from 'crc-32';
import { StyleSheet, Text, View } from 'react-native';

import { clamp } from '../../../core/math';
import { createNaturalSortKey, getSeriesKey } from '../../../core/natural-order';
import { useServices } from '../../../library/services-context';

/** Each has a contrast of at least 6:1 with FOIL_COLOR. */
export const CLOTH_COLORS = [
  '#6E2430',
  '#1F3A5F',
  '#24503F',
  '#7A3E1D',
  '#4A2F5E',
  '#1D5159',
  '#565222',
  '#3A3F4A',
  '#682A4C',
  '#33397A',
  '#573A2B',
];
const FOIL_COLOR = '#F3E7C9';
export const FRAME_COLOR = 'rgba(243, 231, 201, 0.4)';
/** A narrower tile has room for the title's first letter only. */
const MIN_TITLED_WIDTH = 72;
const MAX_TITLE_LINE_COUNT = 6;
/** Hangul and the CJK scripts lie above this code point. */
const FIRST_WIDE_CHARACTER = '\u1100';
// These are relative to the tile's width.
const TITLE_WIDTH = 0.68;
const TITLE_AREA = 0.22;
const MIN_TITLE_SCALE = 0.105;
const MAX_TITLE_SCALE = 0.18;
const INITIAL_SCALE = 0.4;

/** A cover for a book without a picture: a cloth binding. The volumes of a series get the same colour. */
export function TitleTile({ title, width }: { title: string; width: number }) {
  const { fonts, lineMeasurer } = useServices().platform;
  const hasFullTitle = width >= MIN_TITLED_WIDTH;
  const fontSize = Math.floor(width * (hasFullTitle ? getTitleScale(title) : INITIAL_SCALE));
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: getClothColor(title) }]}>
      <View style={styles.spine} />
      <View style={styles.frame}>
        <Text
          allowFontScaling={false}
          numberOfLines={MAX_TITLE_LINE_COUNT}
          lineBreakStrategyIOS="hangul-word"
          style={[
            styles.title,
            { fontFamily: fonts.bundledSerifFamily, fontSize, lineHeight: fontSize * 1.3 },
          ]}
        >
          {hasFullTitle ? lineMeasurer.prepareRunTexts([joinNumberRanges(title)])[0] : getInitial(title)}
        </Text>
        {hasFullTitle && <View style={styles.ornament} />}
      </View>
    </View>
  );
}

function getClothColor(title: string): string | undefined {
  const seed = getSeriesKey(createNaturalSortKey(title)) || title;
  return CLOTH_COLORS[Math.abs(computeCrc32(seed)) % CLOTH_COLORS.length];
}

/** Returns the font size as a fraction of the tile's width: smaller for a long title or a long word. */
function getTitleScale(title: string): number {
  const longestWordWidth = Math.max(...title.split(' ').map(estimateWidthInEm));
  const scaleForArea = Math.sqrt(TITLE_AREA / estimateWidthInEm(title));
  return clamp(Math.min(scaleForArea, TITLE_WIDTH / longestWordWidth), MIN_TITLE_SCALE, MAX_TITLE_SCALE);
}

function estimateWidthInEm(text: string): number {
  return [...text].reduce((sum, character) => sum + (character >= FIRST_WIDE_CHARACTER ? 1 : 0.56), 0);
}

/** A word joiner keeps a range such as 1-350 on one line. */
function joinNumberRanges(title: string): string {
  return title.replace(/\d-(?=\d)/g, '$&\u2060');
}

function getInitial(title: string): string {
  return /[\p{L}\p{N}]/u.exec(title)?.[0].toUpperCase() ?? '';
}

const styles = StyleSheet.create({
  spine: {
    width: '7%',
    height: '100%',
    backgroundColor: 'rgba(0, 0, 0, 0.24)',
    borderRightWidth: 1,
    borderRightColor: 'rgba(255, 255, 255, 0.16)',
  },
  frame: {
    position: 'absolute',
    top: '5%',
    bottom: '5%',
    left: '13%',
    right: '6%',
    paddingHorizontal: '4%',
    paddingBottom: '8%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: FRAME_COLOR,
  },
  title: { alignSelf: 'stretch', color: FOIL_COLOR, fontWeight: '700', textAlign: 'center' },
  ornament: {
    width: 4,
    height: 4,
    marginTop: 10,
    backgroundColor: FRAME_COLOR,
    transform: [{ rotate: '45deg' }],
  },
});
