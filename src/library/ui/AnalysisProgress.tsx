import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import type { AnalysisStage } from '../../analysis/analyzeAudio';
import { useAppSelector } from '../../app/hooks';
import { MOTION_MS, spacing, useColors } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import {
  selectProgress,
  selectProject,
  type ProjectStatus,
} from '../librarySlice';

const STAGE_NUMBERS: Record<AnalysisStage, number> = {
  Decoding: 1,
  Chords: 2,
  'Key and tempo': 3,
};

export function AnalysisProgress({
  status,
}: {
  status?: ProjectStatus;
}): ReactElement {
  const colors = useColors();
  const { stage, percent } = useAppSelector(state =>
    selectProgress(state, status),
  );
  const running = useAppSelector(state =>
    selectProject(state, state.library.queue[0]),
  );
  const ahead = status === 'waiting' && running;
  const filled = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(percent / 100, { duration: MOTION_MS }) }],
  }));

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="display" maxFontSizeMultiplier={1} style={styles.percent}>
        {`${percent}%`}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label="Analysis"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={{ backgroundColor: colors.rule }}
      >
        <Animated.View
          style={[styles.fill, { backgroundColor: colors.ink }, filled]}
        />
      </View>
      <View style={styles.stage}>
        <Text variant="title" aria-live="polite">
          {ahead ? 'Waiting' : stage}
        </Text>
        {!ahead && (
          <Text variant="label" tone="pencil">
            {`Step ${STAGE_NUMBERS[stage]} of 3`}
          </Text>
        )}
      </View>
      <Text tone="pencil">
        {ahead
          ? `Songs take turns, and “${ahead.name}” is still going.`
          : 'This carries on if you go back to your library.'}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  percent: { fontSize: 72 },
  fill: { height: 2, transformOrigin: 'left' },
  stage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
