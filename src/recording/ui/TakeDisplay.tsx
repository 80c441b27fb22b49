import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatTime } from '../../common/time';
import { sizes, spacing, typography, useColors } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import type { TakeState } from '../takeState';
import type { Meter } from '../useTake';
import { LevelMeter } from './LevelMeter';

const LIGHT_DP = 12;
/** `2:00:00` then just fits the narrowest phone. */
const TIME_SIZE_DP = 80;
const TIME_MAX_FONT_SCALE = 1.15;
const CLIPPING_LEVEL = 0.995;
const CLIPPING_HOLD_LEVELS = 20;

const PHASES = {
  ready: {
    label: 'Ready',
    hint: 'Put the phone near the instrument, and play to check the level.',
  },
  recording: {
    label: 'Recording',
    hint: 'Recording goes on when the screen is locked.',
  },
  paused: {
    label: 'Paused',
    hint: 'Resume to carry on, or Stop to find the chords.',
  },
  stopped: { label: 'Stopped', hint: '' },
};

export function TakeDisplay({
  state,
  meter,
}: {
  state: TakeState;
  meter: Meter;
}): ReactElement {
  const colors = useColors();
  const isRecording = state.phase === 'recording';
  const { label, hint } = PHASES[shownPhase(state)];
  const warning = warningFor(state, meter);
  const light = isRecording
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.pencil };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View>
        <View style={styles.status}>
          <View style={[styles.light, light]} />
          <Text
            role="status"
            aria-live="polite"
            variant="label"
            tone={isRecording ? 'ink' : 'pencil'}
          >
            {label}
          </Text>
        </View>
        <Text
          role="timer"
          variant="display"
          maxFontSizeMultiplier={TIME_MAX_FONT_SCALE}
          style={styles.time}
        >
          {formatTime(meter.elapsedMs)}
        </Text>
      </View>
      <LevelMeter levels={meter.levels} isRecording={isRecording} />
      <View aria-live="polite" style={styles.hint}>
        {warning ? (
          <Text role="alert">{warning}</Text>
        ) : (
          <Text tone="pencil">{hint}</Text>
        )}
      </View>
    </ScrollView>
  );
}

function shownPhase({ phase }: TakeState): keyof typeof PHASES {
  if (phase === 'asking' || phase === 'ready') {
    return 'ready';
  }
  return phase === 'recording' || phase === 'paused' ? phase : 'stopped';
}

function warningFor(state: TakeState, { levels }: Meter): string | undefined {
  if (state.phase !== 'ready' && state.phase !== 'recording') {
    return state.phase === 'paused' ? state.notice : undefined;
  }
  const isClipping = levels
    .slice(0, CLIPPING_HOLD_LEVELS)
    .some(level => level >= CLIPPING_LEVEL);
  return (
    state.notice ??
    (isClipping ? 'Too loud. Move the phone further away.' : undefined)
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  light: {
    width: LIGHT_DP,
    height: LIGHT_DP,
    borderRadius: LIGHT_DP / 2,
    borderWidth: sizes.hairline,
  },
  time: { fontSize: TIME_SIZE_DP },
  /** Two lines, so that nothing moves when the hint changes. */
  hint: { minHeight: 2 * typography.body.lineHeight },
});
