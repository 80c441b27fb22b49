import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useColors } from '../theme/tokens';
import { Text } from '../ui/Text';

export function AboutSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.section, { borderColor: colors.rule }]}>
      <Text role="heading" variant="label" tone="pencil">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderTopWidth: sizes.hairline,
  },
});
