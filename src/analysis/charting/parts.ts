/** Splits a recording where the playing stops. */
import { FRAME_MS, NO_CHORD, type Hearing, type Span } from '../frames';
import { findKey } from './key';
import { findRhythm } from './rhythm';
import type { Settings } from './settings';
import type { Run } from './viterbi';

const FRAMES_PER_SECOND = 1000 / FRAME_MS;
/** Chords with less silence than this between them are one burst of playing. */
const REST_FRAMES = 2 * FRAMES_PER_SECOND;
/** A shorter burst is someone trying a chord, and does not bridge a stop. */
const TRIAL_FRAMES = 4 * FRAMES_PER_SECOND;
/** Under ten seconds, as the last chord rings on into the talk. */
const STOP_FRAMES = Math.round(8.3 * FRAMES_PER_SECOND);

function bridge(
  spans: Span[],
  belongTogether: (before: Span, after: Span) => boolean,
): Span[] {
  'worklet';
  const bridged: Span[] = [];
  spans.forEach((span, index) => {
    if (index > 0 && belongTogether(spans[index - 1], span)) {
      bridged[bridged.length - 1].end = span.end;
    } else {
      bridged.push({ start: span.start, end: span.end });
    }
  });
  return bridged;
}

/** As in a drum break: one pulse runs through the gap, and the key stays. */
function playsOn(
  hearing: Hearing,
  before: Span,
  after: Span,
  settings: Settings,
): boolean {
  'worklet';
  const keyBefore = findKey(hearing, before);
  const keyAfter = findKey(hearing, after);
  if (keyBefore.root !== keyAfter.root || keyBefore.mode !== keyAfter.mode) {
    return false;
  }
  const start = Math.max(before.start, before.end - STOP_FRAMES);
  const end = Math.min(after.end, after.start + STOP_FRAMES);
  const { tempoBpm, beats } = findRhythm(hearing, { start, end }, settings);
  const minutes = (end - start) / FRAMES_PER_SECOND / 60;
  return tempoBpm !== null && beats.length >= tempoBpm * minutes - 2;
}

/** None without chords, and otherwise at least one. */
export function findPieces(
  hearing: Hearing,
  runs: Run[],
  settings: Settings,
): Span[] {
  'worklet';
  const bursts = bridge(
    runs.filter(run => run.state !== NO_CHORD),
    (before, after) => after.start - before.end < REST_FRAMES,
  );
  const stretches = bridge(
    bursts.filter(({ start, end }) => end - start >= TRIAL_FRAMES),
    (before, after) => after.start - before.end < STOP_FRAMES,
  );
  const pieces = bridge(stretches, (before, after) =>
    playsOn(hearing, before, after, settings),
  );
  return pieces.length > 1 ? pieces : bridge(bursts, () => true);
}
