import { createTestMediaSession } from '../../../../test/standIns/mediaSession';
import { createTestOutput } from '../../../../test/standIns/output';
import type { Chart } from '../../../chart/types';
import type { AudioIndex } from '../../audioIndex';
import type { AudioReader } from '../../reader';
import { positionAt } from '../clock';
import { createPlayback } from '../createPlayback';
import { playbackRateFor } from '../samples';
import type { PlaybackSettings } from '../types';

const FRAMES_PER_MS = 8;
const JOIN_FRAMES = 128;
const TWO_HOURS_MS = 7_200_000;
const AT_120_BPM: Chart = {
  keyRoot: null,
  keyMode: null,
  tempoBpm: 120,
  segments: [],
  parts: [],
  beatsMs: [],
  beatPlaces: [],
  tuningCents: null,
};

/** Each sample is its own frame number, so what was heard shows where it came from. */
const readNumbered: AudioReader['read'] = async (start, length) => [
  new Float32Array(length).map((_, frame) => start + frame),
];

function framesOf(startMs: number, endMs: number): number[] {
  return Array.from(
    { length: (endMs - startMs) * FRAMES_PER_MS },
    (_, frame) => startMs * FRAMES_PER_MS + frame,
  );
}

/** How many frames differ from these stretches of the song, the smoothed joins aside. */
function wrongFrames(heard: number[], stretches: [number, number][]): number {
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

function open({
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

afterEach(() => jest.restoreAllMocks());

describe('playing', () => {
  test('plays every frame once, stops at the end, and starts again on Play', async () => {
    const { playback, output, statuses } = open({
      durationMs: 9050,
      positionMs: 1000,
    });
    playback.play();
    await output.advance(9000);
    expect(output.heard()).toHaveLength(8050 * FRAMES_PER_MS);
    expect(wrongFrames(output.heard(), [[1000, 9050]])).toBe(0);
    expect(playback.positionMs()).toBe(9050);
    expect(statuses()).toEqual(['playing', 'paused']);
    expect(output.isAwake()).toBe(false);

    playback.play();
    await output.advance(300);
    expect(playback.positionMs()).toBe(300);
  });

  test('resumes where it paused', async () => {
    const { playback, output } = open();
    playback.play();
    await output.advance(700);
    playback.pause();
    await output.advance(500);
    expect(playback.positionMs()).toBe(700);
    playback.play();
    await output.advance(300);
    expect(
      wrongFrames(output.heard(), [
        [0, 700],
        [700, 1000],
      ]),
    ).toBe(0);
  });

  test('Play straight after Pause leaves the hardware awake', async () => {
    const { playback, output } = open();
    playback.play();
    await output.advance(100);
    playback.pause();
    playback.play();
    await output.advance(100);
    expect(output.isAwake()).toBe(true);
    expect(playback.positionMs()).toBe(200);
  });

  test('holds a few seconds of two hours, and starts on a small slice', async () => {
    const { playback, output, read } = open({
      durationMs: TWO_HOURS_MS,
      positionMs: 7_000_000,
    });
    playback.play();
    for (let second = 0; second < 60; second++) {
      await output.advance(1000);
      expect(output.queuedMs()).toBeGreaterThanOrEqual(2000);
      expect(output.queuedMs()).toBeLessThanOrEqual(6000);
    }
    expect(read.mock.calls[0]).toEqual([
      7_000_000 * FRAMES_PER_MS,
      250 * FRAMES_PER_MS,
      8000,
    ]);
  });

  test('steady playing needs one clock', async () => {
    const { playback, output, listener } = open();
    playback.play();
    await output.advance(100);
    listener.onClock.mockClear();
    await output.advance(5000);
    expect(listener.onClock).not.toHaveBeenCalled();
    expect(listener.onProgress).toHaveBeenLastCalledWith(5100);
  });

  test.each([
    [4000, 8000],
    [44_100, 44_100],
    [96_000, 96_000],
    [176_400, 88_200],
    [384_000, 96_000],
  ])('a %i Hz file plays at %i Hz', (source, played) =>
    expect(playbackRateFor(source)).toBe(played),
  );
});

describe('seeking', () => {
  test('only the last of many seeks sounds, however late an earlier read is', async () => {
    const { playback, output, read, holdNextRead } = open();
    const release = holdNextRead();
    playback.play();
    await output.advance(0);
    for (let toMs = 1000; toMs <= 15_000; toMs += 1000) {
      playback.seek(toMs);
      expect(playback.positionMs()).toBe(toMs);
    }
    release();
    await output.advance(500);
    expect(wrongFrames(output.heard(), [[15_000, 15_500]])).toBe(0);
    expect(read.mock.calls[1][0]).toBe(15_000 * FRAMES_PER_MS);
    expect(output.openQueues()).toBe(1);
  });

  test('a seek while paused stays silent and inside the song', async () => {
    const { playback, output } = open();
    playback.seek(-5000);
    expect(playback.positionMs()).toBe(0);
    playback.seek(99_000);
    await output.advance(200);
    expect(playback.positionMs()).toBe(20_000);
    expect(output.heard()).toEqual([]);
  });

  test('a seek to the end stops', async () => {
    const { playback, output, statuses } = open();
    playback.play();
    playback.seek(20_000);
    await output.advance(100);
    expect(statuses()).toEqual(['playing', 'paused']);
    expect(output.openQueues()).toBe(0);
  });
});

describe('looping', () => {
  test.each([
    ['inside the song', 3001, 4334],
    ['at the end of the song', 18_667, 20_000],
  ])('50 passes %s have no gap and no drift', async (_, startMs, endMs) => {
    const { playback, output } = open({
      loop: { startMs, endMs },
      positionMs: startMs,
    });
    playback.play();
    await output.advance(50 * (endMs - startMs) + 200);
    expect(wrongFrames(output.heard(), Array(50).fill([startMs, endMs]))).toBe(
      0,
    );
    expect(playback.positionMs()).toBe(startMs + 200);
  });

  test('the join has no step in it', async () => {
    const { playback, output } = open({
      loop: { startMs: 1000, endMs: 2000 },
      positionMs: 1000,
    });
    playback.play();
    await output.advance(1100);
    const [before, after] = output.heard().slice(1000 * FRAMES_PER_MS - 1);
    expect(after).toBe(before);
  });

  test('the clock wraps by itself', async () => {
    const { playback, output, listener } = open({
      loop: { startMs: 1000, endMs: 2000 },
      positionMs: 500,
    });
    playback.play();
    await output.advance(100);
    expect(positionAt(listener.onClock.mock.lastCall[0], 1750)).toBe(1250);
  });

  test('a new loop draws the position in, and a seek past it plays on', async () => {
    const { playback, output } = open({ positionMs: 9000 });
    playback.play();
    playback.update({ loop: { startMs: 1000, endMs: 2000 } });
    await output.advance(1300);
    expect(playback.positionMs()).toBe(1300);
    playback.seek(5000);
    await output.advance(300);
    expect(playback.positionMs()).toBe(5300);
  });

  test('turning the loop off drops the passes already queued', async () => {
    const { playback, output } = open({ loop: { startMs: 0, endMs: 1000 } });
    playback.play();
    await output.advance(1500);
    playback.update({ loop: null });
    await output.advance(1500);
    expect(
      wrongFrames(output.heard(), [
        [0, 1000],
        [0, 500],
        [500, 2000],
      ]),
    ).toBe(0);
  });

  test('a loop that ends far ahead is taken up without a break', async () => {
    const { playback, output } = open();
    playback.play();
    await output.advance(1000);
    playback.update({ loop: { startMs: 500, endMs: 12_000 } });
    await output.advance(12_000);
    expect(
      wrongFrames(output.heard(), [
        [0, 12_000],
        [500, 1500],
      ]),
    ).toBe(0);
  });

  test('Play at the end starts at the loop', async () => {
    const { playback, output } = open({
      loop: { startMs: 4000, endMs: 6000 },
      positionMs: 20_000,
    });
    playback.play();
    await output.advance(100);
    expect(playback.positionMs()).toBe(4100);
  });

  test('a loop outside the audio is ignored', async () => {
    const { playback, output, statuses } = open({
      durationMs: 1000,
      loop: { startMs: 4000, endMs: 6000 },
    });
    playback.play();
    await output.advance(1100);
    expect(statuses()).toEqual(['playing', 'paused']);
  });
});

describe('speed', () => {
  test('the position keeps step, and a change skips nothing', async () => {
    const { playback, output } = open({ speedPercent: 50 });
    playback.play();
    await output.advance(2000);
    expect(playback.positionMs()).toBe(1000);
    playback.update({ speedPercent: 125 });
    await output.advance(2000);
    expect(playback.positionMs()).toBe(3500);
    expect(wrongFrames(output.heard(), [[0, 3500]])).toBe(0);
  });

  test('the trainer speeds up after each pass, as far as 100%', async () => {
    const { playback, output, listener } = open({
      loop: { startMs: 0, endMs: 1000 },
      speedPercent: 87,
      trainerEnabled: true,
    });
    playback.play();
    await output.advance(1100);
    expect(output.speed()).toBe(0.87);
    await output.advance(100);
    expect(output.speed()).toBe(0.92);
    await output.advance(6000);
    expect(listener.onTrainerStep.mock.calls.flat()).toEqual([92, 97, 100]);
    expect(output.speed()).toBe(1);
  });
});

describe('count-in', () => {
  test('the position waits for a bar at the chosen speed, on Play but not on a seek', async () => {
    const { playback, output, statuses } = open({
      countIn: AT_120_BPM,
      positionMs: 3000,
      speedPercent: 50,
    });
    playback.play();
    await output.advance(4200);
    expect(statuses()).toEqual(['counting']);
    expect(playback.positionMs()).toBe(3000);
    await output.advance(300);
    expect(playback.positionMs()).toBe(3100);

    playback.seek(8000);
    await output.advance(200);
    expect(playback.positionMs()).toBe(8100);
    expect(statuses()).toEqual(['counting', 'playing']);
  });
});

describe('trouble', () => {
  test('plays up to damage, pauses and says why, and can go on past it', async () => {
    const { playback, output, read, listener, statuses } = open();
    read
      .mockImplementationOnce(readNumbered)
      .mockRejectedValueOnce(new Error('Damaged'));
    playback.play();
    await output.advance(1000);
    expect(listener.onError.mock.calls).toEqual([['Damaged']]);
    expect(statuses()).toEqual(['playing', 'paused']);
    expect(playback.positionMs()).toBe(250);

    playback.seek(5000);
    playback.play();
    await output.advance(100);
    expect(playback.positionMs()).toBe(5100);
  });

  test('an output that will not open is reported', async () => {
    const { playback, output, listener, statuses } = open();
    jest
      .spyOn(output, 'openQueue')
      .mockRejectedValueOnce(new Error('In a call'));
    playback.play();
    await output.advance(100);
    expect(listener.onError.mock.calls).toEqual([['In a call']]);
    expect(statuses()).toEqual(['playing', 'paused']);
  });

  test('the position waits for a slow decode', async () => {
    const { playback, output, read, holdNextRead } = open();
    read.mockImplementationOnce(readNumbered);
    const release = holdNextRead();
    playback.play();
    await output.advance(2000);
    expect(playback.positionMs()).toBe(250);
    release();
    await output.advance(500);
    expect(playback.positionMs()).toBe(750);
  });
});

describe('the system', () => {
  test.each(['pause', 'interrupted', 'unplugged'] as const)(
    '%s pauses, and the lock screen resumes',
    async event => {
      const { playback, output, mediaSession, statuses } = open();
      playback.seek(1000);
      expect(mediaSession.shown()).toBeNull();
      playback.play();
      await output.advance(400);
      mediaSession.emit(event);
      await output.advance(400);
      expect(mediaSession.shown()).toEqual({
        title: 'Song',
        playing: false,
        positionMs: 1400,
        durationMs: 20_000,
        speed: 1,
      });
      mediaSession.emit('play');
      expect(statuses()).toEqual(['playing', 'paused', 'playing']);
    },
  );

  test('disposing in the middle of a read leaves nothing behind', async () => {
    const { playback, output, mediaSession, statuses, holdNextRead } = open();
    const release = holdNextRead();
    playback.play();
    await output.advance(0);
    playback.dispose();
    release();
    mediaSession.emit('play');
    await output.advance(500);
    expect(output.heard()).toEqual([]);
    expect([
      output.openQueues(),
      output.isAwake(),
      mediaSession.shown(),
    ]).toEqual([0, false, null]);
    expect(statuses()).toEqual(['playing']);
  });
});
