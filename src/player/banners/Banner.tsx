import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useColors } from '../../theme/tokens';
import { speak } from '../../theory/spoken';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

type Props = PropsWithChildren<{
  label: string;
  title: string;
  detail: string;
}>;

export function Banner({
  label,
  title,
  detail,
  children,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      role="region"
      aria-label={label}
      style={[styles.banner, { borderColor: colors.ink }]}
    >
      <View style={styles.words}>
        <Text>{title}</Text>
        <Text variant="caption" tone="pencil" aria-label={speak(detail)}>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function BannerButton(
  props: Omit<ComponentProps<typeof Button>, 'style'>,
): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: sizes.hairline,
  },
  words: { flex: 1 },
  button: { paddingHorizontal: spacing.sm },
});
