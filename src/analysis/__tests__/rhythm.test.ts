import { join, silence, strum, talk } from '../../../test/synth';
import { hear, keyNameOf } from './support';

test.each([70, 120, 170, 175])(
  'strums at %d BPM read within 1 BPM',
  async bpm => {
    const { tempoBpm } = await hear(strum('G C D Em', { bpm, repeat: 2 }));
    expect(tempoBpm).toBeGreaterThanOrEqual(bpm - 1);
    expect(tempoBpm).toBeLessThanOrEqual(bpm + 1);
  },
);

test.each([3, 4])('finds every beat, and bars of %d', async beatsPerChord => {
  const chart = await hear(
    join(
      silence(3),
      strum('G C D Em', { beatsPerChord, repeat: 2 }),
      silence(3),
    ),
  );
  const beats = [...Array(8 * beatsPerChord).keys()];
  expect(chart.beatsMs).toEqual(
    beats.map(beat => expect.closeTo(3000 + 500 * beat, -2)),
  );
  expect(chart.beatPlaces).toEqual(
    beats.map(beat => 1 + (beat % beatsPerChord)),
  );
});

test('chords in free time get no beats', async () => {
  const chords = 'G C D Em Am D G C Em D C G'.split(' ');
  const seconds = [
    1.3, 2.9, 0.8, 2.1, 3.4, 1.1, 1.75, 2.55, 0.95, 3.1, 1.5, 2.3,
  ];
  const chart = await hear(
    join(
      ...chords.map((chord, i) =>
        strum(chord, { bpm: 60 / seconds[i], beatsPerChord: 1 }),
      ),
    ),
  );
  expect(chart.segments.length).toBeGreaterThanOrEqual(chords.length);
  expect(chart.beatsMs).toEqual([]);
});

describe('parts', () => {
  test('five pieces with talk between them each get their key and tempo', async () => {
    const pieces = [
      { chords: 'G C D G', key: 'G major', bpm: 120 },
      { chords: 'Am Dm E Am', key: 'A minor', bpm: 96 },
      { chords: 'E A B E', key: 'E major', bpm: 140 },
      { chords: 'F Bb C F', key: 'F major', bpm: 84 },
      { chords: 'D G A D', key: 'D major', bpm: 110 },
    ];
    const chart = await hear(
      join(
        ...pieces.flatMap(({ chords, bpm }) => [
          talk(10, bpm),
          strum(chords, { bpm, repeat: 2 }),
        ]),
      ),
    );
    let endMs = 0;
    expect(chart.parts).toMatchObject(
      pieces.map(({ bpm }) => {
        const startMs = endMs + 10_000;
        endMs = startMs + (32 * 60_000) / bpm;
        return {
          startMs: expect.closeTo(startMs, -3),
          endMs: expect.closeTo(endMs, -3),
          tempoBpm: expect.closeTo(bpm, 0),
        };
      }),
    );
    expect(chart.parts.map(keyNameOf)).toEqual(pieces.map(piece => piece.key));
    expect(keyNameOf(chart)).toBe('F major');
  });

  test('a song with a short break stays one', async () => {
    const verse = strum('G C D G');
    const chart = await hear(join(verse, silence(5), verse));
    expect(chart.parts).toMatchObject([{ startMs: 0, endMs: 21_000 }]);
  });

  test('a chord tried during the talk does not join two pieces', async () => {
    const chart = await hear(
      join(strum('G C D G'), talk(5), strum('E'), talk(5), strum('E A B E')),
    );
    expect(chart.parts.map(keyNameOf)).toEqual(['G major', 'E major']);
  });
});
