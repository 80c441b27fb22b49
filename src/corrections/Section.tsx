import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Text } from '../ui/Text';

const MIN_SECTION_WIDTH_DP = 286;

/** Stacks sections, or sets them side by side where a sheet is wide and low. */
export function Sections({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.sections}>{children}</View>;
}

export function Section({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" tone="pencil">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.md,
  },
  section: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_SECTION_WIDTH_DP,
    gap: spacing.sm,
  },
});
