import type { Chart } from '../../../chart/types';
import { openPlayback, wrongFrames } from './openPlayback';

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

afterEach(() => jest.restoreAllMocks());

describe('speed', () => {
  test('the position keeps step, and a change skips nothing', async () => {
    const { playback, output } = openPlayback({ speedPercent: 50 });
    playback.play();
    await output.advance(2000);
    expect(playback.positionMs()).toBe(1000);
    playback.update({ speedPercent: 125 });
    await output.advance(2000);
    expect(playback.positionMs()).toBe(3500);
    expect(wrongFrames(output.heard(), [[0, 3500]])).toBe(0);
  });

  test('the trainer speeds up after each pass, as far as 100%', async () => {
    const { playback, output, listener } = openPlayback({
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
    const { playback, output, statuses } = openPlayback({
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
