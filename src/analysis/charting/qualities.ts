/** Finds a triad's extended qualities in the chroma, and its inversions in the bass. */
import { PITCH_CLASSES, semitonesOf } from '../../theory/chords';
import { keyTriadOn } from '../../theory/scales';
import {
  QUALITIES,
  type Chord,
  type Key,
  type Mode,
  type Quality,
} from '../../theory/types';
import { FULL_LEVEL, type Hearing, type Span } from '../frames';
import { COST_OF_LEVEL, switchCostsOf } from './levels';
import type { Settings } from './settings';
import { cheapestRuns, type Run } from './viterbi';

const TONES = Object.fromEntries(
  QUALITIES.map(quality => [quality, semitonesOf(quality)]),
);
const POWER_CHORD_TONES = [0, 7];

function keyThirds(mode: Mode): Quality[] {
  return PITCH_CLASSES.map(root =>
    keyTriadOn(root, { root: 0, mode }) === 'maj' ? 'maj' : 'min',
  );
}
const KEY_THIRDS = { major: keyThirds('major'), minor: keyThirds('minor') };

/** Of counting a pitch class as a chord tone rather than not, by its level. */
const TONE_COST = COST_OF_LEVEL.map(
  (cost, level) => cost - COST_OF_LEVEL[FULL_LEVEL - level],
);

export type ChordRun = Span & { chord: Chord | null };
type Template = { quality: Quality; tones: number[]; cost: number };

function templatesFor(
  triadClass: number,
  settings: Settings['qualities'],
): Template[] {
  'worklet';
  const template = (quality: Quality, cost: number): Template => ({
    quality,
    tones: TONES[quality],
    cost,
  });
  const withThird =
    triadClass < 12
      ? [
          template('maj', 0),
          template('7', settings.seventhCost),
          template('maj7', settings.majorSeventhCost),
          template('aug', settings.alteredFifthCost),
        ]
      : [
          template('min', 0),
          template('m7', settings.minorSeventhCost),
          template('dim', settings.alteredFifthCost),
        ];
  return withThird.concat(
    template('sus2', settings.suspendedCost),
    template('sus4', settings.suspendedCost),
  );
}

/** A row a frame and a column a template. */
function templateCosts(
  track: Uint8Array,
  costOfLevel: number[],
  templates: Omit<Template, 'quality'>[],
  root: number,
  span: Span,
): Float32Array {
  'worklet';
  const width = templates.length;
  const count = width * (span.end - span.start);
  const costs = new Float32Array(count);
  for (let column = 0; column < width; column++) {
    const { tones, cost } = templates[column];
    const share = cost / tones.length;
    for (let tone = 0; tone < tones.length; tone++) {
      let source = 12 * span.start + ((root + tones[tone]) % 12);
      for (let cell = column; cell < count; cell += width, source += 12) {
        costs[cell] += share + costOfLevel[track[source]];
      }
    }
  }
  return costs;
}

/** A run of one major or minor class can hold several chords, as in D Dsus4 D/F♯. */
export function qualify(
  hearing: Hearing,
  triad: Run,
  key: Key,
  settings: Settings['qualities'],
): ChordRun[] {
  'worklet';
  const root = triad.state % 12;
  const templates = templatesFor(triad.state, settings).concat({
    quality: KEY_THIRDS[key.mode][(root + 12 - key.root) % 12],
    tones: POWER_CHORD_TONES,
    cost: settings.powerChordCost,
  });
  return cheapestRuns(
    templateCosts(hearing.chroma, TONE_COST, templates, root, triad),
    switchCostsOf(hearing.change, triad, settings),
    triad,
  ).flatMap(run => {
    const { quality, tones } = templates[run.state];
    const basses = tones.map(tone => ({
      tones: [tone],
      cost: tone === 0 ? 0 : settings.inversionCost,
    }));
    return cheapestRuns(
      templateCosts(hearing.bass, COST_OF_LEVEL, basses, root, run),
      switchCostsOf(hearing.change, run, settings),
      run,
    ).map(({ start, end, state }) => ({
      start,
      end,
      chord: {
        root,
        quality,
        bass: state === 0 ? null : (root + tones[state]) % 12,
      },
    }));
  });
}

/** Each quality of a class with its probability, given a segment's mean chroma. */
export function weighQualities(
  triadClass: number,
  meanChroma: number[],
  settings: Settings['qualities'],
): { quality: Quality; probability: number }[] {
  'worklet';
  const templates = templatesFor(triadClass, settings);
  const weights = templates.map(({ tones, cost }) => {
    let total = cost;
    for (let i = 0; i < tones.length; i++) {
      total +=
        TONE_COST[
          Math.round(FULL_LEVEL * meanChroma[(triadClass + tones[i]) % 12])
        ];
    }
    return Math.exp(-total);
  });
  const sum = weights.reduce((a, b) => a + b);
  return templates.map(({ quality }, i) => ({
    quality,
    probability: weights[i] / sum,
  }));
}
