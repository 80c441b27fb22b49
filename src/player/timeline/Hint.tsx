import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import type { RootState } from '../../app/store';
import { sizes, spacing, useColors } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { pauseHintChanged } from '../playerSlice';

const PAUSE_HINT = 'Pause to see shapes';
const PAUSE_HINT_MS = 4000;

function selectHint({ player }: RootState): string | null {
  if (player.pauseHintShown) {
    return PAUSE_HINT;
  }
  if (player.loopPicking) {
    return player.loopPicking.first
      ? 'Now tap the last chord'
      : 'Tap the first chord';
  }
  return player.status === 'counting' ? 'Counting in' : null;
}

/** Floats over the last row, so that nothing moves to make room for it. */
export function Hint(): ReactElement | null {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const hint = useAppSelector(selectHint);

  useEffect(() => {
    if (hint !== null) {
      AccessibilityInfo.announceForAccessibility(hint);
    }
    if (hint === PAUSE_HINT) {
      const timer = setTimeout(
        () => dispatch(pauseHintChanged(false)),
        PAUSE_HINT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, hint]);

  return hint === null ? null : (
    <View
      style={[
        styles.hint,
        { backgroundColor: colors.ink, borderColor: colors.paper },
      ]}
    >
      <Text variant="control" tone="paper">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: sizes.hairline,
    pointerEvents: 'none',
  },
});
