import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useColors } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  label: string;
  detail?: string;
  destructive?: boolean;
  /** Drawn at the end of the row, in place of the chevron. */
  trailing?: ReactNode;
};

export function MenuRow({
  label,
  detail,
  destructive,
  trailing = <Icon name="next" tone="pencil" />,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const tone = destructive ? 'accent' : 'ink';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      {...rest}
      style={[styles.row, { borderColor: colors.rule }]}
    >
      <View style={styles.words}>
        <Text tone={rest.disabled ? 'ghost' : tone}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="pencil">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.hairline,
  },
  words: { flex: 1 },
});
