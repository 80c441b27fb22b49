import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

/** Lines the icons, not their touch targets, up with the page's margin. */
const ICON_OVERHANG_DP = 12;

type Props = {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  onBack: () => void;
};

export function ScreenHeader({
  title,
  subtitle,
  trailing,
  onBack,
}: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Button kind="bare" icon="back" label="Back" onPress={onBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="name" numberOfLines={1}>
          {title}
        </Text>
        {subtitle}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -ICON_OVERHANG_DP,
  },
  titles: { flex: 1 },
});
