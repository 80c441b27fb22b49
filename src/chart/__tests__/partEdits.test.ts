import { chart, key, rehearsal } from '../../../test/notation';
import { keyAt, keyOf, partIndexAt, partName } from '../lookups';
import { renamePart, scaleTempo, setKey } from '../partEdits';
import { formatTempo } from '../tempo';

const BOTH = rehearsal(
  chart('G C D G', { key: 'G', bpm: 120 }),
  chart('Am Dm', { key: 'Am', bpm: 60 }),
);

test('talk belongs to the part before it, and a lead-in to the first', () => {
  const [first, second] = BOTH.parts;
  const spaced = {
    ...BOTH,
    parts: [{ ...first, startMs: 1000, endMs: 6000 }, second],
  };
  expect([0, 7000, 8000, 99_000].map(ms => partIndexAt(spaced, ms))).toEqual([
    0, 0, 1, 1,
  ]);
});

test('a part is numbered until it is named', () => {
  const named = renamePart(BOTH, 1, 'Slow one');
  expect([0, 1].map(index => partName(named, index))).toEqual([
    'Part 1',
    'Slow one',
  ]);
});

describe('setting the key', () => {
  test('changes one part, and the project only through its longest', () => {
    const shorter = setKey(BOTH, 1, key('C'));
    expect([keyAt(shorter, 0), keyAt(shorter, 9000), keyOf(shorter)]).toEqual(
      ['G', 'C', 'G'].map(key),
    );
    expect(keyOf(setKey(BOTH, 0, key('Em')))).toEqual(key('Em'));
  });

  test('works in a recording where nothing was heard', () => {
    const silent = { ...chart('N'), parts: [], keyRoot: null, keyMode: null };
    expect(keyAt(silent, 0)).toBeNull();
    expect(keyAt(setKey(silent, partIndexAt(silent, 0), key('D')), 0)).toEqual(
      key('D'),
    );
  });
});

describe('the tempo', () => {
  test('reads as an estimate, or a dash', () => {
    expect([95.6, null].map(formatTempo)).toEqual(['≈ 96 BPM', '—']);
  });

  test.each([
    [4, 'G:4 C:4'],
    [3, 'G:3 C:3'],
    [0, 'G:4 C:4'],
  ])(
    'halves and doubles with its beats, %i to the bar',
    (beatsPerBar, chords) => {
      const slow = chart(chords, { bpm: 60, beatsPerBar });
      const fast = chart(chords, { bpm: 120, beatsPerBar });
      expect(scaleTempo(fast, 0, 0.5)).toEqual(slow);
      expect(scaleTempo(slow, 0, 2)).toEqual({
        ...fast,
        beatsMs: fast.beatsMs.slice(0, -1),
        beatPlaces: fast.beatPlaces.slice(0, -1),
      });
    },
  );

  test('when halved, starts its bars where the chords change', () => {
    const { beatsMs, beatPlaces } = scaleTempo(
      chart('D G:4 C:4 D:4', { bpm: 120 }),
      0,
      0.5,
    );
    expect(beatsMs.filter((_, index) => beatPlaces[index] === 1)).toEqual([
      2000, 6000, 10_000,
    ]);
  });

  test('when doubled, adds no beat where the pulse was lost', () => {
    const broken = {
      ...chart('G:12', { bpm: 60 }),
      beatsMs: [0, 1000, 2000, 9000, 10_000],
      beatPlaces: [0, 0, 0, 0, 0],
    };
    expect(scaleTempo(broken, 0, 2).beatsMs).toEqual([
      0, 500, 1000, 1500, 2000, 9000, 9500, 10_000,
    ]);
  });

  test('of one part leaves the others alone', () => {
    const { parts, beatsMs, tempoBpm } = scaleTempo(BOTH, 0, 0.5);
    expect([tempoBpm, ...parts.map(part => part.tempoBpm)]).toEqual([
      60, 60, 60,
    ]);
    expect(beatsMs).toEqual(chart('G:12', { bpm: 60 }).beatsMs);
  });

  test('stays where someone could count it', () => {
    const brisk = chart('G C', { bpm: 200 });
    expect(scaleTempo(brisk, 0, 2)).toBe(brisk);
  });
});
