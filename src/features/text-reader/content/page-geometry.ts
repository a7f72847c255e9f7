import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Rectangle, Size } from '../../../core/ports/images';
import { isTabletSize } from '../../../ui/screen/screen-size';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';

export const FOOTER_HEIGHT = TOUCH_TARGET_SIZE;
const PHONE_TOP_MARGIN = 12;
const TABLET_TOP_MARGIN = 48;
/** On a tablet, longer lines than this many em are hard to follow. */
const MAX_COLUMN_WIDTH_EM = 38;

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
  const topMargin = isTabletSize(screenSize) ? TABLET_TOP_MARGIN : PHONE_TOP_MARGIN;
  const y = Math.round(insets.top + topMargin + margin * 0.7);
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
