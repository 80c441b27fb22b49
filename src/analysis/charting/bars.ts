/** Counts a stretch of beats in three or in four. */
import { FULL_LEVEL } from '../frames';
import { cheapestRuns } from './viterbi';

/** The model's downbeat can peak this many steps from the tracked beat. */
const REACH_STEPS = 3;
/** Keeps a faint downbeat from counting as strong evidence against a bar line. */
const FAINT_LEVEL = 0.02 * FULL_LEVEL;
/** In nats a bar. With less, or with under two bars, the count is unsure. */
const LEAST_EVIDENCE = 0.3;
const NEIGHBOURS = 6;

/** `place` counts from 1 in its bar, and is 0 where the bar is unsure. */
export type Beat = { ms: number; place: number };

/** How much more each beat sounds like a downbeat than those around it, in nats. */
function accentsOf(downbeat: Uint8Array, beats: number[]): number[] {
  'worklet';
  const strengths = beats.map(beat => {
    let level = 0;
    for (let step = beat - REACH_STEPS; step <= beat + REACH_STEPS; step++) {
      level = downbeat[step] > level ? downbeat[step] : level;
    }
    return Math.log(level + FAINT_LEVEL);
  });
  return strengths.map((strength, index) => {
    const near = strengths.slice(
      Math.max(0, index - NEIGHBOURS),
      index + NEIGHBOURS,
    );
    return strength - near.reduce((a, b) => a + b) / near.length;
  });
}

/** A bar may be cut short, at a cost, as when a song slips in a bar of two. */
function countIn(
  meter: number,
  accents: number[],
  slipCost: number,
): { places: number[]; evidence: number } {
  'worklet';
  // A state is a phase: beat `index` opens a bar when `index % meter` equals it.
  const costs = new Float32Array(meter * accents.length);
  accents.forEach((accent, index) => {
    costs[meter * index + (index % meter)] = -accent;
  });
  const runs = cheapestRuns(
    {
      frames: costs,
      frameUnit: 1,
      states: new Array(meter).fill(0),
      switches: new Float32Array(accents.length).fill(slipCost),
    },
    { start: 0, end: accents.length },
  );
  const places: number[] = [];
  let evidence = -slipCost * (runs.length - 1);
  runs.forEach(({ start, end, state }) => {
    for (let index = start; index < end; index++) {
      places.push(1 + ((index + meter - state) % meter));
      evidence -= costs[meter * index + state];
    }
  });
  return { places, evidence };
}

export function placeInBars(
  downbeat: Uint8Array,
  beats: number[],
  slipCost: number,
): number[] {
  'worklet';
  const accents = accentsOf(downbeat, beats);
  const inThree = countIn(3, accents, slipCost);
  const inFour = countIn(4, accents, slipCost);
  const best = inThree.evidence > inFour.evidence ? inThree : inFour;
  const bars = beats.length / (best === inThree ? 3 : 4);
  return bars >= 2 && best.evidence / bars >= LEAST_EVIDENCE
    ? best.places
    : beats.map(() => 0);
}
