import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAppSelector } from '../../app/hooks';
import type { Size } from '../layout';
import { useSize } from '../useSize';
import { useTimelineGesture } from './gestures';
import { GUTTER_DP, limitScroll, type Grid } from './grid';
import { Hint } from './Hint';
import { Pages } from './Pages';
import { Playhead } from './Playhead';
import { SpokenBlocks } from './SpokenBlocks';
import { useFollow } from './useFollow';
import { useTimelineActions } from './useTimelineActions';
import { useViewport, type Viewport } from './useViewport';

export function Timeline(): ReactElement {
  const [size, measuring] = useSize();
  return (
    <View {...measuring} style={styles.room}>
      {size && <Rows {...size} />}
      <Hint />
    </View>
  );
}

function Rows({ width, height }: Size): ReactElement {
  const durationMs = useAppSelector(({ player }) => player.durationMs);
  const rowMs = useAppSelector(({ prefs }) => prefs.zoomSecondsPerView * 1000);
  const grid = useMemo(
    (): Grid => ({ rowMs, durationMs, width: width - 2 * GUTTER_DP, height }),
    [rowMs, durationMs, width, height],
  );
  const viewport = useViewport(grid);
  const gesture = useTimelineGesture(viewport, grid);
  const { stopFollowing } = useTimelineActions();
  useFollow(viewport, grid);

  // Only a browser sends this, so React Native's typings lack it.
  function onWheel({
    nativeEvent,
  }: NativeSyntheticEvent<{ deltaY: number }>): void {
    stopFollowing();
    viewport.scrollY.set(
      limitScroll(grid, viewport.scrollY.get() + nativeEvent.deltaY),
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...{ onWheel }} style={styles.fill}>
        <Magnifier viewport={viewport} width={width} height={height}>
          <Pages viewport={viewport} grid={grid} />
          <Playhead viewport={viewport} grid={grid} />
        </Magnifier>
        <SpokenBlocks viewport={viewport} grid={grid} />
      </View>
    </GestureDetector>
  );
}

/** Scales its children about the pinched point, and clips them to the view. */
function Magnifier({
  viewport: { pinch, magnification, opacity },
  width,
  height,
  children,
}: PropsWithChildren<Size & { viewport: Viewport }>): ReactElement {
  const lens = useAnimatedStyle(() => {
    const scale = magnification.get();
    const { x, y } = pinch.get() ?? { x: 0, y: 0 };
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: (x - width / 2) * (1 - scale) },
        { translateY: (y - height / 2) * (1 - scale) },
        { scale },
      ],
    };
  });
  return (
    <View style={styles.clip}>
      <Animated.View style={[styles.fill, lens]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: -GUTTER_DP },
  fill: { flex: 1 },
  clip: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
