/** What a shared chart says, whatever its format. Names are the fingered ones. */
import { chunk } from '../../common/chunk';
import { median } from '../../common/median';
import { displayChord } from '../../theory/display';
import { fingeredKey, transposeKey } from '../../theory/shift';
import { withPlainAccidentals } from '../../theory/spelling';
import type { Chord, Key, Shift } from '../../theory/types';
import { keyOf, partReach, rehearsalPartName } from '../lookups';
import type { Chart } from '../types';
import { chartAsShown, type ChartView } from '../view';
import { passagesIn, type Cell, type Passage } from './passages';

const CELLS_PER_LINE = 4;

/** The symbols of a cell that are not chord names. */
export const HOLD = '.';
export const REST = 'N.C.';

export type Line = {
  time: Passage['time'];
  startMs: number;
  cells: string[][];
  /** How often it is played in a row. */
  times: number;
};

export type Piece = {
  /** Null for a single song. */
  name: string | null;
  key: Key | null;
  soundingKey: Key | null;
  tempoBpm: number | null;
  /** Null in free time. */
  beatsPerBar: number | null;
  lines: Line[];
};

export type LeadSheet = Shift & { title: string; pieces: Piece[] };

export function leadSheetOf(
  chart: Chart,
  view: ChartView,
  title: string,
): LeadSheet {
  const shown = chartAsShown(chart, view.simpleChords);
  return {
    title: onOneLine(title),
    capo: view.capo,
    transpose: view.transpose,
    pieces: Array.from(
      { length: Math.max(1, chart.parts.length) },
      (_, index) => pieceOf(shown, index, view),
    ),
  };
}

function pieceOf(chart: Chart, index: number, shift: Shift): Piece {
  const part = chart.parts[index] ?? chart;
  const key = keyOf(part);
  const name = rehearsalPartName(chart, index);
  const nameOf = (chord: Chord | null): string =>
    chord ? withPlainAccidentals(displayChord(chord, key, shift).name) : REST;
  const passages = passagesIn(chart, partReach(chart, index));
  const barLengths = passages
    .flatMap(({ time, cells }) => (time === 'bars' ? cells : []))
    .map(({ chords }) => chords.length);
  const beatsPerBar = median(barLengths);
  const lines = passages.flatMap(({ time, cells }) =>
    inLines(cells).map(line => ({
      time,
      startMs: line[0].startMs,
      cells: line.map(cell =>
        symbolsOf(cell.chords.map(nameOf), beatsPerBar ?? 0),
      ),
      times: 1,
    })),
  );
  return {
    name: name && onOneLine(name),
    key: fingeredKey(key, shift),
    soundingKey: transposeKey(key, shift.transpose),
    tempoBpm: part.tempoBpm && Math.round(part.tempoBpm),
    beatsPerBar,
    lines: withRepeatsCounted(lines),
  };
}

/** A pickup gets a line to itself, so that phrases start at the left. */
function inLines(cells: Cell[]): Cell[][] {
  const [first, ...rest] = cells;
  const isPickup =
    rest.length > 0 &&
    2 * first.chords.filter(Boolean).length <= rest[0].chords.length;
  return isPickup
    ? [[first], ...chunk(rest, CELLS_PER_LINE)]
    : chunk(cells, CELLS_PER_LINE);
}

/** Chords that share a whole bar equally are just listed; otherwise a dot marks each held beat. */
function symbolsOf(names: string[], beatsPerBar: number): string[] {
  const beats = names.map((name, beat) =>
    name === names[beat - 1] ? HOLD : name,
  );
  const changes = beats.filter(symbol => symbol !== HOLD);
  const share = beats.length / changes.length;
  const isEqual = changes.every((name, index) => beats[index * share] === name);
  return isEqual && beats.length > beatsPerBar / 2 ? changes : beats;
}

function withRepeatsCounted(lines: Line[]): Line[] {
  const counted: Line[] = [];
  for (const line of lines) {
    const last = counted.at(-1);
    if (
      last?.time === line.time &&
      last.cells.join('|') === line.cells.join('|')
    ) {
      last.times += 1;
    } else {
      counted.push({ ...line });
    }
  }
  return counted;
}

function onOneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
