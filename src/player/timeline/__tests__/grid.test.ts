import fc from 'fast-check';
import { chart } from '../../../../test/notation';
import { blocksInRow } from '../blocks';
import { readingScroll, revealingScroll } from '../follow';
import {
  GUTTER_DP,
  pinchGrid,
  playingRow,
  restingGrid,
  ROW_DP,
  rowAt,
  rowStartMs,
  scrollLimits,
  timeAt,
  xInRow,
} from '../grid';
import { handleAt } from '../handles';

const GRID = { rowMs: 8000, originMs: 0 };
const FRAME = { width: 400, height: 6 * ROW_DP, durationMs: 7_200_000 };
const SEEDED = { seed: 1 };
const anyMoment = fc.integer({ min: 0, max: FRAME.durationMs - 1 });

describe('wrapped rows', () => {
  test('draw blocks to scale and split one over two rows', () => {
    const { segments } = chart('G:6 C:4 D:1');
    const pieces = (row: number): unknown[] =>
      blocksInRow(segments, GRID, FRAME, row).map(block => [
        block.segment.startMs,
        block.left - GUTTER_DP,
        block.width,
        block.startsHere,
      ]);
    expect(pieces(0)).toEqual([
      [0, 0, 300, true],
      [6000, 300, 100, true],
    ]);
    expect(pieces(1)).toEqual([
      [6000, 0, 100, false],
      [10_000, 100, 50, true],
    ]);
    expect([pieces(-1), pieces(2)]).toEqual([[], []]);
  });

  test('keep a touch in the margin within its own row', () => {
    expect(timeAt(GRID, FRAME, GUTTER_DP + 100, 1.5 * ROW_DP)).toBe(10_000);
    expect(timeAt(GRID, FRAME, 0, 1.5 * ROW_DP)).toBe(8000);
    expect(rowAt(GRID, timeAt(GRID, FRAME, 999, 1.5 * ROW_DP))).toBe(1);
  });

  test('leave the playhead on the last row when the song fills it', () => {
    expect(playingRow(GRID, { ...FRAME, durationMs: 16_000 }, 16_000)).toBe(1);
  });

  test('do not scroll when they all fit', () => {
    expect(scrollLimits(GRID, { ...FRAME, durationMs: 16_000 })).toEqual([
      0, 0,
    ]);
  });
});

describe('a pinch', () => {
  test('zooms between 2 and 60 seconds a row', () => {
    expect(
      [100, 2, 0.5, 0.01].map(scale => pinchGrid(GRID, 0, scale).rowMs),
    ).toEqual([2000, 4000, 16_000, 60_000]);
  });

  test('holds the pinched moment under the fingers, and leaves it in that row', () => {
    fc.assert(
      fc.property(
        anyMoment,
        fc.double({ min: 0.1, max: 5, noNaN: true }),
        (ms, scale) => {
          const row = rowAt(GRID, ms);
          const pinched = pinchGrid(GRID, ms, scale);
          expect(xInRow(pinched, FRAME, row, ms)).toBeCloseTo(
            xInRow(GRID, FRAME, row, ms),
          );

          const resting = restingGrid(
            pinched,
            ms,
            Math.round(pinched.rowMs / 1000) * 1000,
          );
          expect(rowAt(resting, ms)).toBe(row);
          expect(rowStartMs(resting, rowAt(resting, 0))).toBe(0);
        },
      ),
      {
        ...SEEDED,
        examples: [
          [3_600_000, 0.7],
          [56_000, 0.37],
          [24_000, 1.3],
        ],
      },
    );
  });
});

describe('Follow', () => {
  test('keeps the playing row and the next in view', () => {
    const anyHeight = fc.integer({ min: 2 * ROW_DP, max: 1200 });
    const anyScroll = fc.integer({ min: 0, max: 60_000 });
    fc.assert(
      fc.property(anyMoment, anyHeight, anyScroll, (ms, height, scrollY) => {
        const frame = { ...FRAME, height };
        const nextRow = playingRow(GRID, frame, ms + GRID.rowMs);
        for (const target of [
          readingScroll(GRID, frame, ms, null),
          revealingScroll(GRID, frame, ms, scrollY),
        ]) {
          expect(target).toBeLessThanOrEqual(rowAt(GRID, ms) * ROW_DP);
          expect(target + height).toBeGreaterThanOrEqual(
            (nextRow + 1) * ROW_DP,
          );
        }
      }),
      SEEDED,
    );
  });

  test('holds still through a loop that fits, and follows one that does not', () => {
    const scrolls = (endMs: number): number[] =>
      [80_000, 100_000].map(
        ms =>
          readingScroll(GRID, FRAME, ms, { startMs: 80_000, endMs }) / ROW_DP,
      );
    expect(scrolls(104_000)).toEqual([9, 9]);
    expect(scrolls(200_000)).toEqual([9, 11]);
  });

  test('leaves a block that is tapped while paused where it is', () => {
    expect(revealingScroll(GRID, FRAME, 30_000, 5)).toBe(5);
  });
});

test("a drag grabs the loop's nearer end, within half a touch target", () => {
  const loop = { startMs: 2000, endMs: 16_000 };
  const grabbed = (x: number, row: number): string | null =>
    handleAt(GRID, FRAME, loop, GUTTER_DP + x, (row + 0.5) * ROW_DP);
  expect([grabbed(76, 0), grabbed(75, 0), grabbed(100, 1)]).toEqual([
    'startMs',
    null,
    null,
  ]);
  expect([grabbed(410, 1), grabbed(0, 2)]).toEqual(['endMs', null]);
});
