/** Reads a span of a chart as a musician would write it down: in bars where it can. */
import type { Chord } from '../../theory/types';
import { beatRuns, beatsPerBar, type Beat } from '../beats';
import {
  chordOf,
  lengthOf,
  segmentAt,
  segmentsIn,
  type Span,
} from '../lookups';
import type { Chart } from '../types';

/** A chord that spills over a bar line by less than this is not written again. */
const MAX_SPILL_MS = 4000;

/** A bar has a chord, or a rest, on each beat. In free time a cell is one chord. */
export type Cell = { startMs: number; chords: (Chord | null)[] };
export type Passage = { time: 'bars' | 'free'; cells: Cell[] };

export function passagesIn(chart: Chart, span: Span): Passage[] {
  const passages: Passage[] = [];
  function add(time: Passage['time'], cell: Cell): void {
    const last = passages.at(-1);
    if (last?.time === time) {
      last.cells.push(cell);
    } else {
      passages.push({ time, cells: [cell] });
    }
  }

  let writtenMs = span.startMs;
  function addFreeTimeUntil(endMs: number): void {
    freeCells(chart, { startMs: writtenMs, endMs }).forEach(cell =>
      add('free', cell),
    );
  }

  for (const bar of beatRuns(chart, span).flatMap(barsOf)) {
    const { startMs } = bar[0];
    addFreeTimeUntil(startMs);
    add('bars', { startMs, chords: bar.map(beat => chordOn(beat, chart)) });
    writtenMs = bar[bar.length - 1].endMs;
  }
  addFreeTimeUntil(span.endMs);

  return passages
    .map(({ time, cells }) => ({ time, cells: withoutOuterRests(cells) }))
    .filter(({ cells }) => cells.length > 0);
}

/** A beat or two at either end of the pulse would read as a whole bar, so is left out. */
function barsOf(run: Beat[]): Beat[][] {
  const bars: Beat[][] = [];
  let previousPlace = 0;
  for (const beat of run) {
    if (previousPlace > 0 && beat.place > previousPlace) {
      bars[bars.length - 1].push(beat);
    } else if (beat.place > 0) {
      bars.push([beat]);
    }
    previousPlace = beat.place;
  }
  const halfBar = beatsPerBar(run) / 2;
  return bars.filter(
    (bar, index) =>
      bar.length > halfBar || (index > 0 && index < bars.length - 1),
  );
}

/** Just before the offbeat, so that a pushed chord is written on the beat it leads to. */
function chordOn(beat: Beat, { segments }: Chart): Chord | null {
  return chordOf(segmentAt(segments, beat.startMs + lengthOf(beat) * 0.4));
}

function freeCells({ segments }: Chart, span: Span): Cell[] {
  return segmentsIn(segments, span)
    .filter(piece => {
      const wholeMs = lengthOf(segmentAt(segments, piece.startMs));
      return (
        piece.root !== null &&
        lengthOf(piece) >= Math.min(wholeMs / 2, MAX_SPILL_MS)
      );
    })
    .map(piece => ({ startMs: piece.startMs, chords: [chordOf(piece)] }));
}

function withoutOuterRests(cells: Cell[]): Cell[] {
  const played = cells.map(({ chords }) => chords.some(Boolean));
  return cells.slice(played.indexOf(true), played.lastIndexOf(true) + 1);
}
