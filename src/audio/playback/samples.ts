/** What the phone's output accepts. */
const MIN_RATE_HZ = 8000;
const MAX_RATE_HZ = 96_000;
const JOIN_FRAMES = 128;

/** The file's own rate where possible, or else a whole factor away. */
export function playbackRateFor(sourceRate: number): number {
  return (
    (sourceRate * Math.ceil(MIN_RATE_HZ / sourceRate)) /
    Math.ceil(sourceRate / MAX_RATE_HZ)
  );
}

export function framesIn(ms: number, sampleRate: number): number {
  return Math.floor((ms * sampleRate) / 1000);
}

/**
 * Bends the start of `samples` to meet the sample played before it. A cut then
 * neither clicks nor dips, and keeps its length.
 */
export function smoothJoin(samples: Float32Array, previous: number): void {
  const step = previous - samples[0];
  const length = Math.min(JOIN_FRAMES, samples.length);
  for (let frame = 0; frame < length; frame++) {
    samples[frame] += step * (1 - frame / length);
  }
}
