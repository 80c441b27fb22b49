import { positionAt } from '../clock';
import { FRAMES_PER_MS, openPlayback, wrongFrames } from './openPlayback';

afterEach(() => jest.restoreAllMocks());

describe('looping', () => {
  test.each([
    ['inside the song', 3001, 4334],
    ['at the end of the song', 18_667, 20_000],
  ])('50 passes %s have no gap and no drift', async (_, startMs, endMs) => {
    const { playback, output } = openPlayback({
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
    const { playback, output } = openPlayback({
      loop: { startMs: 1000, endMs: 2000 },
      positionMs: 1000,
    });
    playback.play();
    await output.advance(1100);
    const [before, after] = output.heard().slice(1000 * FRAMES_PER_MS - 1);
    expect(after).toBe(before);
  });

  test('the clock wraps by itself', async () => {
    const { playback, output, listener } = openPlayback({
      loop: { startMs: 1000, endMs: 2000 },
      positionMs: 500,
    });
    playback.play();
    await output.advance(100);
    expect(positionAt(listener.onClock.mock.lastCall[0], 1750)).toBe(1250);
  });

  test('a new loop draws the position in, and a seek past it plays on', async () => {
    const { playback, output } = openPlayback({ positionMs: 9000 });
    playback.play();
    playback.update({ loop: { startMs: 1000, endMs: 2000 } });
    await output.advance(1300);
    expect(playback.positionMs()).toBe(1300);
    playback.seek(5000);
    await output.advance(300);
    expect(playback.positionMs()).toBe(5300);
  });

  test('turning the loop off drops the passes already queued', async () => {
    const { playback, output } = openPlayback({
      loop: { startMs: 0, endMs: 1000 },
    });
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
    const { playback, output } = openPlayback();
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
    const { playback, output } = openPlayback({
      loop: { startMs: 4000, endMs: 6000 },
      positionMs: 20_000,
    });
    playback.play();
    await output.advance(100);
    expect(playback.positionMs()).toBe(4100);
  });

  test('a loop outside the audio is ignored', async () => {
    const { playback, output, statuses } = openPlayback({
      durationMs: 1000,
      loop: { startMs: 4000, endMs: 6000 },
    });
    playback.play();
    await output.advance(1100);
    expect(statuses()).toEqual(['playing', 'paused']);
  });
});
