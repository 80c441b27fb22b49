import { chart, PLAIN_VIEW, rehearsal } from '../../../test/notation';
import type { Span } from '../../chart/lookups';
import type { Chart } from '../../chart/types';
import { displaySegment } from '../displaySegment';
import { countBeats, formatCountdown, nextChange } from '../nextChord';

function next(
  text: string,
  seconds: number,
  loop?: [number, number],
  speedPercent = 100,
): string {
  const song = chart(text);
  const span = loop ? { startMs: loop[0] * 1000, endMs: loop[1] * 1000 } : null;
  const change = nextChange(song.segments, seconds * 1000, span);
  if (!change) {
    return 'End';
  }
  const { name } = displaySegment(
    song,
    song.segments[change.index],
    PLAIN_VIEW,
  );
  return `${name} ${formatCountdown(change.route, speedPercent)}`;
}

describe('the next chord', () => {
  test.each([
    ['G C D', 0.8, 'C in 1.2 s'],
    ['G C D', 2, 'D in 2.0 s'],
    ['G N C', 1, 'C in 3.0 s'],
    ['G G C', 1, 'C in 3.0 s'],
    ['G N G C', 0, 'C in 6.0 s'],
    ['G N G C', 3, 'G in 1.0 s'],
    ['G G/B', 0, 'G/B in 2.0 s'],
    ['G N:123 C', 0, 'C in 2:05'],
    ['G C', 2, 'End'],
    ['G C N', 3, 'End'],
    ['G C', 4, 'End'],
    ['N', 0, 'End'],
  ])('of %s at %d s is %s', (text, seconds, expected) => {
    expect(next(text, seconds)).toBe(expected);
  });

  test('wraps round a loop, also at the end of the song', () => {
    expect(next('G C D Em', 5, [2, 6])).toBe('C in 1.0 s');
    expect(next('G C D Em', 7, [2, 8])).toBe('C in 1.0 s');
    expect(next('G C G', 5, [0, 6])).toBe('C in 3.0 s');
    expect(next('G C D', 4.5, [1, 5])).toBe('G in 0.5 s');
    expect(next('G C D', 2.5, [2, 4])).toBe('C in 1.5 s');
  });

  test('plays into a loop from before it, and on from after it', () => {
    expect(next('G C D Em', 0, [4, 6])).toBe('C in 2.0 s');
    expect(next('G C D Em', 4, [0, 4])).toBe('Em in 2.0 s');
  });

  test('counts down in real seconds', () => {
    expect(next('G C', 0, undefined, 50)).toBe('C in 4.0 s');
    expect(next('G C', 0, undefined, 125)).toBe('C in 1.6 s');
  });
});

describe('beats to the next chord', () => {
  const song = chart('G C D', { bpm: 120 });

  function beats(
    of: Chart,
    ms: number,
    loop: Span | null = null,
  ): number | null {
    return countBeats(of.beatsMs, nextChange(of.segments, ms, loop)!.route);
  }

  test('count 4, 3, 2, 1 through a bar', () => {
    expect([0, 300, 500, 1000, 1500, 1990].map(ms => beats(song, ms))).toEqual([
      4, 4, 3, 2, 1, 1,
    ]);
  });

  test('forgive changes that are a little early or late', () => {
    expect(beats(chart('G:1.93 C:2.14 D', { bpm: 120 }), 1930)).toBe(4);
  });

  test('wrap round a loop that ends after the last beat', () => {
    expect(beats(song, 5000, { startMs: 0, endMs: 6000 })).toBe(2);
    expect(
      beats(chart('G C G', { bpm: 120 }), 5000, { startMs: 0, endMs: 6000 }),
    ).toBe(6);
  });

  test('are hidden where the pulse is unsure', () => {
    expect(beats(chart('G C'), 0)).toBeNull();
    const withTalk = rehearsal(rehearsal(song, chart('N:3')), song);
    expect(beats(withTalk, 4000)).toBeNull();
    expect(beats(withTalk, 7500)).toBeNull();
    expect(beats(withTalk, 9000)).toBe(4);
  });
});
