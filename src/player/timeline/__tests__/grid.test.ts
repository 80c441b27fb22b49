import fc from 'fast-check';
import { chart } from '../../../../test/notation';
import { blocksInRow } from '../blocks';
import { isInView, readingScroll } from '../follow';
import {
  GUTTER_DP,
  limitScroll,
  maxScroll,
  ROW_DP,
  rowAt,
  timeAt,
} from '../grid';
import { handleAt } from '../handles';
import { pinchedSeconds, scrollAfterZoom } from '../zoom';

const GRID = {
  rowMs: 8000,
  durationMs: 7_200_000,
  width: 400,
  height: 6 * ROW_DP,
};
const SEEDED = { seed: 1 };
const anyMoment = fc.integer({ min: 0, max: GRID.durationMs - 1 });

describe('wrapped rows', () => {
  test('draw blocks to scale and split one over two rows', () => {
    const { segments } = chart('G:6 C:4 D:1');
    const pieces = (row: number): unknown[] =>
      blocksInRow(segments, GRID, row).map(block => [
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
    expect(timeAt(GRID, GUTTER_DP + 100, 1.5 * ROW_DP)).toBe(10_000);
    expect(timeAt(GRID, 0, 1.5 * ROW_DP)).toBe(8000);
    expect(rowAt(GRID, timeAt(GRID, 999, 1.5 * ROW_DP))).toBe(1);
  });

  test('leave the playhead on the last row when the song fills it', () => {
    expect(rowAt({ ...GRID, durationMs: 16_000 }, 16_000)).toBe(1);
  });

  test('do not scroll when they all fit', () => {
    expect(maxScroll({ ...GRID, durationMs: 16_000 })).toBe(0);
  });
});

describe('a pinch', () => {
  test('zooms between 2 and 60 seconds a row', () => {
    expect(
      [100, 2, 0.5, 0.01].map(scale => pinchedSeconds(GRID, scale)),
    ).toEqual([2, 4, 16, 60]);
  });

  test('leaves the pinched moment at the same height', () => {
    const after = { ...GRID, rowMs: 2000 };
    expect(scrollAfterZoom(GRID, after, 85_000, 8 * ROW_DP + 5)).toBe(
      40 * ROW_DP + 5,
    );
  });

  test('keeps it in view anywhere in two hours, the ends included', () => {
    fc.assert(
      fc.property(
        anyMoment,
        fc.integer({ min: 2, max: 60 }),
        fc.nat(5),
        (ms, seconds, rowsAbove) => {
          const after = { ...GRID, rowMs: seconds * 1000 };
          const scrollY = limitScroll(
            GRID,
            (rowAt(GRID, ms) - rowsAbove) * ROW_DP,
          );
          const top =
            rowAt(after, ms) * ROW_DP -
            scrollAfterZoom(GRID, after, ms, scrollY);
          expect(top).toBeGreaterThanOrEqual(0);
          expect(top + ROW_DP).toBeLessThanOrEqual(GRID.height);
        },
      ),
      SEEDED,
    );
  });
});

describe('Follow', () => {
  test('keeps the playing row and the next in view', () => {
    fc.assert(
      fc.property(
        anyMoment,
        fc.integer({ min: 2 * ROW_DP, max: 1200 }),
        (ms, height) => {
          const scrollY = readingScroll({ ...GRID, height }, ms, null);
          const nextRow = rowAt(GRID, ms + GRID.rowMs);
          expect(scrollY).toBeLessThanOrEqual(rowAt(GRID, ms) * ROW_DP);
          expect(scrollY + height).toBeGreaterThanOrEqual(
            (nextRow + 1) * ROW_DP,
          );
        },
      ),
      SEEDED,
    );
  });

  test('holds still through a loop that fits, and follows one that does not', () => {
    const scrolls = (endMs: number): number[] =>
      [80_000, 100_000].map(
        ms => readingScroll(GRID, ms, { startMs: 80_000, endMs }) / ROW_DP,
      );
    expect(scrolls(104_000)).toEqual([9, 9]);
    expect(scrolls(200_000)).toEqual([9, 11]);
  });

  test('has nothing to do while paused on a row whose next is in view', () => {
    const rows = [0, 1, 5, 6];
    expect(rows.filter(row => isInView(GRID, row * 8000, ROW_DP))).toEqual([
      1, 5,
    ]);
  });
});

test("a drag grabs the loop's nearer end, within half a touch target", () => {
  const loop = { startMs: 2000, endMs: 16_000 };
  const grabbed = (x: number, row: number): string | null =>
    handleAt(GRID, loop, GUTTER_DP + x, (row + 0.5) * ROW_DP);
  expect([grabbed(76, 0), grabbed(75, 0), grabbed(100, 1)]).toEqual([
    'startMs',
    null,
    null,
  ]);
  expect([grabbed(410, 1), grabbed(0, 2)]).toEqual(['endMs', null]);
});
