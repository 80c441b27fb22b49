import { Platform } from 'react-native';
import {
  AudioManager,
  RecordingNotificationManager as LockScreen,
} from 'react-native-audio-api';
import type {
  Capture,
  CaptureListener,
  Recorder,
} from '../src/services/recorder';
import { startCapture } from './capture';
import { onInterruption } from './interruptions';

export function createRecorder(): Recorder {
  return {
    async start(path, listener) {
      const capture = await startCapture(path, listener);
      return path === null ? capture : withSystemControls(capture, listener);
    },
  };
}

/** Adds the pause for a call, and the notification that Android needs to record when locked. */
function withSystemControls(
  capture: Capture,
  listener: CaptureListener,
): Capture {
  const subscriptions = [
    onInterruption(() => listener.onPauseRequest()),
    LockScreen.addEventListener('recordingNotificationPause', () =>
      listener.onPauseRequest(),
    ),
    LockScreen.addEventListener('recordingNotificationResume', () =>
      listener.onResumeRequest(),
    ),
  ];
  announce('recording');
  return {
    async pause() {
      await capture.pause();
      announce('paused');
    },
    async resume() {
      await capture.resume();
      announce('recording');
    },
    async stop() {
      subscriptions.forEach(subscription => subscription.remove());
      AudioManager.observeAudioInterruptions(false);
      await capture.stop();
      LockScreen.hide().catch(console.warn);
    },
  };
}

function announce(state: 'recording' | 'paused'): void {
  const paused = state === 'paused';
  if (!paused) {
    // This focus also keeps Android's notification sounds out of the take.
    AudioManager.observeAudioInterruptions('gainTransientExclusive');
  }
  if (Platform.OS === 'android') {
    LockScreen.show({
      title: paused ? 'Recording paused' : 'Recording',
      contentText: 'Open Chord Finder to stop and save.',
      paused,
      usesChronometer: true,
    }).catch(console.warn);
  }
}
