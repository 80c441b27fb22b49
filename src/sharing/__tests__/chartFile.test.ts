import { ChordProParser, type Song } from 'chordsheetjs';
import fc from 'fast-check';
import { chart, PLAIN_VIEW, rehearsal } from '../../../test/notation';
import { leadSheetOf } from '../../chart/export/leadSheet';
import { renamePart } from '../../chart/partEdits';
import type { Chart } from '../../chart/types';
import type { ChartView } from '../../chart/view';
import { chartFile } from '../chartFile';

const SONG = chart('A E/G♯ F♯m D A E/G♯ F♯m D Bm7:1 E:1 A:1.5 E7:0.5 N A', {
  key: 'A',
  bpm: 120,
});
const BOTH = rehearsal(
  chart('G C N:12', { key: 'G', bpm: 120 }),
  chart('Dm:3 B♭:3', { key: 'Dm', bpm: 60, beatsPerBar: 3 }),
);

function plainText(song: Chart, view: Partial<ChartView> = {}): string {
  return chartFile(
    leadSheetOf(song, { ...PLAIN_VIEW, ...view }, 'Harbour'),
    'Plain text',
  ).text;
}

function music(song: Chart, view: Partial<ChartView> = {}): string[] {
  return plainText(song, view).trimEnd().split('\n\n')[1].split('\n');
}

function parsedChordPro(
  song: Chart,
  title: string,
  view: Partial<ChartView> = {},
): Song {
  const { text } = chartFile(
    leadSheetOf(song, { ...PLAIN_VIEW, ...view }, title),
    'ChordPro',
  );
  return new ChordProParser().parse(text);
}

describe('plain text', () => {
  test('has the title, capo, key, tempo and bars as the guitarist plays them', () => {
    expect(plainText(SONG, { capo: 2 })).toBe(`Harbour
Capo: 2
Key: G major (sounds as A major)
Tempo: 120 BPM
Time: 4/4

0:00 | G     | D/F#     | Em   | C | x2
0:16 | Am7 D | G . . D7 | N.C. | G |
`);
  });

  test('gives each part its own name, key, tempo and time', () => {
    expect(plainText(renamePart(BOTH, 1, 'Waltz'))).toBe(`Harbour

[Part 1]
Key: G major
Tempo: 120 BPM
Time: 4/4

0:00 | G | C |

[Waltz]
Key: D minor
Tempo: 60 BPM
Time: 3/4

0:16 | Dm | Bb |
`);
  });

  test('follows a transposition and Simple chords', () => {
    const view = { transpose: -2, simpleChords: true };
    expect(plainText(SONG, view)).toContain(
      'Transposed: down 2 from the recording\nKey: G major\n',
    );
    expect(music(SONG, view)[1]).toBe('0:16 | Am D | G . . D | N.C. | G |');
  });

  test.each([
    ['beats', {}],
    ['sure bars', { bpm: 120, beatsPerBar: 0 }],
  ])(
    'without %s lists the chords in order, with no bar lines',
    (_lack, pulse) => {
      expect(music(chart('N:3 C Am:5 F G7 N C', pulse))).toEqual([
        '0:03   C   Am   F   G7',
        '0:16   C',
      ]);
    },
  );

  test('goes from a free opening into bars without repeating a chord', () => {
    const song = chart('Am:3.9 C:2.1 F G C', { bpm: 120 });
    const late = {
      ...song,
      beatsMs: song.beatsMs.slice(8),
      beatPlaces: song.beatPlaces.slice(8),
    };
    expect(music(late)).toEqual(['0:00   Am', '0:04 | C  | F | G | C |']);
  });

  test('counts out a short bar, and makes no bar of a stray first or last beat', () => {
    const song = chart('G:2.5 C:1 D Em G:2.5', { key: 'G', bpm: 120 });
    const beatPlaces = [...'4|1234|12|1234|1234|1234|1'.replace(/\|/g, '')].map(
      Number,
    );
    expect(music({ ...song, beatPlaces })).toEqual([
      '0:00 | G | C . | D | Em |',
      '0:07 | G |',
    ]);
  });

  test('puts early and late changes on their beat, and a pickup on its own line', () => {
    expect(
      music(chart('N:1.5 G:0.3 C:2.3 F:1.7 G:2.2 C', { bpm: 120 })),
    ).toEqual(['0:00 | N.C. . . G |', '0:02 | C          | F | G | C |']);
  });
});

describe('ChordPro', () => {
  test('writes bars as chord lines', () => {
    const sheet = leadSheetOf(SONG, { ...PLAIN_VIEW, capo: 2 }, 'Harbour');
    expect(chartFile(sheet, 'ChordPro').text).toContain(`
| [G] | [D/F#] | [Em] | [C] | x2
| [Am7] [D] | [G] . . [D7] | N.C. | [G] |
`);
  });

  test('is read by ChordSheetJS', () => {
    const song = parsedChordPro(SONG, 'Harbour', { capo: 2 });
    expect([song.title, song.key, song.capo, song.tempo, song.time]).toEqual([
      'Harbour',
      'G',
      '2',
      '120',
      '4/4',
    ]);
    expect(song.getChords()).toEqual([
      'G',
      'D/F#',
      'Em',
      'C',
      'Am7',
      'D',
      'D7',
    ]);
  });

  test('has chords of every quality that ChordSheetJS can transpose, without beats too', () => {
    const song = parsedChordPro(
      chart('C Cm C7 Cmaj7 Cm7 Cdim Caug Csus2 Csus4 C/G'),
      'All',
    );
    const chords = song.transpose(2).getChords();
    expect(chords).toHaveLength(10);
    expect(chords.filter(name => !name.startsWith('D'))).toEqual([]);
  });

  test('gives each part its key', () => {
    expect(parsedChordPro(BOTH, 'Thursday').metadata.get('key')).toEqual([
      'G',
      'Dm',
    ]);
  });

  test.each([
    ['a} {capo: 9', 'a} {capo: 9'],
    ['#1 [Am] 100%{x} \\', '#1 [Am] 100%{x} \\'],
    ['Two\n{key: B}\r\nlines', 'Two {key: B} lines'],
    ['Águas "ao vivo" in B♭ 🎸', 'Águas "ao vivo" in B♭ 🎸'],
    ['take="2" again', 'take=”2” again'],
  ])('keeps the title and part name %j as text', (name, read) => {
    const song = parsedChordPro(renamePart(BOTH, 0, name), name);
    expect(song.title).toBe(read);
    expect(song.lines[2].items).toMatchObject([
      { name: 'comment', value: read },
    ]);
    expect(song.getChords()).toEqual(['G', 'C', 'Dm', 'Bb']);
  });

  test('keeps any title whole', () => {
    const unit = fc.constantFrom(...'ab {}[]\\"\'=:#%|-');
    const letters = (text: unknown): string =>
      String(text).replace(/[\s"”]/g, '');
    fc.assert(
      fc.property(fc.string({ unit }), tail => {
        const title = `a${tail}`;
        expect(letters(parsedChordPro(BOTH, title).title)).toBe(letters(title));
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

test.each([
  ['Águas (2)', 'Águas (2).txt'],
  ['../AC/DC: "Live"?', 'AC DC Live.txt'],
  ['...', 'Chart.txt'],
  ['🎸'.repeat(100), `${'🎸'.repeat(60)}.txt`],
])('the file for %j has a safe name', (title, fileName) => {
  expect(
    chartFile(leadSheetOf(SONG, PLAIN_VIEW, title), 'Plain text'),
  ).toMatchObject({ title, fileName });
});
