/** Smaller corrections would only make the playhead tremble. */
const TOLERANCE_MS = 15;

/**
 * Plain data from which any thread works out the position, so the playhead
 * moves every frame without hearing from playback.
 */
export type PlaybackClock = {
  positionMs: number;
  /** The `Date.now()` at which that position sounds; ahead during a count-in. */
  atMs: number;
  /** Song time over real time; 0 while nothing moves. */
  rate: number;
  /** The end of the loop ahead, or else of the song. */
  endMs: number;
  /** Where the position goes from `endMs`; null stays there. */
  wrapToMs: number | null;
};

export function stoppedClock(positionMs: number): PlaybackClock {
  return { positionMs, atMs: 0, rate: 0, endMs: positionMs, wrapToMs: null };
}

export function positionAt(clock: PlaybackClock, nowMs: number): number {
  'worklet';
  const { positionMs, atMs, rate, endMs, wrapToMs } = clock;
  const reachedMs = positionMs + Math.max(0, nowMs - atMs) * rate;
  if (reachedMs < endMs) {
    return reachedMs;
  }
  return wrapToMs === null
    ? endMs
    : wrapToMs + ((reachedMs - endMs) % (endMs - wrapToMs));
}

export function clocksAgree(
  older: PlaybackClock,
  newer: PlaybackClock,
): boolean {
  return (
    older.rate === newer.rate &&
    older.endMs === newer.endMs &&
    older.wrapToMs === newer.wrapToMs &&
    Math.abs(positionAt(older, newer.atMs) - newer.positionMs) < TOLERANCE_MS
  );
}
