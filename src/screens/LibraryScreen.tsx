import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ScreenProps } from '../app/routes';
import type { Project } from '../library/types';
import { ImportButton } from '../library/ui/ImportButton';
import { LibraryHeader } from '../library/ui/LibraryHeader';
import { ProjectList } from '../library/ui/ProjectList';
import { ProjectPrompt, type Prompt } from '../library/ui/ProjectPrompt';
import { spacing } from '../theme/tokens';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Screen } from '../ui/Screen';

/** On a phone held sideways the list gets the whole height, beside the rest. */
const SIDEWAYS_MAX_HEIGHT_DP = 500;
const SIDEWAYS_MIN_WIDTH_DP = 560;
const SIDEBAR_WIDTH_DP = 248;

export function LibraryScreen({
  navigation,
}: ScreenProps<'Library'>): ReactElement {
  const { width, height } = useWindowDimensions();
  const sideways =
    height <= SIDEWAYS_MAX_HEIGHT_DP && width >= SIDEWAYS_MIN_WIDTH_DP;
  const [query, setQuery] = useState('');
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  const open = useCallback(
    ({ id, analysisState }: Project) => {
      Keyboard.dismiss();
      navigation.navigate(analysisState === 'done' ? 'Player' : 'Analysis', {
        projectId: id,
      });
    },
    [navigation],
  );

  const buttons = (
    <ButtonRow>
      <ImportButton kind="primary" />
      <Button label="Record" onPress={() => navigation.navigate('Record')} />
    </ButtonRow>
  );

  return (
    <Screen>
      <View style={[styles.page, sideways && styles.sideways]}>
        <View style={sideways && styles.sidebar}>
          <LibraryHeader
            query={query}
            onQueryChange={setQuery}
            onAbout={() => navigation.navigate('About')}
          />
          {sideways && buttons}
        </View>
        <View style={styles.list}>
          <ProjectList
            query={query}
            onClearQuery={() => setQuery('')}
            onOpen={open}
            onPrompt={setPrompt}
          />
        </View>
        {!sideways && buttons}
      </View>
      {prompt && (
        <ProjectPrompt
          prompt={prompt}
          onChange={setPrompt}
          onRetrying={projectId =>
            navigation.navigate('Analysis', { projectId })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    rowGap: spacing.md,
    columnGap: spacing.lg,
    paddingTop: spacing.sm,
  },
  sideways: { flexDirection: 'row' },
  sidebar: { width: SIDEBAR_WIDTH_DP, justifyContent: 'space-between' },
  list: { flex: 1 },
});
