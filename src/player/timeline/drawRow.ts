/** One row of the lead sheet, drawn from its blocks' top edge. */
import { isDoubtful, partName, type Span } from '../../chart/lookups';
import type { Chart } from '../../chart/types';
import { lastIndexAtMost } from '../../common/numbers';
import { formatTime } from '../../common/time';
import type { Colors } from '../../theme/tokens';
import type { Shift } from '../../theory/types';
import { displaySegment } from '../displaySegment';
import type { Type } from '../lettering';
import { blocksInRow, pieceInRow, type Block, type Piece } from './blocks';
import { fitName } from './fitName';
import { BLOCK_DP, GUTTER_DP, rowStartMs, xInRow, type Ruling } from './grid';
import type { Pen } from './pen';

const STRIP_TYPE: Type = { face: 'mono', size: 10 };
const NUMERAL_TYPE: Type = { face: 'serif', size: 13 };
const BASELINE_DP = { strip: -5, name: 27, numeral: 45 };
const NAME_INSET_DP = 7;
const STRIP_GAP_DP = 8;
const TICK_DP = { beat: 3, bar: 7 };
/** Ticks nearer than this are a blur, so they are left out. */
const MIN_TICK_GAP_DP = 12;
const HEAVY_RULE_DP = 3;
const HANDLE_DP = { width: 10, height: 13, top: -3 };

export type Scene = {
  chart: Chart;
  shift: Shift;
  grid: Ruling;
  /** The block being played. */
  inked: Span | null;
  /** The loop, or its first chord while it is being picked. */
  shaded: Span | null;
  hasHandles: boolean;
};

export function drawRow(pen: Pen, scene: Scene, row: number): void {
  const { chart, grid } = scene;
  const staff = pieceInRow({ startMs: 0, endMs: grid.durationMs }, grid, row);
  if (!staff) {
    return;
  }
  const blocks = blocksInRow(chart.segments, grid, row);
  const shaded = scene.shaded && pieceInRow(scene.shaded, grid, row);
  if (shaded) {
    pen.box('wash', shaded.left, 0, shaded.width, BLOCK_DP);
  }
  pen.box('rule', staff.left, 0, staff.width, 1);
  pen.box('rule', staff.left, BLOCK_DP - 1, staff.width, 1);
  drawStrip(pen, scene, row, staff.left);
  for (const block of blocks) {
    drawBlock(pen, scene, block);
  }
  drawTicks(pen, scene, row);
  if (shaded) {
    drawLoop(pen, shaded, scene.hasHandles);
  }
}

function isInked({ inked }: Scene, ms: number): boolean {
  return inked !== null && ms >= inked.startMs && ms < inked.endMs;
}

function drawBlock(pen: Pen, scene: Scene, block: Block): void {
  const { segment, left, width, startsHere } = block;
  const doubtful = isDoubtful(segment);
  const inked = isInked(scene, segment.startMs);
  if (inked) {
    pen.box(doubtful ? 'pencil' : 'ink', left, 0, width, BLOCK_DP);
  } else if (startsHere) {
    pen.box(doubtful ? 'ghost' : 'ink', left, 0, 1, BLOCK_DP);
  }

  const display = displaySegment(scene.chart, segment, scene.shift);
  const name = fitName(display, width, pen.widthOf);
  if (!name) {
    return;
  }
  const x = left + Math.min(NAME_INSET_DP, (width + 1 - name.width) / 2);
  const quiet: keyof Colors = inked ? 'paper' : 'pencil';
  const isPlain = startsHere && !doubtful && !inked && segment.root !== null;
  name.lines.forEach((line, index) =>
    pen.text(
      isPlain ? 'ink' : quiet,
      line,
      name.type,
      x,
      BASELINE_DP.name + index * name.type.size,
    ),
  );

  const numeral = doubtful ? `${display.numeral} ?` : display.numeral;
  if (
    segment.root !== null &&
    name.type.size > NUMERAL_TYPE.size &&
    x + pen.widthOf(numeral, NUMERAL_TYPE) < left + width
  ) {
    pen.text(quiet, numeral, NUMERAL_TYPE, x, BASELINE_DP.numeral);
  }
}

function drawTicks(pen: Pen, scene: Scene, row: number): void {
  const { grid } = scene;
  const { beatsMs, beatPlaces } = scene.chart;
  const lastBeatBefore = (ms: number): number =>
    lastIndexAtMost(beatsMs.length, index => beatsMs[index], ms - 1);
  const first = lastBeatBefore(rowStartMs(grid, row)) + 1;
  const last = lastBeatBefore(rowStartMs(grid, row + 1));
  const beatDp =
    ((beatsMs[first + 1] - beatsMs[first]) / grid.rowMs) * grid.width;
  const isCrowded = beatDp < MIN_TICK_GAP_DP;
  for (let beat = first; beat <= last; beat++) {
    const isBar = beatPlaces[beat] === 1;
    if (isBar || !isCrowded) {
      const height = isBar && !isCrowded ? TICK_DP.bar : TICK_DP.beat;
      const x = Math.round(xInRow(grid, row, beatsMs[beat]));
      pen.box(
        isInked(scene, beatsMs[beat]) ? 'paper' : 'pencil',
        x,
        BLOCK_DP - 1 - height,
        1,
        height,
      );
    }
  }
}

/** The row's time, and the name of any part that starts in it. */
function drawStrip(
  pen: Pen,
  { chart, grid }: Scene,
  row: number,
  left: number,
): void {
  const time = formatTime(rowStartMs(grid, row));
  pen.text('pencil', time, STRIP_TYPE, left, BASELINE_DP.strip);
  if (chart.parts.length < 2) {
    return;
  }
  const right = GUTTER_DP + grid.width;
  let free = left + pen.widthOf(time, STRIP_TYPE) + STRIP_GAP_DP;
  chart.parts.forEach((part, index) => {
    const piece = pieceInRow(part, grid, row);
    if (!piece?.startsHere) {
      return;
    }
    pen.box('ink', piece.left - 1, 0, HEAVY_RULE_DP, BLOCK_DP);
    const title = [partName(chart, index), `Part ${index + 1}`].find(
      text =>
        pen.hasGlyphs(text, STRIP_TYPE) &&
        free + pen.widthOf(text, STRIP_TYPE) <= right,
    );
    if (title) {
      const width = pen.widthOf(title, STRIP_TYPE);
      const x = Math.min(Math.max(free, piece.left), right - width);
      pen.text('ink', title, STRIP_TYPE, x, BASELINE_DP.strip);
      free = x + width + STRIP_GAP_DP;
    }
  });
}

function drawLoop(pen: Pen, piece: Piece, hasHandles: boolean): void {
  pen.box('ink', piece.left, 0, piece.width, HEAVY_RULE_DP);
  if (hasHandles && piece.startsHere) {
    drawHandle(pen, piece.left);
  }
  if (hasHandles && piece.endsHere) {
    drawHandle(pen, piece.left + piece.width);
  }
}

/** Above the names, and outlined so that it shows against the current block. */
function drawHandle(pen: Pen, centre: number): void {
  const { width, height, top } = HANDLE_DP;
  const left = centre - width / 2;
  pen.box('paper', left - 1, top - 1, width + 2, height + 2);
  pen.box('ink', left, top, width, height);
}
