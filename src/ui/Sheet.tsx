import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useColors } from '../theme/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text, TightText } from './Text';

const TALL_SHARE = 0.72;
const TALL_MIN_DP = 540;

type Props = PropsWithChildren<{
  title: string;
  /** Drawn in place of the title, which is then only spoken. */
  heading?: ReactNode;
  /** Stays put above the scrolling content, as tabs do. */
  pinned?: ReactNode;
  /** Stays put below it. */
  footer?: ReactNode;
  /** When this changes, the content starts again from the top. */
  page?: string;
  /** Holds one height whatever the content, so that tabs do not jump. */
  tall?: boolean;
  onClose: () => void;
}>;

/** The room across a sheet, inside its margins. */
export function useSheetContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    Math.min(width - left - right, sizes.column) -
    2 * (spacing.md + sizes.hairline)
  );
}

export function Sheet({
  title,
  heading,
  pinned,
  footer,
  page,
  tall,
  onClose,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[
        styles.bottom,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.paper,
            borderColor: colors.rule,
            marginTop: insets.top + spacing.md,
            paddingBottom: insets.bottom,
          },
          tall && { height: Math.max(TALL_MIN_DP, height * TALL_SHARE) },
        ]}
      >
        <TightText>
          <View style={styles.header}>
            <View style={styles.heading}>
              {heading ?? (
                <Text role="heading" variant="title" numberOfLines={2}>
                  {title}
                </Text>
              )}
            </View>
            <Button kind="bare" label="Close" onPress={onClose} />
          </View>
          <View style={styles.inset}>{pinned}</View>
        </TightText>
        <ScrollView
          key={page}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.end}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.end, styles.footer]}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderWidth: sizes.hairline,
    borderBottomWidth: 0,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  heading: { flex: 1 },
  end: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.sm },
  inset: { paddingHorizontal: spacing.md },
});
