/** One gesture and one animated style a row. ReanimatedSwipeable has several of each, and every search would mount them. */
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../common/numbers';
import { MOTION_MS, useColors } from '../../theme/tokens';
import { Button } from '../../ui/Button';

const BUTTON_WIDTH_DP = 96;
const SLOP_DP = 12;
/** A flick counts as far as it would carry the row in this time. */
const FLICK_SECONDS = 0.1;
const TIMING = { duration: MOTION_MS };

type Props = PropsWithChildren<{
  /** True from the start of a swipe until the row is back in place. */
  open: boolean;
  onOpenChange: (open: boolean) => void;
  onDelete?: () => void;
}>;

export function SwipeToDelete({
  open,
  onOpenChange,
  onDelete,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const pan = usePanGesture({
    activeOffsetX: [-SLOP_DP, SLOP_DP],
    failOffsetY: [-SLOP_DP, SLOP_DP],
    onActivate: () => {
      'worklet';
      scheduleOnRN(onOpenChange, true);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      offset.set(clamp(offset.get() + changeX, -BUTTON_WIDTH_DP, 0));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const staysOpen =
        offset.get() + velocityX * FLICK_SECONDS < -BUTTON_WIDTH_DP / 2;
      offset.set(
        withTiming(staysOpen ? -BUTTON_WIDTH_DP : 0, TIMING, finished => {
          if (finished && !staysOpen) {
            scheduleOnRN(onOpenChange, false);
          }
        }),
      );
    },
  });

  useEffect(
    () => (open ? () => offset.set(withTiming(0, TIMING)) : undefined),
    [offset, open],
  );

  return (
    <View style={styles.track}>
      {open && (
        <Button
          kind="destructive"
          label="Delete"
          onPress={onDelete}
          style={styles.button}
        />
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.paper }, slide]}>
          {children}
          {open && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onOpenChange(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: BUTTON_WIDTH_DP,
    paddingHorizontal: 0,
  },
});
