import type { Chart } from '../../chart/types';
import type { PlaybackClock } from './clock';

export const MIN_SPEED_PERCENT = 50;
export const MAX_SPEED_PERCENT = 125;
export const TRAINER_STEP_PERCENT = 5;

export type Loop = { startMs: number; endMs: number };

/** `counting` is the count-in, during which the position waits. */
export type PlaybackStatus = 'paused' | 'counting' | 'playing';

export type PlaybackSettings = {
  /** Shown on the lock screen. */
  title: string;
  loop: Loop | null;
  speedPercent: number;
  /** Speeds up after each pass of the loop, until 100%. */
  trainerEnabled: boolean;
  /** The chart whose pulse Play counts in; null starts at once. */
  countIn: Chart | null;
};

export type PlaybackListener = {
  onStatus(status: PlaybackStatus): void;
  /** Whenever the last clock stops being right. */
  onClock(clock: PlaybackClock): void;
  /** About ten times a second while playing, also where timers are halted. */
  onProgress(positionMs: number): void;
  onTrainerStep(speedPercent: number): void;
  /** Playback has paused; the message is for the user. */
  onError(message: string): void;
};

export interface Playback {
  /** At the end of the song it starts again, from the loop if there is one. */
  play(): void;
  pause(): void;
  /** From before a loop the song plays into it; from after, on to its end. */
  seek(positionMs: number): void;
  /** Unchanged values do nothing. A new loop draws the position into it. */
  update(changes: Partial<PlaybackSettings>): void;
  positionMs(): number;
  /** No callback follows. */
  dispose(): void;
}
