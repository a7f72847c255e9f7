import * as v from 'valibot';

import { TEXT_READING_MODES } from '../../book';
import { snapToRange, type NumericRange } from '../../math';
import {
  LIBRARY_LAYOUTS,
  LIBRARY_SORTS,
  PAGE_TRANSITIONS,
  PREF_RANGES,
  SLEEP_MODES,
  TAP_LAYOUTS,
  THEME_NAMES,
  UI_LANGUAGE_SETTINGS,
} from '../../preferences';

/** A value outside `range` is clamped, so that narrowing a range does not invalidate older backups. */
function createRangeSchema(range: NumericRange) {
  return v.pipe(
    v.number(),
    v.transform((value) => snapToRange(value, range)),
  );
}

export const displaySettingsSchema = v.object({
  fontId: v.string(),
  weight: createRangeSchema(PREF_RANGES.weight),
  size: createRangeSchema(PREF_RANGES.size),
  letterSpacing: createRangeSchema(PREF_RANGES.letterSpacing),
  lineSpacing: createRangeSchema(PREF_RANGES.lineSpacing),
  paragraphSpacing: createRangeSchema(PREF_RANGES.paragraphSpacing),
  margin: createRangeSchema(PREF_RANGES.margin),
  brightness: v.nullable(createRangeSchema(PREF_RANGES.brightness)),
  theme: v.picklist(THEME_NAMES),
  volumeKeys: v.boolean(),
  indentFirstLine: v.boolean(),
  keepScreenOn: v.boolean(),
  tapLayout: v.picklist(TAP_LAYOUTS),
  transition: v.picklist(PAGE_TRANSITIONS),
  autoScrollSpeed: createRangeSchema(PREF_RANGES.autoScrollSpeed),
  twoPageSpread: v.boolean(),
});

export const settingsSchema = v.object({
  app: v.object({
    uiLanguage: v.picklist(UI_LANGUAGE_SETTINGS),
    defaultReadingMode: v.picklist(TEXT_READING_MODES),
    librarySort: v.picklist(LIBRARY_SORTS),
    libraryLayout: v.picklist(LIBRARY_LAYOUTS),
  }),
  display: displaySettingsSchema,
  speech: v.object({
    voiceId: v.nullable(v.string()),
    rate: createRangeSchema(PREF_RANGES.rate),
    pitch: createRangeSchema(PREF_RANGES.pitch),
    sleepMode: v.picklist(SLEEP_MODES),
    skipHanjaGlosses: v.boolean(),
  }),
});

export type BackupSettings = v.InferOutput<typeof settingsSchema>;
