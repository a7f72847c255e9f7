import type { Clock } from '../../src/core/ports/clock';
import type { DeviceSettings, ScreenControl, VolumeKey, VolumeKeys } from '../../src/core/ports/device';
import type { Contract } from './contract';

const YEAR_2020_MS = Date.UTC(2020, 0);

export const clockContract: Contract<Clock> = [
  { name: 'counts from the Unix epoch', run: async (clock) => clock.now() > YEAR_2020_MS, expected: true },
  {
    name: 'yields for longer than the microtask queue',
    async run(clock) {
      const events: string[] = [];
      const resumed = clock.yieldToEventLoop().then(() => events.push('resumed'));
      for (let count = 0; count < 100; count += 1) await Promise.resolve();
      events.push('microtasks');
      await resumed;
      return events;
    },
    expected: ['microtasks', 'resumed'],
  },
];

/** The subject's device is set to American English. */
export const deviceSettingsContract: Contract<DeviceSettings> = [
  {
    name: 'gives a language without its region',
    run: async (settings) => settings.getLanguages()[0],
    expected: 'en',
  },
];

export const volumeKeysContract: Contract<{ volumeKeys: VolumeKeys; pressKey(key: VolumeKey): void }> = [
  {
    name: 'reports each key until the listener unsubscribes',
    async run({ volumeKeys, pressKey }) {
      const keys: VolumeKey[] = [];
      const unsubscribe = volumeKeys.subscribe((key) => keys.push(key));
      pressKey('down');
      pressKey('up');
      unsubscribe();
      pressKey('down');
      return keys;
    },
    expected: ['down', 'up'],
  },
];

export const screenContract: Contract<{ screen: ScreenControl; hasSystemBrightness(): boolean }> = [
  {
    name: 'overrides the system brightness',
    async run({ screen, hasSystemBrightness }) {
      await screen.setBrightness(0.1);
      return hasSystemBrightness();
    },
    expected: false,
  },
  {
    name: 'restores the system brightness after overlapping changes',
    async run({ screen, hasSystemBrightness }) {
      await Promise.all([0.1, 0.2, null].map((level) => screen.setBrightness(level)));
      return hasSystemBrightness();
    },
    expected: true,
  },
];
