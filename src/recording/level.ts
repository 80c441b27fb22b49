import { clamp } from '../common/numbers';

const FLOOR_DB = -60;
/** Enough for a meter, at a fraction of the work. Prime, so that no common pitch hides in it. */
const SAMPLE_STRIDE = 7;

/** The peak on a decibel scale, from 0 (silence) to 1 (clipping). */
export function levelOf(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index += SAMPLE_STRIDE) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return clamp(1 - (20 * Math.log10(peak)) / FLOOR_DB, 0, 1);
}
