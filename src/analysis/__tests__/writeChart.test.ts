import fc from 'fast-check';
import { createFixedModel } from '../../../test/standIns/model';
import { silence } from '../../../test/synth';
import { seededNoise } from '../../../test/synth/random';
import { sameChord } from '../../theory/chords';
import { chordOf } from '../../chart/lookups';
import { cheapestRuns } from '../charting/viterbi';
import { writeChart } from '../charting/writeChart';
import {
  CLASS_COUNT,
  FRAME_MS,
  NO_CHORD,
  STEPS_PER_FRAME,
  TRACKS,
  type Hearing,
  type Tracks,
} from '../frames';
import { listen } from '../listening/listen';
import { readerOf } from './support';

/** Random rows, each held for a few frames. */
function randomHearing(
  seed: number,
  durationMs: number,
  restlessness: number,
): Hearing {
  const noise = seededNoise(seed);
  const frameCount = Math.ceil(durationMs / FRAME_MS);
  const tracks = TRACKS.map(({ name, width }) => {
    const bytes = new Uint8Array(width * frameCount);
    let row = new Uint8Array(width);
    for (let frame = 0; frame < frameCount; frame++) {
      row =
        frame === 0 || Math.abs(noise()) < restlessness
          ? row.map(() => 128 + 128 * noise())
          : row;
      bytes.set(row, width * frame);
    }
    return [name, bytes];
  });
  return {
    ...(Object.fromEntries(tracks) as Tracks),
    durationMs,
    tuningCents: 0,
  };
}

test('whatever the model says, the chart keeps its rules', () => {
  fc.assert(
    fc.property(
      fc.nat(10_000),
      fc.oneof(
        fc.integer({ min: 250, max: 900 }),
        fc.integer({ min: 250, max: 20_000 }),
      ),
      fc.constantFrom(0.02, 0.3, 1),
      (seed, durationMs, restlessness) => {
        const { segments, beatsMs, beatPlaces, tempoBpm } = writeChart(
          randomHearing(seed, durationMs, restlessness),
        );
        expect([0, ...segments.map(segment => segment.endMs)]).toEqual([
          ...segments.map(segment => segment.startMs),
          durationMs,
        ]);
        const broken = segments.filter(
          (segment, i) =>
            segment.endMs - segment.startMs < 250 ||
            !(segment.confidence >= 0 && segment.confidence <= 1) ||
            segment.alternatives.some(other =>
              sameChord(other, chordOf(segment)),
            ) ||
            (i > 0 && sameChord(chordOf(segments[i - 1]), chordOf(segment))),
        );
        expect(broken).toEqual([]);
        expect(
          beatsMs.every(
            (ms, i) => ms >= 0 && ms < (beatsMs[i + 1] ?? durationMs),
          ),
        ).toBe(true);
        expect(beatPlaces).toHaveLength(beatsMs.length);
        expect(tempoBpm === null || (tempoBpm >= 40 && tempoBpm <= 220)).toBe(
          true,
        );
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('smoothing changes state only where that saves more than it costs', () => {
  function path(switches: number[], states = [0, 0]): string {
    // On their own, the frames favour 0 1 0 0 1 1.
    const frames = Uint8Array.of(0, 1, 1, 0, 0, 1, 0, 1, 1, 0, 1, 0);
    const costs = {
      frames,
      frameUnit: 2,
      states,
      switches: new Float32Array(switches),
    };
    return cheapestRuns(costs, { start: 10, end: 16 })
      .map(run => String(run.state).repeat(run.end - run.start))
      .join('');
  }
  expect(path([3, 3, 3, 3, 3, 3])).toBe('000011');
  expect(path([9, 0.5, 0.5, 9, 0.5, 9])).toBe('010011');
  expect(path([3, 3, 3, 3, 3, 3], [0, 1])).toBe('000000');
});

test('13 s without chords split a song only if the beat stops too', async () => {
  const hearing = await listen(createFixedModel(), await readerOf(silence(40)));
  const [from, to] = [144, 288];
  for (let cell = CLASS_COUNT * from; cell < CLASS_COUNT * to; cell++) {
    hearing.chords[cell] = cell % CLASS_COUNT === NO_CHORD ? 0 : 255;
  }
  expect(writeChart(hearing).parts).toHaveLength(1);
  hearing.onset.fill(0, STEPS_PER_FRAME * from, STEPS_PER_FRAME * to);
  expect(writeChart(hearing).parts).toHaveLength(2);
});
