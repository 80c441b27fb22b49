/** Tempo by autocorrelation of onset strength. Lags and periods are in steps. */
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../chart/limits';
import { clamp } from '../../common/numbers';
import { STEP_MS } from '../frames';
import type { Settings } from './settings';

const STEPS_PER_MINUTE = 60_000 / STEP_MS;
const SHORTEST_LAG = Math.floor(STEPS_PER_MINUTE / MAX_TEMPO_BPM);
const LONGEST_LAG = Math.ceil(STEPS_PER_MINUTE / MIN_TEMPO_BPM);
const LAG_COUNT = 2 * LONGEST_LAG + 4;

/**
 * Only what rises above the mean is correlated. That is a fifth of the steps,
 * so a twenty-fifth of the products.
 */
function autocorrelate(onset: Uint8Array): Float64Array {
  'worklet';
  const length = onset.length;
  let mean = 0;
  for (let step = 0; step < length; step++) {
    mean += onset[step];
  }
  mean /= length;

  const steps = new Int32Array(length + 1);
  const heights = new Float32Array(length);
  let count = 0;
  for (let step = 0; step < length; step++) {
    if (onset[step] > mean) {
      steps[count] = step;
      heights[count++] = onset[step] - mean;
    }
  }
  steps[count] = length + LAG_COUNT;

  const sums = new Float64Array(LAG_COUNT);
  const lagCount = sums.length;
  for (let i = 0; i < count; i++) {
    const step = steps[i];
    const height = heights[i];
    for (let j = i, lag = 0; lag < lagCount; lag = steps[++j] - step) {
      sums[lag] += height * heights[j];
    }
  }
  return sums;
}

function highestNear(sums: Float64Array, lag: number): number {
  'worklet';
  const middle = Math.round(lag);
  const side = sums[middle - 1] > sums[middle + 1] ? middle - 1 : middle + 1;
  return sums[side] > sums[middle] ? side : middle;
}

/** The top of the parabola through a peak and its neighbours. */
function interpolatePeak(sums: Float64Array, lag: number): number {
  'worklet';
  const bend = 2 * sums[lag] - sums[lag - 1] - sums[lag + 1];
  return bend > 0
    ? lag + clamp((sums[lag + 1] - sums[lag - 1]) / (2 * bend), -1, 1)
    : lag;
}

/** Whole lags are 6 BPM apart at 175, so a line is fitted through the peaks at each multiple. */
function refinePeriod(sums: Float64Array, lag: number): number {
  'worklet';
  let period = lag;
  let weightedLags = 0;
  let weights = 0;
  for (let multiple = 1; multiple * period < LAG_COUNT - 3; multiple++) {
    const peak = highestNear(sums, multiple * period);
    weightedLags += sums[peak] * multiple * interpolatePeak(sums, peak);
    weights += sums[peak] * multiple * multiple;
    period = weightedLags / weights;
  }
  return period;
}

/** How well a track repeats at this period and twice it, and not already at half. */
function supportFor(
  sums: Float64Array,
  period: number,
  doubleWeight: number,
  halfWeight: number,
): number {
  'worklet';
  const support =
    sums[highestNear(sums, period)] +
    doubleWeight * sums[highestNear(sums, 2 * period)] -
    halfWeight * sums[highestNear(sums, period / 2)];
  return support / (sums[0] || 1);
}

/** At a quarter of the rate, a bar of four has the lag that its beat had. */
function quarterRate(track: Uint8Array): Uint8Array {
  'worklet';
  const means = new Uint8Array(track.length >> 2);
  for (let i = 0, step = 0; i < means.length; i++, step += 4) {
    means[i] =
      (track[step] + track[step + 1] + track[step + 2] + track[step + 3]) >> 2;
  }
  return means;
}

/**
 * The length of a beat, or null when no onset repeats. The bar lines help to
 * choose between a tempo and its double: three or four beats should fill a bar.
 */
export function findPeriod(
  onset: Uint8Array,
  downbeat: Uint8Array,
  settings: Settings['tempo'],
): number | null {
  'worklet';
  const { doubleWeight, halfWeight, halfBarWeight } = settings;
  const sums = autocorrelate(onset);
  const barSums = autocorrelate(quarterRate(downbeat));
  let best = null;
  let highest = 0;
  for (let lag = SHORTEST_LAG; lag <= LONGEST_LAG; lag++) {
    if (sums[lag] > sums[lag - 1] && sums[lag] >= sums[lag + 1]) {
      const period = interpolatePeak(sums, lag);
      const asBars = Math.max(
        supportFor(barSums, period, doubleWeight, halfBarWeight),
        supportFor(barSums, (3 / 4) * period, doubleWeight, halfBarWeight),
      );
      const support =
        supportFor(sums, period, doubleWeight, halfWeight) +
        settings.barWeight * asBars;
      const octaves = Math.log2(
        STEPS_PER_MINUTE / period / settings.preferredBpm,
      );
      const score =
        support * Math.exp(-0.5 * (octaves / settings.spreadOctaves) ** 2);
      if (score > highest) {
        highest = score;
        best = lag;
      }
    }
  }
  return best === null ? null : refinePeriod(sums, best);
}

export function tempoOf(period: number): number {
  'worklet';
  const bpm = clamp(STEPS_PER_MINUTE / period, MIN_TEMPO_BPM, MAX_TEMPO_BPM);
  return Math.round(10 * bpm) / 10;
}
