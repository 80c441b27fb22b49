/** Coordinate search over the settings that a measure can judge. */
import type { Settings } from '../../../src/analysis/charting/settings';
import { writeChartWith } from '../../../src/analysis/charting/writeChart';
import type { Hearing } from '../../../src/analysis/frames';
import type { Labels } from './labelledFolder';
import { score, type Measure } from './measures';

const FACTORS = [0.5, 0.8, 1.25, 2];
/** In points. A smaller gain is taken for noise. */
const LEAST_GAIN = 0.1;

export type HeardClip = { hearing: Hearing; labels: Labels };

type Target = {
  [Group in keyof Settings]: {
    group: Group;
    names: (keyof Settings[Group])[];
    measures: Measure[];
  };
}[keyof Settings];

const TARGETS: Target[] = [
  {
    group: 'tempo',
    names: [
      'preferredBpm',
      'spreadOctaves',
      'doubleWeight',
      'halfWeight',
      'barWeight',
      'halfBarWeight',
    ],
    measures: ['tempo'],
  },
  {
    group: 'beats',
    names: ['tightness', 'barSlipCost'],
    measures: ['beats', 'downbeats'],
  },
  {
    group: 'chords',
    names: ['switchCost', 'changeWeight', 'snapMs'],
    measures: ['majmin'],
  },
  {
    group: 'qualities',
    names: ['seventhCost', 'majorSeventhCost', 'minorSeventhCost'],
    measures: ['sevenths'],
  },
];

/** Every folder that has the labels counts the same. */
function meanScore(
  folders: HeardClip[][],
  settings: Settings,
  measures: Measure[],
): number {
  const scores = folders.flatMap(clips => {
    const charted = clips.map(({ hearing, labels }) => ({
      chart: writeChartWith(hearing, settings),
      labels,
    }));
    return measures.flatMap(measure => score(measure, charted) ?? []);
  });
  return scores.reduce((a, b) => a + b, 0) / scores.length;
}

export function searchSettings(
  folders: HeardClip[][],
  start: Settings,
  report: (line: string) => void,
): Settings {
  let best = start;
  for (const { group, names, measures } of TARGETS) {
    let highest = meanScore(folders, best, measures);
    for (const name of names) {
      const values: Record<string, number> = best[group];
      for (const factor of FACTORS) {
        const value = Number((factor * values[name]).toPrecision(3));
        const tried = { ...best, [group]: { ...values, [name]: value } };
        const result = meanScore(folders, tried, measures);
        if (result >= highest + LEAST_GAIN) {
          report(
            `${group}.${name} = ${value}: ${highest.toFixed(1)} → ${result.toFixed(1)}`,
          );
          [best, highest] = [tried, result];
        }
      }
    }
  }
  return best;
}
