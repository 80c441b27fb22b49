/**
 * From what the model heard to a chart. On a phone this runs in a worklet
 * runtime, so each function that it reaches is a worklet, defined above its caller.
 */
import { MIN_SEGMENT_MS } from '../../chart/limits';
import { longestOf } from '../../chart/lookups';
import type { Chart, Part } from '../../chart/types';
import type { Key } from '../../theory/types';
import { NO_CHORD, type Hearing, type Span } from '../frames';
import { findKey } from './key';
import { findPieces } from './parts';
import { qualify, type ChordRun } from './qualities';
import { findRhythm, type Rhythm } from './rhythm';
import { createEdgeClock, toSegments } from './segments';
import { SETTINGS, type Settings } from './settings';
import { findTriads } from './triads';
import type { Run } from './viterbi';

type Piece = Rhythm & { played: Span; key: Key };

/** A chord between two pieces is read in the key of the next. */
function chordsIn(
  hearing: Hearing,
  triad: Run,
  pieces: Piece[],
  settings: Settings['qualities'],
): ChordRun[] {
  'worklet';
  if (triad.state === NO_CHORD) {
    return [{ start: triad.start, end: triad.end, chord: null }];
  }
  const { key } =
    pieces.find(({ played }) => triad.end <= played.end) ??
    pieces[pieces.length - 1];
  return qualify(hearing, triad, key, settings);
}

export function writeChartWith(hearing: Hearing, settings: Settings): Chart {
  'worklet';
  const triads =
    hearing.durationMs < MIN_SEGMENT_MS
      ? [{ start: 0, end: hearing.change.length, state: NO_CHORD }]
      : findTriads(hearing, settings.chords);
  const pieces = findPieces(hearing, triads, settings).map((played): Piece => ({
    played,
    key: findKey(hearing, played),
    ...findRhythm(hearing, played, settings),
  }));
  const beats = pieces.flatMap(piece => piece.beats);
  const beatsMs = beats.map(beat => beat.ms);
  const edgeMs = createEdgeClock(hearing, beatsMs, settings.chords.snapMs);
  const runs = triads.flatMap(triad =>
    chordsIn(hearing, triad, pieces, settings.qualities),
  );
  const segments = toSegments(hearing, runs, edgeMs, settings);
  if (segments.every(segment => segment.root === null)) {
    return {
      keyRoot: null,
      keyMode: null,
      tempoBpm: null,
      segments,
      parts: [],
      beatsMs: [],
      beatPlaces: [],
      tuningCents: null,
    };
  }

  const parts = pieces.map(({ played, key, tempoBpm }): Part => ({
    startMs: edgeMs(played.start),
    endMs: edgeMs(played.end),
    keyRoot: key.root,
    keyMode: key.mode,
    tempoBpm,
    name: null,
  }));
  const longest = longestOf(parts);
  return {
    keyRoot: longest.keyRoot,
    keyMode: longest.keyMode,
    tempoBpm: longest.tempoBpm,
    segments,
    parts,
    beatsMs,
    beatPlaces: beats.map(beat => beat.place),
    tuningCents: hearing.tuningCents,
  };
}

export function writeChart(hearing: Hearing): Chart {
  'worklet';
  return writeChartWith(hearing, SETTINGS);
}
