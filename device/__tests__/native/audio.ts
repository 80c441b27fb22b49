/** Installs what react-native-audio-api's native `install` does. */
import { NativeModules } from 'react-native';
import { audioEventEmitter, handlers } from './audioEvents';
import { NativeBuffer, NativeContext } from './audioGraph';
import { NativeRecorder } from './audioRecorder';
import { audioModule } from './audioSystem';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: () => ({}),
}));
// Jest resolves the iOS recording notification, which does nothing.
jest.mock('react-native-audio-api', () => ({
  ...jest.requireActual('react-native-audio-api'),
  RecordingNotificationManager: jest.requireActual(
    'react-native-audio-api/src/system/notification/RecordingNotificationManager.ts',
  ).default,
}));

export const decodeWithMemoryBlock = jest.fn();

NativeModules.AudioAPIModule = {
  ...audioModule,
  install: () =>
    Object.assign(globalThis, {
      AudioEventEmitter: audioEventEmitter,
      createAudioBuffer: (channels: number, length: number) =>
        new NativeBuffer(channels, length),
      createAudioContext: (sampleRate: number) => new NativeContext(sampleRate),
      createAudioDecoder: () => ({ decodeWithMemoryBlock }),
      createAudioRecorder: () => new NativeRecorder(),
    }),
};

beforeEach(() => {
  handlers.clear();
  NativeContext.all = [];
});
