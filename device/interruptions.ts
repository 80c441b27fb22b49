import { AudioManager } from 'react-native-audio-api';

/** Hears of calls only while `observeAudioInterruptions` is on. */
export function onInterruption(listener: () => void): { remove(): void } {
  return AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') {
      listener();
    }
  });
}
