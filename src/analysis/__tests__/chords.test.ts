import {
  applause,
  hiss,
  join,
  mainsHum,
  pan,
  silence,
  strum,
  talk,
} from '../../../test/synth';
import { chordsOf, hear, keyNameOf } from './support';

const SONG = 'G C D Em';

test('hears the chords, key and tuning of a clean take', async () => {
  const chart = await hear(strum('G C D G Em C D G'));
  expect(chordsOf(chart)).toBe('G C D G Em C D G');
  expect(keyNameOf(chart)).toBe('G major');
  expect(chart.tuningCents).toBeCloseTo(0, -1);
});

test('tells a minor key from its relative major', async () => {
  expect(keyNameOf(await hear(strum('Am Dm E Am F Dm E Am')))).toBe('A minor');
});

describe('tuning', () => {
  test.each([-40, -20, 40])(
    '%d cents off gives the same chords',
    async cents => {
      const chart = await hear(strum(SONG, { cents }));
      expect(chordsOf(chart)).toBe(SONG);
      expect(chart.tuningCents).toBeCloseTo(cents, -1);
    },
  );

  test('a song on the quarter tone keeps one neighbour across windows', async () => {
    const chart = await hear(
      join(
        strum(SONG, { cents: 47, repeat: 8 }),
        strum(SONG, { cents: 55, repeat: 6 }),
      ),
    );
    const roots = chart.segments.map(segment => segment.root).join(' ');
    expect(`${roots} `).toMatch(/^(7 0 2 4 ){14}$|^(8 1 3 5 ){14}$/);
  });

  test('a minute of talk does not decide the tuning of the song after it', async () => {
    const chart = await hear(join(talk(64), strum(SONG, { cents: -40 })));
    expect(chordsOf(chart)).toBe(`N ${SONG}`);
  });
});

test.each([
  ['silence', () => silence(8)],
  ['noise', () => hiss(8)],
  ['50 Hz hum', () => mainsHum(8, 50)],
  ['60 Hz hum', () => mainsHum(8, 60)],
  ['speech', () => talk(8)],
  ['applause', () => applause(8)],
])('%s has no chord, key, tempo, tuning or parts', async (_, sound) => {
  expect(await hear(sound())).toMatchObject({
    segments: [{ startMs: 0, endMs: 8000, root: null }],
    keyRoot: null,
    keyMode: null,
    tempoBpm: null,
    tuningCents: null,
    beatsMs: [],
    parts: [],
  });
});

test.each([
  ['opposite-phase stereo', () => pan(strum(SONG), 1, -1)],
  ['a silent left channel', () => pan(strum(SONG), 0, 1)],
  ['a take 50 dB quieter', () => pan(strum(SONG), 0.003)],
  ['8 kHz', () => strum(SONG, { sampleRate: 8000 })],
  ['48 kHz', () => strum(SONG, { sampleRate: 48_000 })],
  ['96 kHz', () => strum(SONG, { sampleRate: 96_000 })],
])('%s gives the clean chords', async (_, sound) => {
  expect(chordsOf(await hear(sound()))).toBe(SONG);
});

test('three minutes of G and C are 90 blocks, with no seam between windows', async () => {
  const chart = await hear(strum('G C', { repeat: 45 }));
  expect(chordsOf(chart)).toBe(Array(45).fill('G C').join(' '));
  const errors = chart.segments.map((segment, index) =>
    Math.abs(segment.startMs - 2000 * index),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(150);
});

test('one strum of Am is Am', async () => {
  const chart = await hear(strum('Am', { bpm: 30, beatsPerChord: 1 }));
  expect(chordsOf(chart)).toBe('Am');
  expect(chart.beatsMs).toEqual([]);
});

test.each([1, 100, 249])(
  'a file of %d ms is one no-chord segment',
  async ms => {
    const sound = strum('Am');
    const chart = await hear({
      ...sound,
      channels: [sound.channels[0].slice(0, Math.floor(22.05 * ms))],
    });
    expect(chart.segments).toMatchObject([
      { startMs: 0, endMs: ms, root: null },
    ]);
    expect(chart.keyRoot).toBeNull();
  },
);

describe('qualities', () => {
  test.each([
    'C Am7 Dm7 G7 Cmaj7',
    'C Bdim Am Caug F',
    'G Asus2 Em Dsus4 G',
    'D Dsus4 D Dsus2 D',
    'G G7 C Cmaj7',
    'G D/F# Em C/E D',
  ])('hears %s', async chords => {
    expect(chordsOf(await hear(strum(chords)))).toBe(chords);
  });

  test.each(['B4 C5 D5 B4', 'G5 F#5 E5 D5'])(
    'the passing notes in %s leave G plain',
    async melody => {
      expect(chordsOf(await hear(strum('G', { melody, repeat: 4 })))).toBe('G');
    },
  );

  test("a power chord takes the key's third", async () => {
    const chart = await hear(strum('G C D G E5 C5 A5 D5 G C D G'));
    expect(chordsOf(chart)).toBe('G C D G Em C Am D G C D G');
  });
});

test('two chords at once get less confidence than one, and both are offered', async () => {
  const clash = pan(strum('C'), 0.5);
  strum('D').channels[0].forEach(
    (sample, i) => (clash.channels[0][i] += sample / 2),
  );
  const [clear] = (await hear(strum('C'))).segments;
  const [unclear] = (await hear(clash)).segments;
  expect(unclear.confidence).toBeLessThan(clear.confidence);
  expect([unclear, ...unclear.alternatives].map(chord => chord.root)).toEqual(
    expect.arrayContaining([0, 2]),
  );
});
