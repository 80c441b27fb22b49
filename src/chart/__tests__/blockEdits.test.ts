import fc from 'fast-check';
import { chart, chord, key, rehearsal, written } from '../../../test/notation';
import { clamp } from '../../common/numbers';
import { mergeBlock, moveEdge, setChord, splitBlock } from '../blockEdits';
import { nudge, splitPoint } from '../editPoints';
import { likeliestChords, otherBlocksOf } from '../likeness';
import { MIN_SEGMENT_MS } from '../limits';
import { isDoubtful, lengthOf } from '../lookups';
import { simplifyChart } from '../simplify';
import type { Chart } from '../types';
import { chartAsShown } from '../view';

describe('changing a chord', () => {
  const song = chart('G C G D');

  test('changes one block, several, or clears one', () => {
    const [first, second, third] = song.segments;
    expect(written(setChord(song, [first], chord('Em')))).toBe('Em C G D');
    expect(written(setChord(song, [first, third], chord('G/B')))).toBe(
      'G/B C G/B D',
    );
    expect(written(setChord(song, [second], null))).toBe('G N G D');
    expect(written(song)).toBe('G C G D');
  });

  test('ends the doubt, and keeps the old chord as the first alternative', () => {
    const doubtful = {
      ...song.segments[0],
      confidence: 0.3,
      alternatives: ['Em', 'Bm'].map(chord),
    };
    const [fixed] = setChord(
      { ...song, segments: [doubtful] },
      [doubtful],
      chord('Em'),
    ).segments;
    expect([doubtful, fixed].map(isDoubtful)).toEqual([true, false]);
    expect(fixed.alternatives).toEqual(['G', 'Bm'].map(chord));
  });

  test('offers what else was heard, then the main chords of the key', () => {
    const block = {
      ...song.segments[0],
      alternatives: ['G7', 'Em7'].map(chord),
    };
    expect(likeliestChords(block, key('G'), false)).toEqual(
      ['G7', 'Em7', 'C'].map(chord),
    );
    expect(likeliestChords(block, key('G'), true)).toEqual(
      ['Em', 'C', 'D'].map(chord),
    );
  });

  test('finds the blocks like it in its own part only', () => {
    const both = rehearsal(chart('G G7 G N'), chart('G C'));
    expect(otherBlocksOf(chord('G'), both, both.segments[0])).toEqual([
      both.segments[2],
    ]);
  });
});

describe('timing', () => {
  const song = chart('G C D', { bpm: 120 });
  const middle = song.segments[1];

  test('a block splits at the playhead, or else on the beat nearest its middle', () => {
    expect(written(splitBlock(song, middle, 2500))).toBe('G C:0.5 C:1.5 D');
    expect(splitPoint(middle, song.beatsMs, 2700.4)).toBe(2700);
    expect(splitPoint({ startMs: 2000, endMs: 3800 }, song.beatsMs, 0)).toBe(
      3000,
    );
    expect(splitPoint({ startMs: 2000, endMs: 3800 }, [], 2000)).toBe(2900);
    expect(splitPoint({ startMs: 2000, endMs: 2499 }, [], 2250)).toBeNull();
  });

  test('a block merges into either neighbour', () => {
    expect(written(mergeBlock(song, middle, 'previous'))).toBe('G:4 D');
    expect(written(mergeBlock(song, middle, 'next'))).toBe('G D:4');
  });

  test('merging a slip inside one chord leaves one block', () => {
    const slip = chart('G Bm:1 G C');
    expect(written(mergeBlock(slip, slip.segments[1], 'next'))).toBe('G:5 C');
  });

  test('an edge moves either way', () => {
    expect(written(moveEdge(song, 2000, 1500))).toBe('G:1.5 C:2.5 D');
    expect(written(moveEdge(song, 2000, 3750))).toBe('G:3.75 C:0.25 D');
  });

  test('an edge steps by half beats, or by tenths of a second off the pulse', () => {
    expect(nudge(2000, 1, song.beatsMs)).toBe(2250);
    expect(nudge(2030, -1, song.beatsMs)).toBe(1750);
    expect(nudge(2120, -1, song.beatsMs)).toBe(2000);
    expect(nudge(2000, 1, [])).toBe(2100);
    expect(nudge(9000, -1, song.beatsMs)).toBe(8900);
  });
});

describe('with Simple chords', () => {
  const song = chart('G:1 G7:3 Cmaj7 Am7 Asus2 D/F♯ F♯dim N', { key: 'G' });
  const [g, c] = simplifyChart(song).segments;

  test('only triads show, and those that become equal join', () => {
    expect(written(simplifyChart(song))).toBe('G:4 C Am:4 D F♯dim N');
  });

  test('a correction covers the block as shown, and leaves the sevenths elsewhere', () => {
    expect(written(setChord(song, [g], chord('Em')))).toBe(
      'Em:4 Cmaj7 Am7 Asus2 D/F♯ F♯dim N',
    );
  });

  test('a split shows, and keeps the hidden seventh', () => {
    const split = splitBlock(song, c, 5000);
    expect(written(split)).toContain('Cmaj7:1 Cmaj7:1');
    expect(written(simplifyChart(split))).toContain('C:1 C:1');
  });

  test('an edge passes over a hidden change without leaving a sliver', () => {
    expect(written(moveEdge(song, 4000, 1100))).toMatch(/^G:1 Cmaj7:5 Am7/);
  });
});

test('any run of edits leaves the segments gapless and long enough', () => {
  const names = fc.constantFrom('G', 'G7', 'Gsus4', 'C', 'C/E', 'Am', 'N');
  const blocks = fc.tuple(
    names,
    fc.integer({ min: MIN_SEGMENT_MS, max: 1500 }),
  );
  const songs = fc.array(blocks, { minLength: 1, maxLength: 10 }).map(all =>
    chart(all.map(([name, ms]) => `${name}:${ms / 1000}`).join(' '), {
      bpm: 96,
    }),
  );
  const edit = fc.record({
    kind: fc.constantFrom('change', 'split', 'previous', 'next', 'edge'),
    pick: fc.nat(),
    offsetMs: fc.integer({ min: -2000, max: 2000 }),
    simple: fc.boolean(),
  });
  type Edit = typeof edit extends fc.Arbitrary<infer T> ? T : never;

  function apply(song: Chart, { kind, pick, offsetMs, simple }: Edit): Chart {
    const shown = chartAsShown(song, simple).segments;
    const index = pick % shown.length;
    const [previous, block, next] = [-1, 0, 1].map(step => shown[index + step]);
    if (kind === 'change') {
      return setChord(
        song,
        shown.filter(({ root }) => root === block.root),
        chord('C'),
      );
    }
    if (kind === 'split') {
      const atMs = splitPoint(block, song.beatsMs, block.startMs + offsetMs);
      return atMs === null ? song : splitBlock(song, block, atMs);
    }
    if (kind === 'edge') {
      const toMs =
        next &&
        clamp(
          block.endMs + offsetMs,
          block.startMs + MIN_SEGMENT_MS,
          next.endMs - MIN_SEGMENT_MS,
        );
      return next ? moveEdge(song, block.endMs, toMs) : song;
    }
    return { previous, next }[kind] ? mergeBlock(song, block, kind) : song;
  }

  fc.assert(
    fc.property(songs, fc.array(edit, { maxLength: 12 }), (song, edits) => {
      const before = written(song);
      const { segments } = edits.reduce(apply, song);
      const ends = segments.map(({ endMs }) => endMs);
      expect(segments.map(({ startMs }) => startMs)).toEqual([
        0,
        ...ends.slice(0, -1),
      ]);
      expect(ends.at(-1)).toBe(song.segments.at(-1)?.endMs);
      expect(ends.every(Number.isInteger)).toBe(true);
      expect(Math.min(...segments.map(lengthOf))).toBeGreaterThanOrEqual(
        MIN_SEGMENT_MS,
      );
      expect(written(song)).toBe(before);
    }),
    { seed: 1, numRuns: 500 },
  );
});
