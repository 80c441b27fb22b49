/** Finds a triad's extended qualities in the chroma, and its inversions in the bass. */
import { semitonesOf } from '../../theory/chords';
import type { Chord, Key, Quality } from '../../theory/types';
import { FULL_LEVEL, type Hearing, type Span } from '../frames';
import { isAtHome } from './key';
import { COST_OF_LEVEL, switchCostsOf } from './tracks';
import type { Settings } from './settings';
import { cheapestRuns, type Run } from './viterbi';

const POWER_CHORD_TONES = [0, 7];

/** Of counting a pitch class as a chord tone rather than not, by its level. */
const TONE_COST = COST_OF_LEVEL.map(
  (cost, level) => cost - COST_OF_LEVEL[FULL_LEVEL - level],
);

export type ChordRun = Span & { chord: Chord | null };
/** Its cost a frame is the setting that `prior` names. */
type Template = {
  quality: Quality;
  tones: number[];
  prior?: keyof Settings['qualities'];
};

function template(quality: Quality, prior?: Template['prior']): Template {
  return { quality, tones: semitonesOf(quality), prior };
}
const SUSPENDED = [
  template('sus2', 'suspendedCost'),
  template('sus4', 'suspendedCost'),
];
const UNDER_MAJOR = [
  template('maj'),
  template('7', 'seventhCost'),
  template('maj7', 'majorSeventhCost'),
  template('aug', 'alteredFifthCost'),
  ...SUSPENDED,
];
const UNDER_MINOR = [
  template('min'),
  template('m7', 'minorSeventhCost'),
  template('dim', 'alteredFifthCost'),
  ...SUSPENDED,
];

/** A row for each frame and a column for each set of tones above `root`. */
function toneCosts(
  track: Uint8Array,
  costOfLevel: number[],
  toneSets: number[][],
  root: number,
  span: Span,
): Float32Array {
  'worklet';
  const width = toneSets.length;
  const count = width * (span.end - span.start);
  const costs = new Float32Array(count);
  for (let column = 0; column < width; column++) {
    const tones = toneSets[column];
    for (let tone = 0; tone < tones.length; tone++) {
      let source = 12 * span.start + ((root + tones[tone]) % 12);
      for (let cell = column; cell < count; cell += width, source += 12) {
        costs[cell] += costOfLevel[track[source]];
      }
    }
  }
  return costs;
}

/** The key's third. Where the key has both or neither, the model's guess stands. */
function powerChordQuality(triadClass: number, key: Key): Quality {
  'worklet';
  const majorFits = isAtHome(triadClass % 12, key);
  const minorFits = isAtHome(12 + (triadClass % 12), key);
  const isMajor = majorFits === minorFits ? triadClass < 12 : majorFits;
  return isMajor ? 'maj' : 'min';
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
  const templates = (triad.state < 12 ? UNDER_MAJOR : UNDER_MINOR).concat({
    quality: powerChordQuality(triad.state, key),
    tones: POWER_CHORD_TONES,
    prior: 'powerChordCost',
  });
  const qualityCosts = {
    frames: toneCosts(
      hearing.chroma,
      TONE_COST,
      templates.map(({ tones }) => tones),
      root,
      triad,
    ),
    frameUnit: 1,
    states: templates.map(({ prior }) => (prior ? settings[prior] : 0)),
    switches: switchCostsOf(hearing.change, triad, settings),
  };
  return cheapestRuns(qualityCosts, triad).flatMap(run => {
    const { quality, tones } = templates[run.state];
    const bassCosts = {
      frames: toneCosts(
        hearing.bass,
        COST_OF_LEVEL,
        tones.map(tone => [tone]),
        root,
        run,
      ),
      frameUnit: 1,
      states: tones.map(tone => (tone === 0 ? 0 : settings.inversionCost)),
      switches: switchCostsOf(hearing.change, run, settings),
    };
    return cheapestRuns(bassCosts, run).map(({ start, end, state }) => ({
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
  const templates = triadClass < 12 ? UNDER_MAJOR : UNDER_MINOR;
  const weights = templates.map(({ tones, prior }) => {
    let total = prior ? settings[prior] : 0;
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
