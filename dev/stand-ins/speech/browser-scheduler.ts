import type { AlarmName, BackgroundEvent, BackgroundScheduler } from '../../../src/core/ports/speech';

export function createBrowserScheduler(): BackgroundScheduler {
  const timeouts = new Map<AlarmName, ReturnType<typeof setTimeout>>();
  let eventHandler: ((event: BackgroundEvent) => Promise<void>) | undefined;
  return {
    async setAlarm(name, delayMs) {
      clearTimeout(timeouts.get(name));
      timeouts.set(
        name,
        setTimeout(() => eventHandler?.(name), delayMs),
      );
    },
    cancelAlarm: async (name) => clearTimeout(timeouts.get(name)),
    setEventHandler(handleEvent) {
      eventHandler = handleEvent;
    },
  };
}
