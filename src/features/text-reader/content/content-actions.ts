import { createContext } from 'react';

import type { TurnDirection } from '../../../core/tap-zones';
import type { TextLink } from '../../../core/text/formatting';
import type { TextPosition } from '../../../core/text/positions';

/** What the page view and the scroll view both offer to the screen. */
export interface ContentHandle {
  turnPage(direction: TurnDirection): void;
  /** Returns the text position at a point of the text area. */
  findPositionAt(x: number, y: number): TextPosition;
}

export const LinkPressContext = createContext<((link: TextLink) => void) | null>(null);
