import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Rectangle, Size } from '../../../core/ports/images';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';

export const FOOTER_HEIGHT = TOUCH_TARGET_SIZE;
const MIN_TOP_MARGIN = 12;
/** On a tablet, longer lines than this many em are hard to follow. */
const MAX_COLUMN_WIDTH_EM = 42;

export interface PageGeometry {
  screenSize: Size;
  /** The text area, in screen coordinates. */
  textArea: Rectangle;
}

export function computePageGeometry(
  screenSize: Size,
  insets: EdgeInsets,
  margin: number,
  fontSize: number,
): PageGeometry {
  const safeWidth = screenSize.width - insets.left - insets.right;
  const width = Math.floor(
    Math.max(Math.min(safeWidth, MAX_COLUMN_WIDTH_EM * fontSize) - 2 * margin, 2 * fontSize),
  );
  const y = Math.round(insets.top + MIN_TOP_MARGIN + margin * 0.7);
  return {
    screenSize,
    textArea: {
      x: Math.round(insets.left + (safeWidth - width) / 2),
      y,
      width,
      height: Math.floor(Math.max(screenSize.height - y - FOOTER_HEIGHT - insets.bottom, fontSize)),
    },
  };
}
