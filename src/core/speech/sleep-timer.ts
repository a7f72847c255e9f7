import { match } from 'ts-pattern';

import type { SleepMode } from '../preferences';
import type { Sentence } from './sentences';

export const MINUTE_MS = 60_000;

export type SleepTimer = { kind: 'off' } | { kind: 'chapter' } | { kind: 'countdown'; deadline: number };

/** The deadline is a time of day, so a pause does not postpone it. */
export function createSleepTimer(mode: SleepMode, now: number): SleepTimer {
  return match<SleepMode, SleepTimer>(mode)
    .with('off', () => ({ kind: 'off' }))
    .with('chapter', () => ({ kind: 'chapter' }))
    .with('m15', () => ({ kind: 'countdown', deadline: now + 15 * MINUTE_MS }))
    .with('m30', () => ({ kind: 'countdown', deadline: now + 30 * MINUTE_MS }))
    .with('m60', () => ({ kind: 'countdown', deadline: now + 60 * MINUTE_MS }))
    .exhaustive();
}

export function isPastDeadline(timer: SleepTimer, now: number): boolean {
  return timer.kind === 'countdown' && now >= timer.deadline;
}

export function shouldSleepBefore(timer: SleepTimer, sentence: Sentence, now: number): boolean {
  return timer.kind === 'chapter' ? sentence.isChapterStart : isPastDeadline(timer, now);
}
