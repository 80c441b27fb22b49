import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Size } from '../../ui/size';
import { useSize } from '../useSize';
import { Follower } from './Follower';
import { useTimelineGesture } from './gestures';
import { GUTTER_DP, limitScroll } from './grid';
import { Hint } from './Hint';
import { Pages } from './Pages';
import { Playhead } from './Playhead';
import { SpokenBlocks } from './SpokenBlocks';
import { useTimelineActions } from './useTimelineActions';
import { useViewport, type Viewport } from './useViewport';

export function Timeline(): ReactElement {
  const [size, measuring] = useSize();
  return (
    <View {...measuring} style={styles.room}>
      {size && <WrappedRows {...size} />}
      <Hint />
    </View>
  );
}

function WrappedRows(size: Size): ReactElement {
  return <Rows {...useViewport(size)} />;
}

const Rows = memo(function MovableRows(viewport: Viewport): ReactElement {
  const { grid, scrollY } = viewport;
  const gesture = useTimelineGesture(viewport);
  const { stopFollowing } = useTimelineActions();

  // Only a browser sends this, so React Native's typings lack it.
  function onWheel({
    nativeEvent,
  }: NativeSyntheticEvent<{ deltaY: number }>): void {
    stopFollowing();
    scrollY.set(limitScroll(grid, scrollY.get() + nativeEvent.deltaY));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...{ onWheel }} style={styles.fill}>
        <Magnifier {...viewport}>
          <Pages {...viewport} />
          <Playhead {...viewport} />
        </Magnifier>
        <SpokenBlocks key={grid.rowMs} {...viewport} />
        <Follower {...viewport} />
      </View>
    </GestureDetector>
  );
});

/** Scales its children about the pinched point, and clips them to the view. */
function Magnifier({
  grid,
  pinch,
  magnification,
  opacity,
  children,
}: PropsWithChildren<Viewport>): ReactElement {
  const lens = useAnimatedStyle(() => {
    const scale = magnification.get();
    const { x, y } = pinch.get() ?? { x: 0, y: 0 };
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: (x - GUTTER_DP - grid.width / 2) * (1 - scale) },
        { translateY: (y - grid.height / 2) * (1 - scale) },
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
