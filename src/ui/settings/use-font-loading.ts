import { useState } from 'react';

import { useToast } from '../overlays/toast-context';
import { fontStrings } from '../strings/fonts';
import { useStrings } from '../strings/language-context';

type PickFont = () => Promise<{ font: { id: string; name: string }; isDuplicate: boolean } | null>;

/** Runs `pickFont` for a "Load font" control, and reports its result in a toast. */
export function useFontLoading(pickFont: PickFont, onLoad?: (fontId: string) => void) {
  const strings = useStrings(fontStrings);
  const { showToast, showError } = useToast();
  const [isLoadingFont, setIsLoadingFont] = useState(false);

  async function loadFont() {
    setIsLoadingFont(true);
    try {
      const result = await pickFont();
      if (!result) return;
      const { font, isDuplicate } = result;
      onLoad?.(font.id);
      showToast({
        kind: 'success',
        title: isDuplicate ? strings.alreadyLoaded(font.name) : strings.loaded(font.name),
      });
    } catch (error) {
      showError(error, strings.loadFailed);
    } finally {
      setIsLoadingFont(false);
    }
  }

  return { loadFont, isLoadingFont };
}
