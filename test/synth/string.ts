/** A plucked string, by the Karplus-Strong method. */

const RING_SECONDS = 5;
/** Where the pick meets the string, as a share of its length. */
const PICK_POSITION = 0.13;
const PICK_NOISE = 0.25;

export function pluck(
  hertz: number,
  length: number,
  sampleRate: number,
  noise: () => number,
): Float32Array {
  // The loop's averaging delays by half a sample, and an all-pass by the rest.
  const delay = sampleRate / hertz - 0.5;
  const period = Math.floor(delay - 0.5);
  const allPass = (1 - (delay - period)) / (1 + (delay - period));
  const loss = 0.001 ** (1 / (hertz * RING_SECONDS));

  const samples = new Float32Array(length);
  for (let i = 0; i <= period && i < length; i++) {
    const along = i / period;
    const bend = Math.min(
      along / PICK_POSITION,
      (1 - along) / (1 - PICK_POSITION),
    );
    samples[i] = bend - 0.5 + PICK_NOISE * noise();
  }
  let previous = 0;
  for (let i = period + 1; i < length; i++) {
    const averaged =
      (loss * (samples[i - period] + samples[i - period - 1])) / 2;
    samples[i] = allPass * (averaged - samples[i - 1]) + previous;
    previous = averaged;
  }
  return samples;
}
