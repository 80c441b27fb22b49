/**
 * The model gives tuning as a vector whose angle is the offset from A = 440 Hz,
 * one turn to a semitone, and whose length is the evidence, about 1 a frame.
 */

/** Beyond this, the model's filters are moved and the window is heard again. */
const TOLERATED_CENTS = 15;
/** Past a quarter tone, a song keeps the neighbour that it began with up to here. */
const FURTHEST_CENTS = 65;
const LEAST_EVIDENCE = 4;
/** Earlier windows fade, so that the next song of a set can be tuned otherwise. */
const MEMORY = 0.5;

export type Vector = { x: number; y: number };
export type Tuning = { filterCents: number; recent: Vector; overall: Vector };

export const CONCERT_PITCH: Tuning = {
  filterCents: 0,
  recent: { x: 0, y: 0 },
  overall: { x: 0, y: 0 },
};

export function retune(tuning: Tuning, heard: Vector): Tuning {
  const recent = {
    x: MEMORY * tuning.recent.x + heard.x,
    y: MEMORY * tuning.recent.y + heard.y,
  };
  const cents = centsNear(recent, tuning.filterCents);
  const hasMoved =
    Math.hypot(recent.x, recent.y) >= LEAST_EVIDENCE &&
    Math.abs(cents - tuning.filterCents) > TOLERATED_CENTS;
  return {
    filterCents: hasMoved ? cents : tuning.filterCents,
    recent,
    overall: { x: tuning.overall.x + heard.x, y: tuning.overall.y + heard.y },
  };
}

export function overallCents(tuning: Tuning): number {
  return centsNear(tuning.overall, tuning.filterCents);
}

function centsNear({ x, y }: Vector, reference: number): number {
  const cents = Math.round((100 * Math.atan2(y, x)) / (2 * Math.PI));
  const nearest = cents - 100 * Math.round((cents - reference) / 100);
  return Math.abs(nearest) <= FURTHEST_CENTS ? nearest : cents;
}
