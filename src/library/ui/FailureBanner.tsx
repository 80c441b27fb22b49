import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { sizes, spacing, useColors } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Text, TightText } from '../../ui/Text';
import { failureDismissed } from '../librarySlice';

/**
 * Not a dialog: a save can fail while someone is playing along, and iOS would
 * drop a dialog that opened while a sheet was up.
 */
export function FailureBanner(): ReactElement | null {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.library.failure);
  const spoken = failure && `${failure.title}. ${failure.reason}`;

  useEffect(() => {
    if (spoken) {
      AccessibilityInfo.announceForAccessibility(spoken);
    }
  }, [spoken]);

  return (
    failure && (
      <SafeAreaView
        edges={['top', 'left', 'right']}
        style={[styles.banner, { backgroundColor: colors.ink }]}
      >
        <View style={styles.column}>
          <View role="alert" style={styles.words}>
            <TightText>
              <Text variant="caption" tone="paper" numberOfLines={2}>
                {failure.title}
              </Text>
              <Text variant="name" tone="paper" numberOfLines={7}>
                {failure.reason}
              </Text>
            </TightText>
          </View>
          <Button
            kind="primary"
            label="OK"
            onPress={() => dispatch(failureDismissed())}
            style={{ borderColor: colors.paper }}
          />
        </View>
      </SafeAreaView>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
  },
  column: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.column,
    minHeight: 2 * sizes.touchTarget,
    padding: spacing.md,
  },
  words: { flex: 1, gap: spacing.xs },
});
