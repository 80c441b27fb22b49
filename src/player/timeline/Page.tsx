import {
  Canvas,
  Picture,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';
import { memo, useEffect, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useAppSelector } from '../../app/hooks';
import { segmentAt } from '../../chart/lookups';
import { useColors } from '../../theme/tokens';
import { useLettering } from '../lettering';
import { useAtPosition } from '../playerContext';
import { selectShift, selectShownChart, selectShownLoop } from '../selectors';
import { drawRow, type Scene } from './drawRow';
import { ROW_DP, rowStartMs, STRIP_DP, type Grid } from './grid';
import { createPen } from './pen';

/** The canvas renders on its own schedule, and may still want a picture just replaced. */
const RETIRE_AFTER_MS = 5000;

type Rows = { grid: Grid; firstRow: number; rowCount: number };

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
    <Animated.View
      style={[styles.page, { height: rows.rowCount * ROW_DP }, place]}
    >
      <Drawing {...rows} />
    </Animated.View>
  );
}

/** Renders only when what it shows has changed, so each render records a picture. */
const Drawing = memo(function DrawingOfRows(rows: Rows): ReactElement {
  const scene = useScene(rows);
  const lettering = useLettering();
  const colors = useColors();

  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  const pen = lettering && createPen(canvas, lettering, colors);
  canvas.translate(0, STRIP_DP);
  for (let row = 0; pen && row < rows.rowCount; row++) {
    drawRow(pen, scene, rows.firstRow + row);
    canvas.translate(0, ROW_DP);
  }
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  useEffect(() => () => retire(picture), [picture]);

  return (
    <Canvas style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
});

function retire(picture: SkPicture): void {
  setTimeout(() => picture.dispose(), RETIRE_AFTER_MS);
}

function useScene({ grid, firstRow, rowCount }: Rows): Scene {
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
  page: { position: 'absolute', left: 0, right: 0, top: 0 },
  canvas: { flex: 1 },
});
