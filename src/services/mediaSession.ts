import type { Unsubscribe } from './subscription';

/** `play` and `pause` come from the system's controls; `interrupted` is a call. */
export type MediaEvent = 'play' | 'pause' | 'interrupted' | 'unplugged';

export type NowPlaying = {
  title: string;
  playing: boolean;
  positionMs: number;
  durationMs: number;
  speed: number;
};

/** The lock-screen controls, which also keep sound going in the background. */
export interface MediaSession {
  show(nowPlaying: NowPlaying): void;
  hide(): void;
  subscribe(listener: (event: MediaEvent) => void): Unsubscribe;
}
