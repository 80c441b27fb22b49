import { toChordPro } from '../../../src/chart/export/chordPro';
import { leadSheetOf } from '../../../src/chart/export/leadSheet';
import { toPlainText } from '../../../src/chart/export/plainText';
import type { Chart } from '../../../src/chart/types';
import { shapesOf } from '../../../src/guitar/shapes';
import { variationsOf } from '../../../src/guitar/variations';
import { displayChord } from '../../../src/theory/display';
import { QUALITIES, type Chord, type Key } from '../../../src/theory/types';

const ROOTS = Array.from({ length: 12 }, (_, root) => root);
const VIEW = { capo: 3, transpose: -2, leftHanded: false, simpleChords: false };

/** Every chord in every key, with its shapes and variations, and `chart` written out. */
export function describeTheory(chart: Chart): object {
  const keys = ROOTS.flatMap((root): Key[] => [
    { root, mode: 'major' },
    { root, mode: 'minor' },
  ]);
  const chords = ROOTS.flatMap(root =>
    QUALITIES.map((quality): Chord => ({ root, quality, bass: null })),
  );
  const sheet = leadSheetOf(chart, VIEW, 'Águas');
  return {
    displays: keys.map(key =>
      chords.map(chord => displayChord(chord, key, VIEW)),
    ),
    variations: keys.map(key => chords.map(chord => variationsOf(chord, key))),
    shapes: chords.map(shapesOf),
    exports: [toPlainText(sheet), toChordPro(sheet)],
  };
}
