export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { cover: 4, control: 10, sheet: 18, pill: 999 } as const;

export const TYPE_SCALE = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export const TOUCH_TARGET_SIZE = 44;
export const ICON_SIZE = 22;
export const ICON_STROKE_WIDTH = 1.75;
/** Sheets, forms and lists stop growing at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;
export const DISABLED_OPACITY = 0.4;
export const PRESSED_OPACITY = 0.7;
export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.45)';
export const FLOATING_SHADOW = '0 2px 16px rgba(0, 0, 0, 0.18)';
