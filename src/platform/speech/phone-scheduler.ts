import { defineTask } from 'expo-task-manager';

import { ReadAloud, type BackgroundTaskData } from '../../../modules/read-aloud';
import type { BackgroundEvent, BackgroundScheduler } from '../../core/ports/speech';

const BACKGROUND_TASK_NAME = 'read-aloud-bookkeeping';

/** Call it while the bundle loads: expo-task-manager requires tasks to be defined by then. */
export function createPhoneScheduler(): BackgroundScheduler {
  let eventHandler: ((event: BackgroundEvent) => Promise<void>) | null = null;
  defineTask<BackgroundTaskData>(BACKGROUND_TASK_NAME, async ({ data }) => eventHandler?.(data.event));
  return {
    setAlarm: (name, delayMs) => ReadAloud.setAlarm(name, delayMs),
    cancelAlarm: (name) => ReadAloud.cancelAlarm(name),
    setEventHandler(handleEvent) {
      eventHandler = handleEvent;
    },
  };
}
