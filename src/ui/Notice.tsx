import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

type Props = PropsWithChildren<{ title: string; message: string }>;

/** An empty, denied or failed state: what happened, then what to do next. */
export function Notice({ title, message, children }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="pencil">{message}</Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
