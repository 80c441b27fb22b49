import fc from 'fast-check';
import type { Chart } from '../../../chart/types';
import { countInAt, renderCountIn } from '../countIn';

/** Twenty-four beats from 10 s. */
function chartIn(beatsPerBar: number, tempoBpm = 120): Chart {
  const beats = Array.from({ length: 24 }, (_, beat) => beat);
  return {
    keyRoot: null,
    keyMode: null,
    tempoBpm,
    segments: [],
    parts: [],
    beatsMs: beats.map(beat => 10_000 + (beat * 60_000) / tempoBpm),
    beatPlaces: beats.map(beat =>
      beatsPerBar > 0 ? 1 + (beat % beatsPerBar) : 0,
    ),
    tuningCents: null,
  };
}

test.each([
  ['on a beat in four', 4, 12_000, 4, 2000],
  ['on a beat in three', 3, 11_500, 3, 1500],
  ['where the bar is unsure', 0, 12_000, 4, 2000],
  ['on an upbeat', 4, 11_750, 4, 1750],
  ['on a chord detected just late', 4, 12_060, 4, 2060],
  ['before the pulse begins', 3, 0, 4, 2000],
])('counts one bar %s', (_, beatsPerBar, positionMs, beats, lengthMs) => {
  expect(countInAt(chartIn(beatsPerBar), positionMs)).toEqual({
    beats,
    beatMs: 500,
    lengthMs,
  });
});

test('silence has no count-in', () => {
  expect(
    countInAt(
      { ...chartIn(4), tempoBpm: null, beatsMs: [], beatPlaces: [] },
      0,
    ),
  ).toBeNull();
});

test('every click fits, from anywhere at any tempo', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 20, max: 440 }),
      fc.nat(30_000),
      (tempoBpm, positionMs) => {
        const countIn = countInAt(chartIn(4, tempoBpm), positionMs)!;
        const samples = renderCountIn(countIn, 8000);
        const onsets = samples.filter(
          (sample, frame) =>
            sample !== 0 && !samples[frame - 1] && !samples[frame - 2],
        );
        expect(onsets).toHaveLength(4);
      },
    ),
    { seed: 1 },
  );
});
