import { getLocales } from 'expo-localization';

import type { Clock } from '../../src/core/ports/clock';
import type { DeviceSettings, ScreenControl, VolumeKey, VolumeKeys } from '../../src/core/ports/device';

const VOLUME_KEYS_BY_ARROW: Record<string, VolumeKey> = { ArrowLeft: 'up', ArrowRight: 'down' };
const MAX_DIMMER_OPACITY = 0.75;

export function createBrowserClock(): Clock {
  // Unlike a timer, a message is neither delayed by nesting nor throttled in a background tab.
  const channel = new MessageChannel();
  const pendingResolvers: (() => void)[] = [];
  channel.port1.onmessage = () => pendingResolvers.shift()?.();
  return {
    now: () => Date.now(),
    yieldToEventLoop: () =>
      new Promise((resolve) => {
        pendingResolvers.push(resolve);
        channel.port2.postMessage(null);
      }),
  };
}

export function createBrowserDeviceSettings(): DeviceSettings {
  return {
    getLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    prefersDarkTheme: () => matchMedia('(prefers-color-scheme: dark)').matches,
  };
}

/** A black layer over the page stands in for the backlight. */
export function createBrowserScreen(): ScreenControl {
  const dimmer = document.createElement('div');
  dimmer.id = 'screen-dimmer';
  dimmer.hidden = true;
  dimmer.style.cssText = 'position:fixed;inset:0;z-index:2147483647;background:black;pointer-events:none';
  document.body.append(dimmer);
  let wakeLock: Promise<WakeLockSentinel | void> = Promise.resolve();

  return {
    async setBrightness(level) {
      dimmer.hidden = level === null;
      dimmer.style.opacity = String((1 - (level ?? 1)) * MAX_DIMMER_OPACITY);
    },
    async setKeepAwake(isEnabled) {
      const previousLock = wakeLock;
      document.body.dataset.keepAwake = String(isEnabled);
      // A browser may deny the lock, as it does when headless or saving power.
      wakeLock = isEnabled ? navigator.wakeLock.request().catch(console.warn) : Promise.resolve();
      await (await previousLock)?.release();
    },
  };
}

/** The left and right arrow keys stand in for the volume keys. */
export function createArrowKeys(): VolumeKeys {
  return {
    isEnabledByDefault: true,
    subscribe(listener) {
      function handleKeyDown(event: KeyboardEvent) {
        const key = VOLUME_KEYS_BY_ARROW[event.key];
        if (!key) return;
        // A volume key never reaches the focused control.
        event.preventDefault();
        event.stopPropagation();
        listener(key);
      }
      window.addEventListener('keydown', handleKeyDown, { capture: true });
      return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
    },
  };
}
