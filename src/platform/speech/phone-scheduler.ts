import { defineTask } from 'expo-task-manager';

import { ReadAloud, type BackgroundTaskData } from '../../../modules/read-aloud';
import type { BackgroundEvent, BackgroundScheduler } from '../../core/ports/speech';

const BACKGROUND_TASK_NAME = 'read-aloud-bookkeeping';

/** Call it while the bundle loads: expo-task-manager requires tasks to be defined by then. */
export function createPhoneScheduler(): BackgroundScheduler {
  let eventHandler: ((event: BackgroundEvent) => Promise<void>) | null = null;
  let taskRegistration: Promise<void> | null = null;
  defineTask<BackgroundTaskData>(BACKGROUND_TASK_NAME, async ({ data }) => eventHandler?.(data.event));
  return {
    async setAlarm(name, delayMs) {
      // Registering at the first alarm keeps it out of the launch. Both calls start at once, so that a later
      // `cancelAlarm` cannot overtake them.
      taskRegistration ??= ReadAloud.registerBackgroundTask(BACKGROUND_TASK_NAME);
      await Promise.all([taskRegistration, ReadAloud.setAlarm(name, delayMs)]);
    },
    cancelAlarm: (name) => ReadAloud.cancelAlarm(name),
    setEventHandler(handleEvent) {
      eventHandler = handleEvent;
    },
  };
}
