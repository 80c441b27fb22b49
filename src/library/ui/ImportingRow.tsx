import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { sizes, spacing, useColors } from '../../theme/tokens';
import { Text } from '../../ui/Text';

export function ImportingRow(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, { borderColor: colors.rule }]}>
      <Text tone="pencil" style={styles.words}>
        Copying and checking your file…
      </Text>
      <ActivityIndicator aria-hidden color={colors.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.lg,
    borderTopWidth: sizes.hairline,
  },
  words: { flex: 1 },
});
