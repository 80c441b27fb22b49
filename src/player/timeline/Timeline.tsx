import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAppSelector } from '../../app/hooks';
import type { Size } from '../layout';
import { useLettering } from '../lettering';
import { useSize } from '../useSize';
import { useTimelineGesture } from './gestures';
import { GUTTER_DP, limitScroll, type Frame } from './grid';
import { Hint } from './Hint';
import { Playhead } from './Playhead';
import { RowsCanvas } from './RowsCanvas';
import { SpokenBlocks } from './SpokenBlocks';
import { useFollow } from './useFollow';
import { useTimelineActions } from './useTimelineActions';
import { useViewport } from './useViewport';

export function Timeline(): ReactElement {
  const [size, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={styles.room}>
      {size && <Rows {...size} />}
      <Hint />
    </View>
  );
}

function Rows({ width, height }: Size): ReactElement {
  const durationMs = useAppSelector(({ player }) => player.durationMs);
  const frame = useMemo(
    (): Frame => ({ width: width - 2 * GUTTER_DP, height, durationMs }),
    [width, height, durationMs],
  );
  const lettering = useLettering();
  const viewport = useViewport(frame);
  const gesture = useTimelineGesture(viewport, frame);
  const { stopFollowing } = useTimelineActions();
  useFollow(viewport, frame);

  // Only a browser sends this, so React Native's typings lack it.
  function onWheel({
    nativeEvent,
  }: NativeSyntheticEvent<{ deltaY: number }>): void {
    const { grid, scrollY } = viewport;
    stopFollowing();
    scrollY.set(
      limitScroll(grid.get(), frame, scrollY.get() + nativeEvent.deltaY),
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...{ onWheel }} style={styles.rows}>
        <View style={styles.drawing}>
          {lettering && (
            <RowsCanvas
              viewport={viewport}
              frame={frame}
              lettering={lettering}
            />
          )}
          <Playhead viewport={viewport} frame={frame} />
        </View>
        <SpokenBlocks viewport={viewport} frame={frame} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: -GUTTER_DP },
  rows: { flex: 1 },
  drawing: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
