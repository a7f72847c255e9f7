import { match } from 'ts-pattern';
import { createStore } from 'zustand/vanilla';

import { createEmitter } from '../../core/async/emitter';
import { AppError, toAppError } from '../../core/errors';
import type { BackgroundEvent, MediaCommand, SpeechPorts, Voice } from '../../core/ports/speech';
import { ENGINE_TIMEOUT_MS, type SpeechSettings } from '../../core/speech/narrator';
import { selectVoice } from '../../core/speech/voice-selection';
import type { TurnDirection } from '../../core/tap-zones';
import type { TextPosition } from '../../core/text/positions';
import type { LibraryContext } from '../context';
import type { TextSession } from '../reading/text-session';
import type { SessionLease, TextSessionRegistry } from '../reading/text-session-registry';
import { MediaControls, type MediaLabelTable } from './media-controls';
import { CLOSED_NARRATION_STATE } from './narration-state';
import { SessionPlayer } from './session-player';
import { SleepTimerController } from './sleep-timer-controller';

/**
 * Reads one book aloud at a time, with or without a view. Its promises never reject: a failure pauses playback
 * and is reported through `backgroundTaskFailed`.
 */
export class NarrationService {
  readonly store = createStore(() => CLOSED_NARRATION_STATE);
  readonly bookEnded = createEmitter();
  readonly sleepTimer: SleepTimerController;
  private readonly ports: SpeechPorts;
  private readonly mediaControls: MediaControls;
  private readonly reportError: (error: unknown) => void;
  private lease: SessionLease | null = null;
  private player: SessionPlayer | null = null;
  /** Changes on every pause and stop, which abandons a start of playback that is still in progress. */
  private playbackId = 0;

  constructor(
    private readonly context: LibraryContext,
    private readonly textSessions: TextSessionRegistry,
  ) {
    const { platform, events, preferences } = context;
    this.ports = platform.speech;
    this.sleepTimer = new SleepTimerController(context);
    this.mediaControls = new MediaControls(context, this.store);
    this.reportError = events.backgroundTaskFailed.emit;

    this.ports.mediaSession.subscribe((command) => this.handleCommand(command));
    this.ports.scheduler.setEventHandler((event) => this.handleBackgroundEvent(event));
    events.bookClosing.subscribe(({ bookId }) => {
      if (bookId === this.store.getState().bookId) this.stop();
    });
    events.booksChanged.subscribe(() => this.mediaControls.reloadTitles().catch(this.reportError));
    preferences.store.subscribe(({ app }, previous) => {
      if (app.uiLanguage !== previous.app.uiLanguage) this.mediaControls.refresh().catch(this.reportError);
    });
  }

  /** Reads `bookId` from the sentence at `position`, or from its reading position. */
  start(bookId: string, mediaLabels: MediaLabelTable, position?: TextPosition): Promise<void> {
    return this.runCommand(async () => {
      if (bookId !== this.store.getState().bookId) await this.openBook(bookId, mediaLabels);
      if (position) await this.player?.seekToPosition(position);
      await this.play();
    });
  }

  play(): Promise<void> {
    return this.runCommand(async () => {
      const { player, playbackId } = this;
      if (!player || this.store.getState().isPlaying) return;
      // While paused, the device may sleep through the alarm.
      if (this.sleepTimer.isPastDeadline()) this.sleepTimer.setMode('off');
      this.store.setState({ isPlaying: true });

      const voices = await this.listVoices();
      if (playbackId !== this.playbackId) return;
      const voice = this.selectBookVoice(voices, player.session);
      if (!voice) return this.stopForMissingVoice(player.session);
      this.store.setState({ voices, voiceId: voice.id });

      await this.requestNotificationPermissionOnce();
      await this.mediaControls.refresh();
      if (playbackId !== this.playbackId) return;
      const { rate, pitch, skipHanjaGlosses } = this.context.preferences.store.getState().tts;
      player.play({ voiceId: voice.id, rate, pitch, skipHanjaGlosses });
    });
  }

  async pause(): Promise<void> {
    if (!this.player) return;
    this.playbackId += 1;
    this.player.pause();
    this.store.setState({ isPlaying: false });
    await this.saveAndReleaseAudio(this.player.session);
  }

  /** Ends playback, and removes the bar and the system's controls. */
  async stop(): Promise<void> {
    const session = this.player?.session;
    this.closeBook();
    if (session) await this.saveAndReleaseAudio(session);
  }

  skipSentence(direction: TurnDirection): Promise<void> {
    return this.runCommand(async () => this.player?.skipSentence(direction));
  }

  /** Remembers `changes`, and applies them to the sentence being spoken. */
  updateSettings(changes: Partial<SpeechSettings>): void {
    this.context.preferences.updateTtsPrefs(changes);
    if (changes.voiceId) this.store.setState({ voiceId: changes.voiceId });
    this.player?.restartPlayback(changes);
  }

  dismissMissingVoice(): void {
    this.store.setState({ missingVoiceLanguage: null });
  }

  private async openBook(bookId: string, labels: MediaLabelTable): Promise<void> {
    const lease = this.textSessions.acquireSession(bookId);
    const session = await lease.session.catch((error) => {
      lease.release();
      throw error;
    });
    this.closeBook();
    this.lease = lease;
    this.player = this.createPlayer(session);
    this.mediaControls.source = { session, labels };
    this.store.setState({
      ...CLOSED_NARRATION_STATE,
      bookId,
      bookTitle: session.store.getState().book.title,
    });
    this.sleepTimer.startRememberedTimer();
  }

  private closeBook(): void {
    if (!this.player) return;
    this.playbackId += 1;
    this.player.dispose();
    this.lease?.release();
    this.player = null;
    this.lease = null;
    this.mediaControls.source = null;
    this.sleepTimer.cancelTimer();
    this.ports.engine.stop().catch(this.reportError);
    this.store.setState(CLOSED_NARRATION_STATE);
  }

  private createPlayer(session: TextSession): SessionPlayer {
    return new SessionPlayer(session, this.ports, {
      shouldSleepBefore: (sentence) => this.sleepTimer.shouldSleepBefore(sentence),
      onSentenceStart: (sentence) => {
        this.sleepTimer.addMarkIfDue(session, sentence).catch(this.reportError);
        this.mediaControls.reloadTitles().catch(this.reportError);
      },
      onSleep: () => this.expireSleepTimer(),
      onBookEnd: () => {
        this.bookEnded.emit();
        this.sleepTimer.setMode('off');
        this.stop();
      },
      onLanguageChange: () => this.reselectVoice(),
      onError: (error) => this.handleFailure(error),
    });
  }

  /** The first call starts the engine, which may never answer. */
  private async listVoices(): Promise<Voice[]> {
    const { engine, scheduler } = this.ports;
    const [voices] = await Promise.all([engine.listVoices(), scheduler.setAlarm('stall', ENGINE_TIMEOUT_MS)]);
    await scheduler.cancelAlarm('stall');
    return voices;
  }

  /** A voice that the listener picked for this book stays, even if it is for another language. */
  private selectBookVoice(voices: Voice[], session: TextSession): Voice | undefined {
    const { platform, preferences } = this.context;
    const { language } = session.store.getState().book;
    return (
      voices.find(({ id }) => id === this.store.getState().voiceId) ??
      selectVoice(
        voices,
        language,
        preferences.store.getState().tts.voiceId,
        platform.deviceSettings.getLanguages(),
      )
    );
  }

  private async reselectVoice(): Promise<void> {
    this.store.setState({ voiceId: null });
    if (!this.store.getState().isPlaying) return;
    await this.pause();
    await this.play();
  }

  private async stopForMissingVoice(session: TextSession): Promise<void> {
    await this.stop();
    this.store.setState({ missingVoiceLanguage: session.store.getState().book.language });
  }

  private async requestNotificationPermissionOnce(): Promise<void> {
    const { preferences } = this.context;
    if (preferences.store.getState().tts.hasRequestedNotificationPermission) return;
    preferences.updateTtsPrefs({ hasRequestedNotificationPermission: true });
    await this.ports.mediaSession.requestNotificationPermission();
  }

  /** Saves first, because the system may suspend the app as soon as it no longer holds the audio output. */
  private async saveAndReleaseAudio(session: TextSession): Promise<void> {
    await Promise.all([session.flushPosition(), this.context.preferences.flushWrites()]).catch(
      this.reportError,
    );
    await this.mediaControls.refresh().catch(this.reportError);
  }

  private handleCommand(command: MediaCommand): Promise<void> {
    return match(command)
      .with('play', () => this.play())
      .with('pause', () => this.pause())
      .with('previous', () => this.skipSentence(-1))
      .with('next', () => this.skipSentence(1))
      .with('stop', () => this.stop())
      .exhaustive();
  }

  private handleBackgroundEvent(event: BackgroundEvent): Promise<void> {
    return match(event)
      .with('sleep', () => this.expireSleepTimer())
      .with('stall', () => this.handleStall())
      .with('shutdown', () => this.stop())
      .exhaustive();
  }

  private expireSleepTimer(): Promise<void> {
    this.sleepTimer.setMode('off');
    return this.pause();
  }

  private async handleStall(): Promise<void> {
    if (!this.store.getState().isPlaying) return;
    await this.handleFailure(new AppError('speech-stalled', "alarm 'stall' expired before an engine event"));
  }

  private runCommand(command: () => Promise<void>): Promise<void> {
    return command().catch((error) => this.handleFailure(error));
  }

  /** Releases the engine, so that the next start of playback gets a new one. */
  private async handleFailure(error: unknown): Promise<void> {
    this.reportError(toAppError(error, 'speech-failed'));
    await Promise.all([this.pause(), this.ports.engine.stop().catch(this.reportError)]);
  }
}
