import boldSerif from '@expo-google-fonts/gowun-batang/700Bold/GowunBatang_700Bold.ttf';
import regularSerif from '@expo-google-fonts/gowun-batang/400Regular/GowunBatang_400Regular.ttf';
import { Asset } from 'expo-asset';

import { toAppError } from '../../src/core/errors';
import type { FontRegistry } from '../../src/core/ports/fonts';

const BUNDLED_SERIF_FAMILY = 'Gowun Batang';

async function addFontFace(family: string, uri: string, descriptors?: FontFaceDescriptors): Promise<void> {
  try {
    document.fonts.add(await new FontFace(family, `url("${uri}")`, descriptors).load());
  } catch (error) {
    throw toAppError(error, 'invalid-font');
  }
}

/** Resolves once the bundled serif can be drawn, as it can on a phone from launch. */
export async function createBrowserFontRegistry(): Promise<FontRegistry> {
  await Promise.all([
    addFontFace(BUNDLED_SERIF_FAMILY, Asset.fromModule(regularSerif).uri, { weight: '400' }),
    addFontFace(BUNDLED_SERIF_FAMILY, Asset.fromModule(boldSerif).uri, { weight: '700' }),
  ]);
  return {
    systemFamily: 'system-ui, sans-serif',
    systemSerifFamily: 'Georgia, "Noto Serif", serif',
    systemMonospaceFamily: 'monospace',
    bundledSerifFamily: BUNDLED_SERIF_FAMILY,
    otherSystemFonts: [],
    registerFont: (family, uri) => addFontFace(family, uri),
  };
}
