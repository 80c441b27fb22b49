import {
  AudioManager,
  PlaybackNotificationManager as LockScreen,
} from 'react-native-audio-api';
import { createInTurn } from '../src/common/inTurn';
import type { MediaSession, NowPlaying } from '../src/services/mediaSession';
import { onInterruption } from './interruptions';
import NativeHeadphones from './specs/NativeHeadphones';

/** iOS starts with all of these on. Android starts with none, again after each `hide`. */
const CONTROLS = [
  ['play', true],
  ['pause', true],
  ['nextTrack', false],
  ['previousTrack', false],
  ['skipForward', false],
  ['skipBackward', false],
  ['seekTo', false],
] as const;

export function createMediaSession(): MediaSession {
  // iOS runs these calls on a concurrent queue, where one could overtake another.
  const inTurn = createInTurn();
  let hasControls = false;

  async function show({
    title,
    playing,
    positionMs,
    durationMs,
    speed,
  }: NowPlaying): Promise<void> {
    if (playing) {
      // On Android this is what takes the audio focus.
      AudioManager.observeAudioInterruptions(true);
    }
    await LockScreen.show({
      title,
      duration: durationMs / 1000,
      elapsedTime: positionMs / 1000,
      state: playing ? 'playing' : 'paused',
      // iOS ignores `state`, and its clock runs on unless the speed is 0.
      speed: playing ? speed : 0,
    });
    if (!hasControls) {
      for (const [control, enabled] of CONTROLS) {
        await LockScreen.enableControl(control, enabled);
      }
      hasControls = true;
    }
  }

  async function hide(): Promise<void> {
    hasControls = false;
    AudioManager.observeAudioInterruptions(false);
    await LockScreen.hide();
  }

  return {
    show(nowPlaying) {
      inTurn(() => show(nowPlaying)).catch(console.warn);
    },
    hide() {
      inTurn(hide).catch(console.warn);
    },
    subscribe(listener) {
      const subscriptions = [
        LockScreen.addEventListener('playbackNotificationPlay', () =>
          listener('play'),
        ),
        LockScreen.addEventListener('playbackNotificationPause', () =>
          listener('pause'),
        ),
        onInterruption(() => listener('interrupted')),
        AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
          if (reason === 'OldDeviceUnavailable') {
            listener('unplugged');
          }
        }),
        NativeHeadphones?.onUnplugged(() => listener('unplugged')),
      ];
      NativeHeadphones?.start();
      return () =>
        subscriptions.forEach(subscription => subscription?.remove());
    },
  };
}
