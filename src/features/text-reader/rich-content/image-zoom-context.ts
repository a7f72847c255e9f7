import { createContext } from 'react';

import type { Size } from '../../../core/ports/images';

export interface ZoomedImage {
  uri: string;
  /** The size on the page. Only its aspect ratio matters. */
  size: Size;
  label: string;
}

export const ImageZoomContext = createContext<((image: ZoomedImage) => void) | null>(null);
