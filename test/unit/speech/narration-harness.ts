import { setImmediate } from 'node:timers/promises';

import { getBook } from '../../../src/store/queries/books';
import { mediaLabels } from '../../../src/ui/strings/read-aloud';
import { importBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';

/** The fake ports do no real I/O, so all pending work ends within one turn of the event loop. */
export const flushPromises = () => setImmediate();

/** Imports `text` as a book on fake ports, with a clock that moves only through `advanceClock`. */
export async function createNarrationHarness(text) {
  let currentTime = Date.UTC(2026, 0, 1, 23);
  const services = await createTestServices({
    clock: { now: () => currentTime, yieldToEventLoop: flushPromises },
  });
  const { narration, platform, database, events } = services;
  const { engine } = platform.speech;
  const bookId = await importBook(services, 'Harbour.txt', text);
  const errorKinds = [];
  events.backgroundTaskFailed.subscribe((error) => errorKinds.push(error.kind));

  return {
    ...platform.speech,
    services,
    narration,
    bookId,
    errorKinds,
    advanceClock(durationMs) {
      currentTime += durationMs;
    },
    async startReading(position = undefined) {
      await narration.start(bookId, mediaLabels, position);
      await flushPromises();
    },
    async finishSentences(sentenceCount, sentenceDurationMs = 0) {
      for (let index = 0; index < sentenceCount; index += 1) {
        currentTime += sentenceDurationMs;
        engine.finishUtterance();
        await flushPromises();
      }
    },
    async sendCommands(...commands) {
      for (const command of commands) platform.speech.mediaSession.sendCommand(command);
      await flushPromises();
    },
    getQueuedTexts: () => engine.queue.map((utterance) => utterance.text),
    getSpokenTexts: () => engine.startedUtterances.map((utterance) => utterance.text),
    getSession: () => services.textSessions.findSession(bookId),
    getStoredBook: () => getBook(database.orm, bookId),
  };
}

export async function startNarration(text) {
  const harness = await createNarrationHarness(text);
  await harness.startReading();
  return harness;
}

/** Returns paragraphs of one sentence each: "Line 1 ends.", "Line 2 ends." and so on. */
export function generateLines(lineCount, firstNumber = 1) {
  return Array.from({ length: lineCount }, (_, index) => `Line ${firstNumber + index} ends.\n\n`).join('');
}
