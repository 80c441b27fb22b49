import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useAppSelector } from '../../app/hooks';
import { segmentAt } from '../../chart/lookups';
import { useColors } from '../../theme/tokens';
import { Drawing } from '../../ui/Drawing';
import { useLettering } from '../lettering';
import { useAtPosition } from '../playerContext';
import { selectShift, selectShownChart, selectShownLoop } from '../selectors';
import { drawRow, type Scene } from './drawRow';
import { GUTTER_DP, ROW_DP, rowStartMs, STRIP_DP, type Ruling } from './grid';
import { createPen } from './pen';

/** Without the view's height, so that a banner's coming and going redraws nothing. */
type Rows = Ruling & { firstRow: number; rowCount: number };

export function Page({
  scrollY,
  ...rows
}: Rows & { scrollY: SharedValue<number> }): ReactElement {
  const density = PixelRatio.get();
  const top = rows.firstRow * ROW_DP;
  // On whole pixels, or the hairlines would blur.
  const place = useAnimatedStyle(() => ({
    transform: [
      { translateY: Math.round((top - scrollY.get()) * density) / density },
    ],
  }));
  return (
    <Animated.View style={[styles.page, place]}>
      <DrawnRows {...rows} />
    </Animated.View>
  );
}

const DrawnRows = memo(function RowsOfPage(rows: Rows): ReactElement | null {
  const scene = useScene(rows);
  const lettering = useLettering();
  const colors = useColors();
  return (
    lettering && (
      <Drawing
        width={rows.width + 2 * GUTTER_DP}
        height={rows.rowCount * ROW_DP}
        draw={canvas => {
          const pen = createPen(canvas, lettering, colors);
          canvas.translate(0, STRIP_DP);
          for (let row = 0; row < rows.rowCount; row++) {
            drawRow(pen, scene, rows.firstRow + row);
            canvas.translate(0, ROW_DP);
          }
        }}
      />
    )
  );
});

function useScene({ firstRow, rowCount, ...grid }: Rows): Scene {
  const chart = useAppSelector(selectShownChart);
  const shift = useAppSelector(selectShift);
  const loop = useAppSelector(selectShownLoop);
  const firstPick = useAppSelector(({ player }) => player.loopPicking?.first);
  const current = useAtPosition(ms => {
    const segment = segmentAt(chart.segments, ms);
    const isOnPage =
      segment.endMs > rowStartMs(grid, firstRow) &&
      segment.startMs < rowStartMs(grid, firstRow + rowCount);
    // No-chord stays on paper: a long silence would fill the screen with ink.
    return isOnPage && segment.root !== null ? segment : null;
  });
  return {
    grid,
    chart,
    shift,
    inked: current,
    shaded: firstPick ?? loop,
    hasHandles: loop !== null,
  };
}

const styles = StyleSheet.create({
  page: { position: 'absolute', left: 0, top: 0 },
});
