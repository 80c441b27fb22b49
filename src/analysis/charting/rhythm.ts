import { STEP_MS, STEPS_PER_FRAME, type Hearing, type Span } from '../frames';
import { placeInBars, type Beat } from './bars';
import { trackBeats } from './beats';
import type { Settings } from './settings';
import { findPeriod, tempoOf } from './tempo';

/** The first beat can fall just before the first chord's frame. */
const LEAD_FRAMES = 2;

export type Rhythm = { tempoBpm: number | null; beats: Beat[] };

export function findRhythm(
  hearing: Hearing,
  span: Span,
  settings: Settings,
): Rhythm {
  'worklet';
  const from = STEPS_PER_FRAME * Math.max(0, span.start - LEAD_FRAMES);
  const to = Math.min(
    STEPS_PER_FRAME * span.end,
    Math.floor(hearing.durationMs / STEP_MS),
  );
  const onset = hearing.onset.subarray(from, to);
  const downbeat = hearing.downbeat.subarray(from, to);
  const period = findPeriod(onset, downbeat, settings.tempo);
  if (period === null) {
    return { tempoBpm: null, beats: [] };
  }
  const beats = trackBeats(onset, period, settings.beats).flatMap(steps =>
    placeInBars(downbeat, steps, settings.beats.barSlipCost).map(
      (place, index) => ({
        ms: Math.round((from + steps[index]) * STEP_MS),
        place,
      }),
    ),
  );
  return { tempoBpm: tempoOf(period), beats };
}
