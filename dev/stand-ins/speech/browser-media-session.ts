import { createEmitter } from '../../../src/core/async/emitter';
import type { MediaCommand, MediaSession } from '../../../src/core/ports/speech';

const COMMANDS_BY_ACTION = new Map<MediaSessionAction, MediaCommand>([
  ['play', 'play'],
  ['pause', 'pause'],
  ['previoustrack', 'previous'],
  ['nexttrack', 'next'],
  ['stop', 'stop'],
]);

export function createBrowserMediaSession(): MediaSession {
  const { mediaSession } = navigator;
  const commands = createEmitter<MediaCommand>();
  for (const [action, command] of COMMANDS_BY_ACTION) {
    mediaSession.setActionHandler(action, () => commands.emit(command));
  }
  return {
    // A browser shows its media controls without a permission.
    requestNotificationPermission: async () => {},
    async update({ title, subtitle, isPlaying }) {
      mediaSession.metadata = new MediaMetadata({ title, artist: subtitle });
      mediaSession.playbackState = isPlaying ? 'playing' : 'paused';
    },
    async release() {
      mediaSession.metadata = null;
      mediaSession.playbackState = 'none';
    },
    subscribe: commands.subscribe,
  };
}
