/** Beat tracking by dynamic programming, after Ellis (2007). Times are in steps. */
import { FULL_LEVEL } from '../frames';
import type { Settings } from './settings';

/** No interval is further from the period than this factor. */
const MOST_STRETCH = 1.2;
const NEIGHBOURS = 8;
const LEAST_CLEAR_SHARE = 0.5;
const FEWEST_BEATS = 4;

/** The chain of steps with the strongest onsets and the steadiest intervals. */
function chainBeats(
  onset: Uint8Array,
  period: number,
  tightness: number,
): number[] {
  'worklet';
  const length = onset.length;
  const shortest = Math.floor(period / MOST_STRETCH);
  const longest = Math.ceil(period * MOST_STRETCH);
  const penalties = new Float64Array(longest + 1);
  for (let interval = shortest; interval <= longest; interval++) {
    penalties[interval] =
      FULL_LEVEL * tightness * Math.log(interval / period) ** 2;
  }

  const scores = new Float32Array(longest + length);
  const intervals = new Uint8Array(length);
  for (let step = 0; step < length; step++) {
    const here = longest + step;
    let highest = -1e30;
    let best = 0;
    for (let interval = shortest; interval <= longest; interval++) {
      const score = scores[here - interval] - penalties[interval];
      if (score > highest) {
        highest = score;
        best = interval;
      }
    }
    scores[here] = highest + onset[step];
    intervals[step] = best;
  }

  let last = length - 1;
  for (let step = last; step >= Math.max(0, length - period); step--) {
    if (scores[longest + step] > scores[longest + last]) {
      last = step;
    }
  }
  const beats: number[] = [];
  for (let step = last; step >= 0; step -= intervals[step]) {
    beats.push(step);
  }
  return beats.reverse();
}

/** How far a beat's onset stands above the mean of the period around it, from −1 to 1. */
function contrastAt(onset: Uint8Array, beat: number, period: number): number {
  'worklet';
  const from = Math.max(0, Math.round(beat - period / 2));
  const to = Math.min(onset.length, Math.round(beat + period / 2));
  let sum = 0;
  for (let step = from; step < to; step++) {
    sum += onset[step];
  }
  return (onset[beat] - sum / (to - from)) / FULL_LEVEL;
}

/** Unbroken stretches of beats. Where most neighbours are faint there are none. */
export function trackBeats(
  onset: Uint8Array,
  period: number,
  settings: Settings['beats'],
): number[][] {
  'worklet';
  const beats = chainBeats(onset, period, settings.tightness);
  const isClear = beats.map(
    beat => contrastAt(onset, beat, period) >= settings.leastContrast,
  );
  const stretches: number[][] = [];
  let first = 0;
  for (let index = 0; index <= beats.length; index++) {
    const near = isClear.slice(
      Math.max(0, index - NEIGHBOURS),
      index + NEIGHBOURS + 1,
    );
    if (
      index === beats.length ||
      near.filter(Boolean).length < LEAST_CLEAR_SHARE * near.length
    ) {
      const clear = isClear.slice(first, index);
      stretches.push(
        beats
          .slice(first, index)
          .slice(clear.indexOf(true), clear.lastIndexOf(true) + 1),
      );
      first = index + 1;
    }
  }
  return stretches.filter(stretch => stretch.length >= FEWEST_BEATS);
}
