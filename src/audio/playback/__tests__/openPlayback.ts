import { createTestMediaSession } from '../../../../test/standIns/mediaSession';
import { createTestOutput } from '../../../../test/standIns/output';
import type { AudioIndex } from '../../audioIndex';
import type { AudioReader } from '../../reader';
import { createPlayback } from '../createPlayback';
import type { PlaybackSettings } from '../types';

export const FRAMES_PER_MS = 8;
const JOIN_FRAMES = 128;

/** Each sample is its own frame number, so what was heard shows where it came from. */
export const readNumbered: AudioReader['read'] = async (start, length) => [
  new Float32Array(length).map((_, frame) => start + frame),
];

function framesOf(startMs: number, endMs: number): number[] {
  return Array.from(
    { length: (endMs - startMs) * FRAMES_PER_MS },
    (_, frame) => startMs * FRAMES_PER_MS + frame,
  );
}

/** How many frames differ from these stretches of the song, the smoothed joins aside. */
export function wrongFrames(
  heard: number[],
  stretches: [number, number][],
): number {
  const wanted = stretches.flatMap(stretch =>
    framesOf(...stretch).fill(NaN, 0, JOIN_FRAMES),
  );
  return wanted.filter(
    (frame, index) => !Number.isNaN(frame) && heard[index] !== frame,
  ).length;
}

type Setup = Partial<PlaybackSettings> & {
  durationMs?: number;
  positionMs?: number;
};

export function openPlayback({
  durationMs = 20_000,
  positionMs = 0,
  ...settings
}: Setup = {}) {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  const output = createTestOutput(ms => (nowMs += ms));
  const mediaSession = createTestMediaSession();
  const read = jest.fn(readNumbered);
  const listener = {
    onStatus: jest.fn(),
    onClock: jest.fn(),
    onProgress: jest.fn(),
    onTrainerStep: jest.fn(),
    onError: jest.fn(),
  };
  const playback = createPlayback(
    { output, mediaSession },
    {
      read,
      index: { durationMs, sampleRate: 1000 * FRAMES_PER_MS } as AudioIndex,
    },
    {
      positionMs,
      listener,
      settings: {
        title: 'Song',
        loop: null,
        speedPercent: 100,
        trainerEnabled: false,
        countIn: null,
        ...settings,
      },
    },
  );
  const statuses = (): string[] => listener.onStatus.mock.calls.flat();

  /** Holds the next read back until the returned function is called. */
  function holdNextRead(): () => void {
    let release!: () => void;
    const held = new Promise<void>(resolve => (release = resolve));
    read.mockImplementationOnce((...range) =>
      held.then(() => readNumbered(...range)),
    );
    return release;
  }

  return {
    playback,
    output,
    mediaSession,
    read,
    listener,
    statuses,
    holdNextRead,
  };
}
