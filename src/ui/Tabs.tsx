import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, useColors } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Tab extends string> = {
  tabs: readonly Tab[];
  selected: Tab;
  onSelect: (tab: Tab) => void;
};

export function Tabs<Tab extends string>({
  tabs,
  selected,
  onSelect,
}: Props<Tab>): ReactElement {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.list, { borderColor: colors.rule }]}>
      {tabs.map(tab => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selected}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selected && { borderColor: colors.ink }]}
        >
          <Text variant="control" tone={tab === selected ? 'ink' : 'pencil'}>
            {tab}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', borderBottomWidth: sizes.hairline },
  tab: {
    flexGrow: 1,
    marginBottom: -sizes.hairline,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
