/** Splits a recording where the playing stops. */
import { FRAME_MS, NO_CHORD, type Span } from '../frames';
import type { Run } from './viterbi';

const FRAMES_PER_SECOND = 1000 / FRAME_MS;
/** Chords with less silence than this between them are one burst of playing. */
const REST_FRAMES = 2 * FRAMES_PER_SECOND;
/** A shorter burst is someone trying a chord, and does not bridge a stop. */
const TRIAL_FRAMES = 4 * FRAMES_PER_SECOND;
/** Under ten seconds, as the last chord rings on into the talk. */
const STOP_FRAMES = 8 * FRAMES_PER_SECOND;

function bridge(spans: Span[], gapFrames: number): Span[] {
  'worklet';
  const bridged: Span[] = [];
  spans.forEach(({ start, end }) => {
    const last = bridged[bridged.length - 1];
    if (last && start - last.end < gapFrames) {
      last.end = end;
    } else {
      bridged.push({ start, end });
    }
  });
  return bridged;
}

/** None without chords, and otherwise at least one. */
export function findPieces(runs: Run[]): Span[] {
  'worklet';
  const bursts = bridge(
    runs.filter(run => run.state !== NO_CHORD),
    REST_FRAMES,
  );
  const playing = bursts.filter(
    ({ start, end }) => end - start >= TRIAL_FRAMES,
  );
  const pieces = bridge(playing, STOP_FRAMES);
  return pieces.length > 1 ? pieces : bridge(bursts, Infinity);
}
