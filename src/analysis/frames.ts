/**
 * What the model heard, frame by frame. Each value is one byte, so two hours
 * take 6 MB. A frame covers its own 2,048 samples; a step is an instant.
 */

export const SAMPLE_RATE = 22_050;
export const FRAME_SAMPLES = 2048;
export const STEPS_PER_FRAME = 8;
export const FRAME_MS = (1000 * FRAME_SAMPLES) / SAMPLE_RATE;
export const STEP_MS = FRAME_MS / STEPS_PER_FRAME;

/** Classes 0 to 11 are major from C, and 12 to 23 are minor. */
export const NO_CHORD = 24;
export const CLASS_COUNT = 25;

/** A cost is −ln(probability), in these units. */
export const COST_PER_NAT = 24;
/** A level is a value from 0 to 1, in these units. */
export const FULL_LEVEL = 255;

/** The model's outputs of the same names. `width` counts values a frame. */
export const TRACKS = [
  { name: 'chords', width: CLASS_COUNT, unit: 'cost' },
  { name: 'bass', width: 12, unit: 'level' },
  { name: 'change', width: 1, unit: 'level' },
  { name: 'chroma', width: 12, unit: 'level' },
  { name: 'keyChroma', width: 12, unit: 'level' },
  { name: 'onset', width: STEPS_PER_FRAME, unit: 'level' },
  { name: 'downbeat', width: STEPS_PER_FRAME, unit: 'level' },
] as const;

export type Tracks = Record<(typeof TRACKS)[number]['name'], Uint8Array>;

export type Hearing = Tracks & { durationMs: number; tuningCents: number };

/** Frames from `start` up to, but without, `end`. */
export type Span = { start: number; end: number };
