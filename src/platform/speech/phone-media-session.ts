import { PermissionsAndroid, Platform } from 'react-native';

import { ReadAloud } from '../../../modules/read-aloud';
import type { MediaSession } from '../../core/ports/speech';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export function createPhoneMediaSession(): MediaSession {
  return {
    async requestNotificationPermission() {
      // iOS shows its Now Playing controls without a permission.
      if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
        await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      }
    },
    update: (state) => ReadAloud.updateSession(state),
    release: () => ReadAloud.releaseSession(),
    subscribe(listener) {
      const subscription = ReadAloud.addListener('onCommand', ({ command }) => listener(command));
      return () => subscription.remove();
    },
  };
}
