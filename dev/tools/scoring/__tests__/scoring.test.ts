import type { Chart, Segment } from '../../../../src/chart/types';
import type { Quality } from '../../../../src/theory/types';
import { parseHarte, toneBits } from '../harte';
import type { Label, Labels } from '../labelledFolder';
import { score, scoreByConfidence, type Scored } from '../measures';

function clip(chart: Partial<Chart>, labels: Partial<Labels>): Scored {
  return {
    chart: chart as Chart,
    labels: {
      chords: [],
      performed: [],
      beats: [],
      key: null,
      tempoBpm: null,
      ...labels,
    },
  };
}

/** A second each. */
function labelled(text: string): Label[] {
  return text.split(' ').map((label, i) => ({
    startMs: 1000 * i,
    endMs: 1000 * (i + 1),
    harmony: parseHarte(label),
  }));
}

function found(
  startMs: number,
  endMs: number,
  root: number | null,
  quality: Quality,
  confidence = 1,
): Segment {
  return {
    startMs,
    endMs,
    root,
    quality,
    bass: null,
    confidence,
    alternatives: [],
  };
}

test.each([
  ['C', 0, [0, 4, 7]],
  ['Db:min7', 1, [0, 3, 7, 10]],
  ['F#:9/1', 6, [0, 4, 7, 10]],
  ['A:(1,5)/5', 9, [0, 7]],
  ['E:7(#9,*5)', 4, [0, 4, 10]],
  ['G:maj(11)/4', 7, [0, 4, 5, 7]],
  ['N', null, []],
])('reads the label %s', (label, root, tones) => {
  expect(parseHarte(label)).toEqual({ root, tones: toneBits(tones) });
});

test.each(['H:maj', 'C:major', ''])('refuses the label "%s"', label => {
  expect(() => parseHarte(label)).toThrow('not a Harte chord label');
});

test('chord measures skip labels outside their vocabulary, and weigh the rest by time', () => {
  const chords = labelled('C:7 A:min X C:sus4 N G');
  const segments = [
    found(0, 1500, 0, 'maj'),
    found(1500, 4000, 9, 'min'),
    found(4000, 5000, null, 'maj'),
    found(5000, 6000, 7, 'sus4'),
  ];
  const clips = [clip({ segments }, { chords, performed: chords })];
  expect(score('majmin', clips)).toBe(62.5);
  expect(score('sevenths', clips)).toBe(37.5);
});

test('a key must match exactly, and a tempo within 4%', () => {
  const labels = { key: { root: 0, mode: 'major' }, tempoBpm: 100 } as const;
  const clips = [
    clip({ keyRoot: 0, keyMode: 'major', tempoBpm: 200 }, labels),
    clip({ keyRoot: 0, keyMode: 'minor', tempoBpm: 103.9 }, labels),
    clip({ keyRoot: 5, keyMode: 'minor', tempoBpm: 60 }, {}),
  ];
  expect([
    score('key', clips),
    score('tempo', clips),
    score('key', clips.slice(2)),
  ]).toEqual([50, 50, null]);
});

test('a labelled beat is matched once, within 70 ms', () => {
  const beats = [0, 500, 1000, 1500].map(ms => ({ ms, place: 1 }));
  expect(
    score('beats', [clip({ beatsMs: [10, 20, 570, 1071] }, { beats })]),
  ).toBe(50);
});

test('time is ranked by confidence', () => {
  const segments = [0.9, 0.2, 0.8, 0.7, 0.6].map((confidence, i) =>
    found(1000 * i, 1000 * (i + 1), 0, 'maj', confidence),
  );
  const fifths = scoreByConfidence([
    clip({ segments }, { chords: labelled('C G C C C') }),
  ]);
  expect(fifths.map(fifth => fifth.right)).toEqual([0, 100, 100, 100, 100]);
});
