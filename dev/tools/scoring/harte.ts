/** Reads Harte chord labels, such as `Db:min7(*5)/b3`, as mir_eval does. */
import { Note } from 'tonal';
import { pitchClass } from '../../../src/theory/chords';

/** `tones` has a bit for each semitone above the root. No chord has neither. */
export type Harmony = { root: number | null; tones: number };

const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
/** Tones above the octave are not scored, so a ninth chord is its seventh chord. */
const SHORTHANDS: Record<string, string> = {
  '': '1',
  '1': '1',
  '5': '1,5',
  maj: '1,3,5',
  min: '1,b3,5',
  aug: '1,3,#5',
  dim: '1,b3,b5',
  sus2: '1,2,5',
  sus4: '1,4,5',
  maj6: '1,3,5,6',
  min6: '1,b3,5,6',
  dim7: '1,b3,b5,bb7',
  hdim7: '1,b3,b5,b7',
  '7': '1,3,5,b7',
  maj7: '1,3,5,7',
  min7: '1,b3,5,b7',
  minmaj7: '1,b3,5,7',
};
const LABEL = /^([A-G][#b]*)(?::(\w*)(?:\((.+)\))?)?(?:\/([#b]*\d+))?$/;

export function toneBits(semitones: number[]): number {
  return semitones.reduce((bits, semitone) => bits | (1 << semitone), 0);
}

/** Null for `X`, which is not scored. */
export function parseHarte(label: string): Harmony | null {
  if (label === 'X' || label === 'N') {
    return label === 'X' ? null : { root: null, tones: 0 };
  }
  const [, root, shorthand = 'maj', changes, bass = '1'] =
    LABEL.exec(label) ?? [];
  const degrees = SHORTHANDS[shorthand.replace(/(9|11|13)$/, '7')];
  if (!root || !degrees) {
    throw new Error(`"${label}" is not a Harte chord label.`);
  }
  let tones = 0;
  for (const degree of [
    ...degrees.split(','),
    ...(changes?.split(',') ?? []),
  ]) {
    const semitones = semitonesOfDegree(degree);
    const bit = semitones < 12 ? 1 << pitchClass(semitones) : 0;
    tones = degree.startsWith('*') ? tones & ~bit : tones | bit;
  }
  return {
    root: Note.get(root).chroma,
    tones: tones | (1 << pitchClass(semitonesOfDegree(bass))),
  };
}

function semitonesOfDegree(degree: string): number {
  const step = Number(degree.replace(/\D/g, '')) - 1;
  const alteration = degree.split('#').length - degree.split('b').length;
  return 12 * Math.floor(step / 7) + MAJOR_SCALE[step % 7] + alteration;
}
