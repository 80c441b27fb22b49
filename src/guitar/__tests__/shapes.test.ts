import { Chord as TonalChord } from 'tonal';
import { chord, key, note } from '../../../test/notation';
import { INTERVALS, PITCH_CLASSES } from '../../theory/chords';
import { chordName } from '../../theory/names';
import type { PlayableChord, PlayableQuality } from '../../theory/types';
import { shapeCaption, spokenShape } from '../describeShape';
import { easiestShape, FRETS_SHOWN, shapesOf, type Shape } from '../shapes';
import { variationsOf } from '../variations';

const TUNING_MIDI = [40, 45, 50, 55, 59, 64];
const EVERY_QUALITY = Object.keys(INTERVALS) as PlayableQuality[];

function tab(shape: Shape | null): string {
  const frets = shape?.frets ?? [];
  return frets
    .map(fret => (fret < 0 ? 'x' : fret))
    .join(Math.max(...frets) > 9 ? '-' : '');
}

function onEveryRoot(quality: PlayableQuality): PlayableChord[] {
  return PITCH_CLASSES.map(root => ({ root, quality, bass: null }));
}

function brokenRules({ root, quality }: PlayableChord, shape: Shape): string[] {
  const { frets, fingers, baseFret } = shape;
  const tones = TonalChord.get(`C${quality}`).notes.map(
    name => (note(name) + root) % 12,
  );
  // A four-note chord may leave out its fifth.
  const defining = tones.filter(
    (_, index) => tones.length === 3 || index !== 2,
  );
  const pitches = frets.flatMap((fret, string) =>
    fret < 0 ? [] : TUNING_MIDI[string] + fret,
  );
  const sounded = pitches.map(pitch => pitch % 12);
  const stops = frets.flatMap((fret, string) =>
    fret > 0 ? [{ string, fret, finger: fingers[string] }] : [],
  );
  const pairs = stops.flatMap(a => stops.map(b => [a, b]));
  const barres = pairs.filter(
    ([a, b]) => a.finger === b.finger && a.string < b.string,
  );
  const rules = {
    'six strings': frets.length === 6 && fingers.length === 6,
    'only chord tones': sounded.every(pitch => tones.includes(pitch)),
    'all defining tones': defining.every(pitch => sounded.includes(pitch)),
    'root lowest': Math.min(...pitches) % 12 === root,
    'a finger on each stopped string and no other': frets.every(
      (fret, string) =>
        (fret > 0 ? [1, 2, 3, 4] : [0]).includes(fingers[string]),
    ),
    'one fret a finger': barres.every(([a, b]) => a.fret === b.fret),
    'nothing open, muted or lower under a barre': barres.every(([a, b]) =>
      frets.slice(a.string, b.string).every(fret => fret >= a.fret),
    ),
    'no crossed fingers': pairs.every(
      ([a, b]) => a.finger >= b.finger || a.fret <= b.fret,
    ),
    'within reach and the diagram': stops.every(
      ({ fret }) =>
        fret >= baseFret && fret < baseFret + FRETS_SHOWN && fret <= 15,
    ),
    'no open string in a movable shape': shape.isOpen || !frets.includes(0),
    'marked as a barre when it is one':
      shape.isBarre === (barres.length > 0 && !frets.includes(0)),
  };
  return Object.entries(rules).flatMap(([rule, holds]) =>
    holds ? [] : `${tab(shape)}: ${rule}`,
  );
}

test.each(EVERY_QUALITY)(
  'every %s shape is right and playable on all 12 roots',
  quality => {
    for (const each of onEveryRoot(quality)) {
      const shapes = shapesOf(each);
      const positions = shapes.map(shape =>
        shape.isOpen ? 0 : shape.baseFret,
      );
      expect(shapes.length).toBeGreaterThanOrEqual(2);
      expect(shapes.flatMap(shape => brokenRules(each, shape))).toEqual([]);
      expect(positions).toEqual([...positions].sort((a, b) => a - b));
      expect(new Set(shapes.map(tab)).size).toBe(shapes.length);
      expect(shapes).toContain(easiestShape(each));
    }
  },
);

test.each([
  ['maj', 'C D E F G A'],
  ['min', 'Dm Em Am'],
  ['7', 'C7 D7 E7 G7 A7 B7'],
  ['maj7', 'Cmaj7 Dmaj7 Emaj7 Fmaj7 Gmaj7 Amaj7'],
  ['m7', 'Dm7 Em7 Am7'],
  ['sus2', 'Csus2 Dsus2 Esus2 Fsus2 Gsus2 Asus2'],
  ['sus4', 'Csus4 Dsus4 Esus4 Fsus4 Gsus4 Asus4'],
  ['add9', 'Cadd9 Dadd9 Eadd9 Fadd9 Gadd9 Aadd9'],
] as const)('the open %s chords are %s', (quality, names) => {
  const open = onEveryRoot(quality).filter(each => shapesOf(each)[0].isOpen);
  expect(open.map(each => chordName(each, null)).join(' ')).toBe(names);
});

test('B, Bm, B♭, Cm, Gm and F♯m have no open shape', () => {
  const shapes = 'B Bm B♭ Cm Gm F♯m'.split(' ').map(chord).flatMap(shapesOf);
  expect(shapes.filter(shape => shape.isOpen)).toEqual([]);
});

test('small F is both open and a barre', () => {
  const [small] = shapesOf(chord('F'));
  expect(tab(small)).toBe('xx3211');
  expect(small).toMatchObject({ isOpen: true, isBarre: true });
});

test('G goes from the open shape up the neck', () => {
  const shapes = shapesOf(chord('G'));
  expect(shapes.map(tab)).toEqual([
    '320003',
    '355433',
    'xx5787',
    'x-10-12-12-12-10',
  ]);
  expect(shapes.map(shapeCaption)).toEqual([
    'Open',
    'Barre · fret 3',
    'Fret 5',
    'Barre · fret 10',
  ]);
});

test('a slash chord takes the plain grip', () => {
  expect(shapesOf(chord('D/F♯'))).toEqual(shapesOf(chord('D')));
});

test.each([
  ['C', 'x32010'],
  ['Bm', 'x24432'],
  ['F♯m', '244222'],
  ['E♭', 'x68886'],
])('the grip shown for %s is %s', (name, frets) => {
  expect(tab(easiestShape(chord(name)))).toBe(frets);
});

test('a diagram is spoken string by string', () => {
  expect(spokenShape(shapesOf(chord('D'))[0])).toBe(
    'Open. From the low E string: muted, muted, open, fret 2 finger 1, fret 3 finger 3, fret 2 finger 2',
  );
});

describe('variations, those inside the key first', () => {
  test.each([
    ['C', 'C', 'Csus2 Csus4 Cadd9 Cmaj7 C7'],
    ['G', 'C', 'Gsus2 Gsus4 Gadd9 G7 Gmaj7'],
    ['F', 'C', 'Fsus2 Fadd9 Fmaj7 Fsus4 F7'],
    ['Am', 'C', 'Am7 Asus2 Asus4 Am(add9)'],
    ['Em', 'C', 'Em7 Esus4 Esus2 Em(add9)'],
    ['G7', 'C', 'Gsus2 Gsus4 Gadd9 G'],
    ['Cmaj7', 'C', 'Csus2 Csus4 Cadd9 C'],
    ['Dm7', 'C', 'Dm(add9) Dsus2 Dsus4 Dm'],
    ['Dsus4', 'D', 'Dsus2 Dadd9 Dmaj7 D7'],
    ['Dsus2', 'C', 'Dsus4 Dm7 Dm(add9)'],
    ['Bdim', 'C', ''],
    ['Caug', 'C', ''],
  ])('%s in %s offers "%s"', (name, inKey, offered) => {
    const variations = variationsOf(chord(name), key(inKey));
    expect(variations.map(each => chordName(each, key(inKey))).join(' ')).toBe(
      offered,
    );
  });
});
