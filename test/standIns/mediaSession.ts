import type {
  MediaEvent,
  MediaSession,
  NowPlaying,
} from '../../src/services/mediaSession';

export type TestMediaSession = MediaSession & {
  /** What the lock screen shows. */
  shown(): NowPlaying | null;
  emit(event: MediaEvent): void;
};

export function createTestMediaSession(): TestMediaSession {
  const listeners = new Set<(event: MediaEvent) => void>();
  let shown: NowPlaying | null = null;
  return {
    show(nowPlaying) {
      shown = nowPlaying;
    },
    hide() {
      shown = null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    shown: () => shown,
    emit: event => listeners.forEach(listener => listener(event)),
  };
}
