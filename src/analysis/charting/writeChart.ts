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
import { settleTriads, sketchTriads } from './triads';

type Piece = Rhythm & { played: Span; key: Key; runs: ChordRun[] };

function chartPieces(hearing: Hearing, settings: Settings): Piece[] {
  'worklet';
  const sketch = sketchTriads(hearing, settings.chords);
  return findPieces(hearing, sketch, settings).map((played, index, all) => {
    // Each piece takes half of the stops around it, so together they cover the audio.
    const span = {
      start: index === 0 ? 0 : (all[index - 1].end + played.start) >> 1,
      end:
        index === all.length - 1
          ? hearing.change.length
          : (played.end + all[index + 1].start) >> 1,
    };
    const key = findKey(hearing, played);
    const { tempoBpm, beats } = findRhythm(hearing, played, settings);
    const runs = settleTriads(
      hearing,
      { span, sketch, beats, key },
      settings.chords,
    ).flatMap(triad =>
      triad.state === NO_CHORD
        ? [{ start: triad.start, end: triad.end, chord: null }]
        : qualify(hearing, triad, key, settings.qualities),
    );
    return { played, key, tempoBpm, beats, runs };
  });
}

export function writeChartWith(hearing: Hearing, settings: Settings): Chart {
  'worklet';
  const pieces =
    hearing.durationMs < MIN_SEGMENT_MS ? [] : chartPieces(hearing, settings);
  const beats = pieces.flatMap(piece => piece.beats);
  const beatsMs = beats.map(beat => beat.ms);
  const edgeMs = createEdgeClock(hearing, beatsMs, settings.chords.snapMs);
  const runs =
    pieces.length > 0
      ? pieces.flatMap(piece => piece.runs)
      : [{ start: 0, end: hearing.change.length, chord: null }];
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
