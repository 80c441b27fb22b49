import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useColors, type Colors } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Look = {
  content: keyof Colors;
  border?: keyof Colors;
  fill?: keyof Colors;
};

const LOOKS = {
  primary: { content: 'paper', border: 'ink', fill: 'ink' },
  outline: { content: 'ink', border: 'ink' },
  quiet: { content: 'ink', border: 'rule' },
  bare: { content: 'ink' },
  destructive: { content: 'paper', border: 'accent', fill: 'accent' },
} satisfies Record<string, Look>;

type Props = Omit<TouchableProps, 'children'> & {
  /** Only spoken when there is an icon. */
  label: string;
  icon?: IconName;
  kind?: keyof typeof LOOKS;
  /** Makes the button a switch, underlined while on. */
  on?: boolean;
};

export function Button({
  label,
  icon,
  kind = 'outline',
  on,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const enabled: Look = LOOKS[on ? 'outline' : kind];
  const { content, border, fill }: Look = rest.disabled
    ? { content: 'ghost', border: enabled.border && 'rule' }
    : enabled;
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      aria-label={label}
      {...rest}
      style={[
        !icon && styles.padded,
        border && [styles.bordered, { borderColor: colors[border] }],
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {icon ? (
        <Icon name={icon} tone={content} />
      ) : (
        <Text variant="control" tone={content} style={styles.label}>
          {label}
        </Text>
      )}
      {on && (
        <View
          style={[styles.underline, { backgroundColor: colors[content] }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.md },
  bordered: { borderWidth: sizes.hairline },
  label: { textAlign: 'center' },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2 },
});
