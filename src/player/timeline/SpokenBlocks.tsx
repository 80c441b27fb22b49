/**
 * Unseen views over what the canvas shows. They give a screen reader the
 * chords and a way to act on them; touches go to the gestures.
 */
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { isDoubtful } from '../../chart/lookups';
import type { Chart } from '../../chart/types';
import { formatTime } from '../../common/time';
import type { Shift } from '../../theory/types';
import { adjustableTime } from '../adjustable';
import { displaySegment } from '../displaySegment';
import { stepLoopEnd, type LoopEnd } from '../loopEnds';
import { loopSet } from '../playerSlice';
import { selectLoop, selectShift, selectShownChart } from '../selectors';
import { blocksInRow } from './blocks';
import { ROW_DP, STRIP_DP, type Grid } from './grid';
import { handlePlace } from './handles';
import { useRestingScroll } from './useRestingScroll';
import { useTimelineActions } from './useTimelineActions';
import type { Viewport } from './useViewport';

/** A sliver of a row at the view's edge is not offered. */
const MIN_VISIBLE_DP = 16;
const HANDLE_DP = 8;
const BLOCK_ACTIONS = [
  { name: 'activate' },
  { name: 'shapes', label: 'Show shapes' },
];

type Placing = { grid: Grid; scrollY: number };

export function SpokenBlocks(viewport: Viewport): ReactElement {
  const { scrollY, isMoving } = useRestingScroll(viewport);
  const chart = useAppSelector(selectShownChart);
  const shift = useAppSelector(selectShift);
  // Hundreds of labels must hold up neither a capo step nor the first frame.
  const spokenShift = useDeferredValue<Shift | null>(shift, null);
  const placing = { grid: viewport.grid, scrollY };
  return (
    <View
      role="group"
      aria-label="Chord timeline"
      aria-busy={isMoving || spokenShift !== shift}
      style={StyleSheet.absoluteFill}
    >
      {spokenShift && <Blocks {...placing} chart={chart} shift={spokenShift} />}
      <Handle {...placing} label="Loop start" end="startMs" />
      <Handle {...placing} label="Loop end" end="endMs" />
    </View>
  );
}

const Blocks = memo(function BlockViews({
  chart,
  shift,
  ...placing
}: Placing & { chart: Chart; shift: Shift }): ReactElement[] {
  const { tap, hold } = useTimelineActions();
  const { grid, scrollY } = placing;
  const rows = Array.from(
    { length: Math.ceil(grid.height / ROW_DP) + 1 },
    (_, index) => Math.floor(scrollY / ROW_DP) + index,
  );
  return rows.flatMap(row => {
    const band = visibleBand(placing, row);
    return (band ? blocksInRow(chart.segments, grid, row) : []).map(
      ({ segment, left, width, startsHere }) => (
        <View
          key={`${row} ${segment.startMs}`}
          accessible
          role="button"
          tabIndex={-1}
          aria-label={[
            `${displaySegment(chart, segment, shift).spoken} ${startsHere ? 'at' : 'held from'} ${formatTime(segment.startMs)}`,
            ...(isDoubtful(segment) ? ['doubtful'] : []),
          ].join(', ')}
          accessibilityActions={BLOCK_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            (nativeEvent.actionName === 'shapes' ? hold : tap)(segment.startMs)
          }
          style={[band, { left, width }]}
        />
      ),
    );
  });
});

function Handle({
  label,
  end,
  ...placing
}: Placing & { label: string; end: LoopEnd }): ReactElement | null {
  const dispatch = useAppDispatch();
  const loop = useAppSelector(selectLoop);
  const { segments } = useAppSelector(selectShownChart);
  if (!loop) {
    return null;
  }
  const { row, x } = handlePlace(placing.grid, loop, end);
  const band = visibleBand(placing, row);
  return (
    band && (
      <View
        {...adjustableTime(
          label,
          loop[end],
          placing.grid.durationMs,
          direction =>
            dispatch(loopSet(stepLoopEnd(segments, loop, end, direction))),
        )}
        style={[band, { left: x - HANDLE_DP / 2, width: HANDLE_DP }]}
      />
    )
  );
}

function visibleBand(
  { scrollY, grid }: Placing,
  row: number,
): ViewStyle | null {
  const top = Math.max(0, row * ROW_DP + STRIP_DP - scrollY);
  const height = Math.min(grid.height, (row + 1) * ROW_DP - scrollY) - top;
  return height >= MIN_VISIBLE_DP
    ? { position: 'absolute', top, height }
    : null;
}
