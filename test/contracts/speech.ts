// Not in index.ts, which lists the contracts that also run in a browser: headless Chromium has no voices.
import type {
  BackgroundEvent,
  BackgroundScheduler,
  MediaCommand,
  MediaSession,
  MediaState,
  SpeechEngine,
} from '../../src/core/ports/speech';
import type { Contract } from './contract';

interface EngineSubject {
  engine: SpeechEngine;
  finishUtterance(type?: 'done' | 'error'): void;
}

interface MediaSessionSubject {
  mediaSession: MediaSession;
  sendCommand(command: MediaCommand): void;
  getShownState(): MediaState | null;
}

interface SchedulerSubject {
  scheduler: BackgroundScheduler;
  /** Expires every pending alarm. */
  expireAlarms(): void;
}

const MEDIA_STATE: MediaState = {
  title: 'The Lighthouse',
  subtitle: 'Chapter 1',
  isPlaying: true,
  labels: { play: 'Play', pause: 'Pause', previous: 'Back', next: 'Next', stop: 'Stop', channel: 'Speech' },
};

/** Starts `engine`. `events` collects its events as "<type> <utterance id>". */
async function startEngine(engine: SpeechEngine) {
  const events: string[] = [];
  engine.subscribe(({ type, utteranceId }) => events.push(`${type} ${utteranceId}`));
  const [voice] = await engine.listVoices();
  return { events, queueUtterance: (id: string) => engine.speak({ id, text: 'Hello.', voiceId: voice.id }) };
}

function recordBackgroundEvents(scheduler: BackgroundScheduler): BackgroundEvent[] {
  const events: BackgroundEvent[] = [];
  scheduler.setEventHandler(async (event) => void events.push(event));
  return events;
}

export const speechEngineContract: Contract<EngineSubject> = [
  {
    name: 'starts a queued utterance when the previous one is done',
    async run({ engine, finishUtterance }) {
      const { events, queueUtterance } = await startEngine(engine);
      await queueUtterance('1');
      await queueUtterance('2');
      finishUtterance();
      return events;
    },
    expected: ['start 1', 'done 1', 'start 2'],
  },
  {
    name: 'reports a failed utterance',
    async run({ engine, finishUtterance }) {
      const { events, queueUtterance } = await startEngine(engine);
      await queueUtterance('1');
      finishUtterance('error');
      return events;
    },
    expected: ['start 1', 'error 1'],
  },
  {
    name: 'discards the queue on pause, and stays ready to speak',
    async run({ engine }) {
      const { events, queueUtterance } = await startEngine(engine);
      await queueUtterance('1');
      await queueUtterance('2');
      await engine.pause();
      await queueUtterance('3');
      return events.filter((event) => event.startsWith('start'));
    },
    expected: ['start 1', 'start 3'],
  },
  {
    name: 'discards the queue on stop, and speaks again after listVoices',
    async run({ engine }) {
      const { events, queueUtterance } = await startEngine(engine);
      await queueUtterance('1');
      await queueUtterance('2');
      await engine.stop();
      await engine.listVoices();
      await queueUtterance('3');
      return events.filter((event) => event.startsWith('start'));
    },
    expected: ['start 1', 'start 3'],
  },
];

export const mediaSessionContract: Contract<MediaSessionSubject> = [
  {
    name: 'shows the latest state',
    async run({ mediaSession, getShownState }) {
      await mediaSession.update({ ...MEDIA_STATE, isPlaying: false });
      await mediaSession.update(MEDIA_STATE);
      return getShownState();
    },
    expected: MEDIA_STATE,
  },
  {
    name: 'shows nothing after release',
    async run({ mediaSession, getShownState }) {
      await mediaSession.update(MEDIA_STATE);
      await mediaSession.release();
      return getShownState();
    },
    expected: null,
  },
  {
    name: 'reports each command until the listener unsubscribes',
    async run({ mediaSession, sendCommand }) {
      const commands: MediaCommand[] = [];
      const unsubscribe = mediaSession.subscribe((command) => commands.push(command));
      sendCommand('pause');
      sendCommand('next');
      unsubscribe();
      sendCommand('play');
      return commands;
    },
    expected: ['pause', 'next'],
  },
];

export const schedulerContract: Contract<SchedulerSubject> = [
  {
    name: 'replaces the pending alarm of the same name',
    async run({ scheduler, expireAlarms }) {
      const events = recordBackgroundEvents(scheduler);
      await scheduler.setAlarm('sleep', 1000);
      await scheduler.setAlarm('sleep', 2000);
      expireAlarms();
      return events;
    },
    expected: ['sleep'],
  },
  {
    name: 'cancels only the named alarm',
    async run({ scheduler, expireAlarms }) {
      const events = recordBackgroundEvents(scheduler);
      await scheduler.setAlarm('stall', 1000);
      await scheduler.setAlarm('sleep', 2000);
      await scheduler.cancelAlarm('stall');
      expireAlarms();
      return events;
    },
    expected: ['sleep'],
  },
  {
    name: 'cancels an alarm whose setAlarm call is still pending',
    async run({ scheduler, expireAlarms }) {
      const events = recordBackgroundEvents(scheduler);
      await Promise.all([scheduler.setAlarm('sleep', 1000), scheduler.cancelAlarm('sleep')]);
      expireAlarms();
      return events;
    },
    expected: [],
  },
];
