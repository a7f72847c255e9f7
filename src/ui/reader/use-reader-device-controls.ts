import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';

import type { PlatformPorts } from '../../core/ports/platform';
import type { TurnDirection } from '../../core/tap-zones';
import { useIsOverlayOpen } from '../overlays/overlay-queue';
import { useToast } from '../overlays/toast-context';

interface ReaderDeviceOptions {
  brightness: number | null;
  keepScreenOn: boolean;
  volumeKeys: boolean;
  onTurn: (direction: TurnDirection) => void;
}

/** Applies a reader's settings to the screen while it is mounted, and to the volume keys while it is in front. */
export function useReaderDeviceControls(platform: PlatformPorts, options: ReaderDeviceOptions): void {
  const { screen, volumeKeys } = platform;
  const { brightness, keepScreenOn } = options;
  const { showError } = useToast();
  const isOverlayOpen = useIsOverlayOpen();
  const usesVolumeKeys = useIsFocused() && !isOverlayOpen && options.volumeKeys;
  const overridesBrightness = brightness !== null;
  const onTurn = useEffectEvent(options.onTurn);

  useEffect(() => {
    if (brightness !== null) screen.setBrightness(brightness).catch(showError);
  }, [screen, brightness, showError]);

  // A separate effect, so that the system brightness does not flash between two slider values.
  useEffect(() => {
    if (!overridesBrightness) return;
    return () => void screen.setBrightness(null).catch(showError);
  }, [screen, overridesBrightness, showError]);

  useEffect(() => {
    if (!keepScreenOn) return;
    screen.setKeepAwake(true).catch(showError);
    return () => void screen.setKeepAwake(false).catch(showError);
  }, [screen, keepScreenOn, showError]);

  // A layout effect, so that the keys work from the first frame that shows a page.
  useLayoutEffect(() => {
    if (!usesVolumeKeys) return;
    return volumeKeys.subscribe((key) => onTurn(key === 'down' ? 1 : -1));
  }, [volumeKeys, usesVolumeKeys]);
}
