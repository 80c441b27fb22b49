/**
 * One open song. It ties playback to the store, saves, and holds the wake lock.
 * It lives above the layouts, so folding or rotating never touches it.
 */
import type { AppStore } from '../app/store';
import type { PlaybackClock } from '../audio/playback/clock';
import { createPlayback } from '../audio/playback/createPlayback';
import type { Playback, PlaybackSettings } from '../audio/playback/types';
import { createAudioReader } from '../audio/reader';
import { failureReported } from '../library/librarySlice';
import type { OpenedProject } from '../library/openProject';
import { savePractice } from '../library/saving';
import type { Services } from '../services';
import {
  practiceChanged,
  songClosed,
  songOpened,
  statusChanged,
} from './playerSlice';
import { createSaver } from './saver';
import { selectChart, selectIsPlaying, selectTitle } from './selectors';

export type Deck = Pick<Playback, 'play' | 'pause' | 'seek' | 'positionMs'> & {
  setForeground(isForeground: boolean): void;
  close(): void;
};

export function openDeck(
  services: Services,
  { dispatch, getState, subscribe }: AppStore,
  opened: OpenedProject,
  onClock: (clock: PlaybackClock) => void,
): Deck {
  const { project, audioIndex } = opened;
  dispatch(songOpened(opened));
  let { practice } = getState().player;
  let isForeground = true;
  let isAwake = false;

  const saver = createSaver(() => {
    const lastPositionMs = Math.round(playback.positionMs());
    void dispatch(savePractice(project.id, { ...practice, lastPositionMs }));
  });

  const playback = createPlayback(
    services,
    createAudioReader(services, project.audioPath, audioIndex),
    {
      positionMs: project.lastPositionMs,
      settings: settings(),
      listener: {
        onClock,
        onProgress: saver.ifDue,
        onStatus(status) {
          dispatch(statusChanged(status));
          updateWakeLock();
          if (status === 'paused') {
            saver.now();
          }
        },
        onTrainerStep: speedPercent =>
          dispatch(practiceChanged({ speedPercent })),
        onError: reason =>
          dispatch(
            failureReported({ title: "Couldn't play this song", reason }),
          ),
      },
    },
  );

  const unsubscribe = subscribe(() => {
    if (practice !== getState().player.practice) {
      practice = getState().player.practice;
      saver.soon();
    }
    playback.update(settings());
  });

  function settings(): PlaybackSettings {
    const { loop, speedPercent, trainerEnabled, countInEnabled } = practice;
    const countIn = countInEnabled ? selectChart(getState()) : null;
    return {
      title: selectTitle(getState()),
      loop,
      speedPercent,
      trainerEnabled,
      countIn,
    };
  }

  function updateWakeLock(): void {
    const wanted = isForeground && selectIsPlaying(getState());
    if (wanted !== isAwake) {
      isAwake = wanted;
      services.keepAwake[wanted ? 'acquire' : 'release']();
    }
  }

  return {
    play: playback.play,
    pause: playback.pause,
    positionMs: playback.positionMs,
    seek(positionMs) {
      playback.seek(positionMs);
      saver.now();
    },
    setForeground(foreground) {
      isForeground = foreground;
      updateWakeLock();
      if (!foreground) {
        saver.now();
      }
    },
    close() {
      unsubscribe();
      saver.now();
      playback.dispose();
      dispatch(songClosed());
      updateWakeLock();
    },
  };
}
