import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppSelector } from '../../app/hooks';
import { clamp } from '../../common/numbers';
import { formatTime } from '../../common/time';
import { sizes, spacing, useColors } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { adjustableTime } from '../adjustable';
import { useAtPosition, usePlayer } from '../playerContext';
import { useSize } from '../useSize';

const THUMB_DP = { width: 8, height: 16 };
const STEP_MS = 5000;

export function PositionSlider(): ReactElement {
  const durationMs = useAppSelector(({ player }) => player.durationMs);
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="figure">
        <Elapsed durationMs={durationMs} />
      </Text>
      <Track durationMs={durationMs} />
      <Text aria-hidden variant="figure" tone="pencil">
        {formatTime(durationMs)}
      </Text>
    </View>
  );
}

function useWholeSecondMs(): number {
  return useAtPosition(ms => Math.floor(ms / 1000) * 1000);
}

/** Padded to the duration's width, so that the track keeps its length. */
function Elapsed({ durationMs }: { durationMs: number }): string {
  return formatTime(useWholeSecondMs()).padEnd(
    formatTime(durationMs).length,
    '\u00A0',
  );
}

function Track({ durationMs }: { durationMs: number }): ReactElement {
  const colors = useColors();
  const { deck, positionMs, scrubMs } = usePlayer();
  const [size, measuring] = useSize();
  const travel = Math.max(1, (size?.width ?? 0) - THUMB_DP.width);

  const release = useCallback(
    (ms: number) => {
      deck.seek(ms);
      scrubMs.set(null);
    },
    [deck, scrubMs],
  );
  const scrub = ({ x }: { x: number }): void => {
    'worklet';
    scrubMs.set(clamp((x - THUMB_DP.width / 2) / travel, 0, 1) * durationMs);
  };
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: scrub,
    onUpdate: scrub,
    onFinalize: () => {
      'worklet';
      scheduleOnRN(release, scrubMs.get() ?? positionMs.get());
    },
  });

  const offset = useDerivedValue(() =>
    Math.round((positionMs.get() / durationMs) * travel),
  );
  const thumb = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const played = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() - travel }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...measuring} style={styles.track}>
        <View style={styles.drawing}>
          <View style={[styles.line, { backgroundColor: colors.rule }]} />
          <Animated.View
            style={[
              styles.played,
              { width: travel, backgroundColor: colors.ink },
              played,
            ]}
          />
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.ink }, thumb]}
          />
        </View>
        <SpokenPosition durationMs={durationMs} />
      </View>
    </GestureDetector>
  );
}

function SpokenPosition({ durationMs }: { durationMs: number }): ReactElement {
  const { deck } = usePlayer();
  const slider = adjustableTime(
    'Position',
    useWholeSecondMs(),
    durationMs,
    direction => deck.seek(deck.positionMs() + direction * STEP_MS),
  );
  return <View {...slider} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  track: { flex: 1, height: sizes.touchTarget },
  drawing: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  line: { height: sizes.hairline },
  played: { position: 'absolute', height: 2 },
  thumb: { position: 'absolute', ...THUMB_DP },
});
