import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useColors } from '../../theme/tokens';
import { usePlayer } from '../playerContext';
import { BLOCK_DP, OVERHANG_DP, ROW_DP, rowAt, STRIP_DP, xInRow } from './grid';
import type { Viewport } from './useViewport';

const WIDTH_DP = 2;

/** A view above the canvas, so that playing redraws no rows. */
export function Playhead({ grid, scrollY }: Viewport): ReactElement {
  const { accent } = useColors();
  const { positionMs } = usePlayer();
  const place = useAnimatedStyle(() => {
    const row = rowAt(grid, positionMs.get());
    return {
      transform: [
        { translateX: xInRow(grid, row, positionMs.get()) },
        { translateY: row * ROW_DP - scrollY.get() },
      ],
    };
  });
  return (
    <Animated.View style={[styles.line, { backgroundColor: accent }, place]} />
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -WIDTH_DP / 2,
    top: STRIP_DP - OVERHANG_DP,
    width: WIDTH_DP,
    height: BLOCK_DP + 2 * OVERHANG_DP,
  },
});
