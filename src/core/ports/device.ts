import type { Unsubscribe } from '../async/emitter';

export interface DeviceSettings {
  /** ISO 639 codes of the user's languages, the preferred one first. */
  getLanguages(): string[];
  prefersDarkTheme(): boolean;
}

export interface ScreenControl {
  /** Sets the brightness from 0 to 1 while the app is in front. Null restores the system's. */
  setBrightness(level: number | null): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}

export type VolumeKey = 'up' | 'down';

export interface VolumeKeys {
  readonly isEnabledByDefault: boolean;
  /** Takes the keys from the system while there is at least one subscriber. */
  subscribe(listener: (key: VolumeKey) => void): Unsubscribe;
}
