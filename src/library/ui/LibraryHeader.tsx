import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { MAX_NAME_LENGTH } from '../names';

type Props = {
  query: string;
  onQueryChange: (query: string) => void;
  onAbout: () => void;
};

export function LibraryHeader({
  query,
  onQueryChange,
  onAbout,
}: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.top}>
        <View style={styles.titles}>
          <Text variant="label" tone="pencil">
            Chord Finder
          </Text>
          <Text role="heading" variant="display">
            Library
          </Text>
        </View>
        <Button
          kind="bare"
          label="About"
          onPress={onAbout}
          style={styles.about}
        />
      </View>
      <TextField
        label="Search songs"
        value={query}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        clearButtonMode="always"
        returnKeyType="search"
        onChangeText={onQueryChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  top: { flexDirection: 'row', alignItems: 'flex-end' },
  titles: { flex: 1, gap: spacing.sm },
  about: { paddingRight: 0, paddingTop: spacing.sm },
});
