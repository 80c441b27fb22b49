import { chart } from '../../../test/notation';
import { dragLoopEnd, loopAround, stepLoopEnd } from '../loopEnds';

const song = chart('G:2.1 C:1.9 D Em', { bpm: 100 });
const loop = { startMs: 2100, endMs: 6000 };

test('a loop spans both chords, whichever was tapped first', () => {
  const [, c, d] = song.segments;
  expect([loopAround(c, d), loopAround(d, c)]).toEqual([loop, loop]);
  expect(loopAround(c, c)).toEqual({ startMs: 2100, endMs: 4000 });
});

describe('a dragged end', () => {
  test('rests on a chord change before a nearer beat', () => {
    expect(dragLoopEnd(song, loop, 'endMs', 4150).endMs).toBe(4000);
  });

  test('rests on a beat, or on a half second without beats', () => {
    expect(dragLoopEnd(song, loop, 'startMs', 1100).startMs).toBe(1200);
    expect(
      dragLoopEnd({ ...song, beatsMs: [] }, loop, 'startMs', 1100).startMs,
    ).toBe(1000);
  });

  test('stays within the song', () => {
    expect(dragLoopEnd(song, loop, 'startMs', -5000).startMs).toBe(0);
    expect(dragLoopEnd(song, loop, 'endMs', 99_000).endMs).toBe(8000);
  });

  test('never reaches the other end', () => {
    expect(dragLoopEnd(song, loop, 'startMs', 6000)).toBe(loop);
    expect(dragLoopEnd(song, loop, 'endMs', 0)).toBe(loop);
  });
});

test('an end steps from change to change', () => {
  expect(stepLoopEnd(song.segments, loop, 'startMs', -1).startMs).toBe(0);
  expect(stepLoopEnd(song.segments, loop, 'startMs', 1).startMs).toBe(4000);
  expect(stepLoopEnd(song.segments, loop, 'endMs', -1).endMs).toBe(4000);
  const toTheEnd = stepLoopEnd(song.segments, loop, 'endMs', 1);
  expect(toTheEnd.endMs).toBe(8000);
  expect(stepLoopEnd(song.segments, toTheEnd, 'endMs', 1)).toBe(toTheEnd);
});
