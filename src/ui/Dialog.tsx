import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { sizes, spacing, useColors } from '../theme/tokens';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { Text } from './Text';

const MAX_WIDTH_DP = 440;

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  /** Without one, the dialog is a notice with an OK button. */
  action?: { label: string; destructive?: boolean; onPress: () => void };
  closeLabel?: string;
  onClose: () => void;
}>;

export function Dialog({
  title,
  message,
  action,
  closeLabel = action ? 'Cancel' : 'OK',
  onClose,
  children,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Overlay label={title} onClose={onClose} style={styles.centred}>
      <SafeAreaView style={styles.margin}>
        <View
          style={[
            styles.card,
            { backgroundColor: colors.paper, borderColor: colors.ink },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text>{message}</Text>}
            {children}
            <ButtonRow>
              <Button label={closeLabel} onPress={onClose} />
              {action && (
                <Button
                  label={action.label}
                  kind={action.destructive ? 'destructive' : 'primary'}
                  onPress={action.onPress}
                />
              )}
            </ButtonRow>
          </ScrollView>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  margin: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH_DP,
    padding: spacing.md,
  },
  card: { flexShrink: 1, borderWidth: sizes.hairline },
  content: { padding: spacing.lg, gap: spacing.md },
});
