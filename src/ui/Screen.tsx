import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { sizes, spacing, useColors } from '../theme/tokens';

/** A page of one column, clear of the system bars and centred on wide screens. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: colors.paper }]}>
      <View style={styles.column}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.sm,
  },
});
