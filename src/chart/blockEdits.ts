/**
 * Corrections to chords. A block is a segment as the user sees it, which under
 * Simple chords may stand for several stored ones, so edits go by time and not
 * by index. Chords are at the recorded pitch, and the segments stay gapless.
 */
import { sameChord } from '../theory/chords';
import type { Chord } from '../theory/types';
import { MIN_SEGMENT_MS } from './limits';
import {
  chordOf,
  longestOf,
  segmentAt,
  segmentsIn,
  type Span,
} from './lookups';
import type { Chart, Segment } from './types';

const MAX_ALTERNATIVES = 4;
const NO_CHORD = { root: null, quality: 'maj', bass: null } as const;

export type Side = 'previous' | 'next';

/** `blocks` are in order. The chord replaced becomes the first alternative. */
export function setChord(
  chart: Chart,
  blocks: Span[],
  chord: Chord | null,
): Chart {
  return overlay(
    chart,
    blocks.map(block => {
      const old = asOneSegment(chart, block);
      const alternatives = [chordOf(old) ?? [], old.alternatives]
        .flat()
        .filter(other => !sameChord(other, chord))
        .slice(0, MAX_ALTERNATIVES);
      return { ...old, ...(chord ?? NO_CHORD), confidence: 1, alternatives };
    }),
  );
}

export function splitBlock(chart: Chart, block: Span, atMs: number): Chart {
  const whole = asOneSegment(chart, block);
  return overlay(chart, [
    { ...whole, endMs: atMs },
    { ...whole, startMs: atMs },
  ]);
}

/** The neighbour takes the block's time. A slip inside one chord leaves one block. */
export function mergeBlock(chart: Chart, block: Span, into: Side): Chart {
  const before = segmentAt(chart.segments, block.startMs - 1);
  const after = segmentAt(chart.segments, block.endMs);
  const bridges = sameChord(chordOf(before), chordOf(after));
  return overlay(chart, [
    into === 'previous'
      ? { ...before, endMs: bridges ? after.endMs : block.endMs }
      : { ...after, startMs: bridges ? before.startMs : block.startMs },
  ]);
}

/** Moves the change of chord at `fromMs`, swallowing any sliver it would leave. */
export function moveEdge(chart: Chart, fromMs: number, toMs: number): Chart {
  const { segments } = chart;
  if (toMs > fromMs) {
    const { endMs } = segmentAt(segments, toMs);
    const edgeMs = endMs - toMs < MIN_SEGMENT_MS ? endMs : toMs;
    return overlay(chart, [
      { ...segmentAt(segments, fromMs - 1), endMs: edgeMs },
    ]);
  }
  const { startMs } = segmentAt(segments, toMs);
  const edgeMs = toMs - startMs < MIN_SEGMENT_MS ? startMs : toMs;
  return overlay(chart, [{ ...segmentAt(segments, fromMs), startMs: edgeMs }]);
}

/** The block as the stored chord that fills most of it. */
function asOneSegment(chart: Chart, { startMs, endMs }: Span): Segment {
  const span = { startMs, endMs };
  return { ...longestOf(segmentsIn(chart.segments, span)), ...span };
}

function overlay(chart: Chart, replacements: Segment[]): Chart {
  const keptBefore = (index: number): Segment[] =>
    segmentsIn(chart.segments, {
      startMs: replacements[index - 1]?.endMs ?? 0,
      endMs: replacements[index]?.startMs ?? Infinity,
    });
  const segments = replacements
    .flatMap((replacement, index) => [...keptBefore(index), replacement])
    .concat(keptBefore(replacements.length));
  return { ...chart, segments };
}
