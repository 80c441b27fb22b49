import type { MediaSession } from '../../../src/services/mediaSession';

const ACTIONS = ['play', 'pause'] as const;

/** A page hears of neither calls nor unplugged headphones. */
export function createMediaSession(): MediaSession {
  const session = navigator.mediaSession;
  return {
    show({ title, playing, positionMs, durationMs, speed }) {
      session.metadata = new MediaMetadata({ title });
      session.playbackState = playing ? 'playing' : 'paused';
      session.setPositionState({
        duration: durationMs / 1000,
        position: positionMs / 1000,
        playbackRate: speed,
      });
    },
    hide() {
      session.metadata = null;
      session.playbackState = 'none';
    },
    subscribe(listener) {
      ACTIONS.forEach(action =>
        session.setActionHandler(action, () => listener(action)),
      );
      return () =>
        ACTIONS.forEach(action => session.setActionHandler(action, null));
    },
  };
}
