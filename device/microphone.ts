import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type { MicrophonePermission } from '../src/services/recorder';

export function createMicrophone(): MicrophonePermission {
  return {
    async request() {
      const isAndroid = Platform.OS === 'android';
      const result = await request(
        isAndroid
          ? PERMISSIONS.ANDROID.RECORD_AUDIO
          : PERMISSIONS.IOS.MICROPHONE,
      );
      if (result !== RESULTS.GRANTED) {
        return 'denied';
      }
      if (isAndroid) {
        // For Pause on the lock screen. Recording works without it.
        await requestNotifications();
      }
      return 'granted';
    },
    openSettings: () => openSettings('application'),
  };
}
