import { playbackRateFor } from '../samples';
import { FRAMES_PER_MS, openPlayback, wrongFrames } from './openPlayback';

const TWO_HOURS_MS = 7_200_000;

afterEach(() => jest.restoreAllMocks());

describe('playing', () => {
  test('plays every frame once, stops at the end, and starts again on Play', async () => {
    const { playback, output, statuses } = openPlayback({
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
    const { playback, output } = openPlayback();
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
    const { playback, output } = openPlayback();
    playback.play();
    await output.advance(100);
    playback.pause();
    playback.play();
    await output.advance(100);
    expect(output.isAwake()).toBe(true);
    expect(playback.positionMs()).toBe(200);
  });

  test('holds a few seconds of two hours, and starts on a small slice', async () => {
    const { playback, output, read } = openPlayback({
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
    const { playback, output, listener } = openPlayback();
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
    const { playback, output, read, holdNextRead } = openPlayback();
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
    const { playback, output } = openPlayback();
    playback.seek(-5000);
    expect(playback.positionMs()).toBe(0);
    playback.seek(99_000);
    await output.advance(200);
    expect(playback.positionMs()).toBe(20_000);
    expect(output.heard()).toEqual([]);
  });

  test('a seek to the end stops', async () => {
    const { playback, output, statuses } = openPlayback();
    playback.play();
    playback.seek(20_000);
    await output.advance(100);
    expect(statuses()).toEqual(['playing', 'paused']);
    expect(output.openQueues()).toBe(0);
  });
});
