import type { MediaState, Utterance } from '../../../src/core/ports/speech';
import { registerNativeModule } from './module-registry';

const TASK_EVENT_NAME = 'TaskManager.executeTask';

const VOICES = ['ko-KR', 'en-US'].map((languageTag) => ({
  id: languageTag,
  name: null,
  languageTag,
  isOffline: true,
  isDefault: true,
  quality: 1,
}));

function createReadAloudState() {
  return {
    isEngineStarted: false,
    /** The first entry is being spoken. */
    queue: [] as Utterance[],
    sessionState: null as MediaState | null,
    alarmNames: new Set<string>(),
    taskName: null as string | null,
  };
}

export const readAloudState = createReadAloudState();

export function resetReadAloud(): void {
  Object.assign(readAloudState, createReadAloudState());
  readAloudModule.removeAllListeners('onUtterance');
  readAloudModule.removeAllListeners('onCommand');
}

export function finishUtterance(type: 'done' | 'error' = 'done'): void {
  emitUtteranceEvent(type);
  readAloudState.queue.shift();
  if (readAloudState.queue.length > 0) emitUtteranceEvent('start');
}

/** Runs the registered expo-task-manager task once for each pending alarm. */
export function expireAlarms(): void {
  const { alarmNames, taskName } = readAloudState;
  for (const event of alarmNames) {
    taskManagerModule.emit(TASK_EVENT_NAME, { data: { event }, executionInfo: { eventId: event, taskName } });
  }
  alarmNames.clear();
}

function emitUtteranceEvent(type: string): void {
  readAloudModule.emit('onUtterance', { utteranceId: readAloudState.queue[0].id, type });
}

const taskManagerModule = registerNativeModule('ExpoTaskManager', {
  // LegacyEventEmitter subscribes to the module itself only if it has this property.
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: TASK_EVENT_NAME,
  async notifyTaskFinishedAsync() {},
});

export const readAloudModule = registerNativeModule('ReadAloud', {
  async listVoices() {
    readAloudState.isEngineStarted = true;
    return VOICES;
  },
  async speak(utterance: Utterance) {
    if (!readAloudState.isEngineStarted) throw new Error('listVoices must be called before speak');
    readAloudState.queue.push(utterance);
    if (readAloudState.queue.length === 1) emitUtteranceEvent('start');
  },
  cancelUtterances: async () => void (readAloudState.queue = []),
  async releaseEngine() {
    readAloudState.isEngineStarted = false;
    readAloudState.queue = [];
  },
  updateSession: async (state: MediaState) => void (readAloudState.sessionState = state),
  releaseSession: async () => void (readAloudState.sessionState = null),
  setAlarm: async (name: string) => void readAloudState.alarmNames.add(name),
  cancelAlarm: async (name: string) => void readAloudState.alarmNames.delete(name),
  registerBackgroundTask: async (taskName: string) => void (readAloudState.taskName = taskName),
});
