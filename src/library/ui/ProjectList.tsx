import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { FlatList, View } from 'react-native';
import { useAppSelector } from '../../app/hooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { selectIsImporting, selectMatches } from '../librarySlice';
import type { Project } from '../types';
import { ImportingRow } from './ImportingRow';
import { ProjectRow, RowProject, type RowActions } from './ProjectRow';

/** Rows are kept mounted for this many screens, the visible one included. */
const WINDOW_SCREENS = 2;
const ROWS_PER_BATCH = 8;

type Props = RowActions & { query: string; onClearQuery: () => void };

export function ProjectList({
  query,
  onClearQuery,
  ...actions
}: Props): ReactElement {
  const matches = useAppSelector(state => selectMatches(state, query));
  const isEmpty = useAppSelector(state => state.library.listings.length === 0);
  const importing = useAppSelector(selectIsImporting);
  const [swipedAt, setSwipedAt] = useState<number | null>(null);
  const onSwipe = useCallback((position: number, open: boolean) => {
    setSwipedAt(
      open ? position : current => (current === position ? null : current),
    );
  }, []);
  useEffect(() => setSwipedAt(null), [query, matches.length]);

  function confirmDelete(project: Project): void {
    setSwipedAt(null);
    actions.onPrompt({ kind: 'delete', project });
  }

  const list = useRef<FlatList<Project>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, importing]);

  if (isEmpty && !importing) {
    return (
      <Notice
        title="No songs yet"
        message="Import an MP3, M4A, WAV or AIFF file, or record someone playing. The chords are found on this device, and nothing is uploaded."
      />
    );
  }
  if (matches.length === 0 && !importing) {
    // Kept at the top, clear of the keyboard.
    return (
      <View>
        <Notice
          title="No matches"
          message={`No song has “${query.trim()}” in its name.`}
        >
          <Button kind="quiet" label="Clear search" onPress={onClearQuery} />
        </Notice>
      </View>
    );
  }
  return (
    <FlatList
      ref={list}
      data={matches}
      extraData={swipedAt}
      // Keyed by position, so a search refills the mounted rows instead of mounting others.
      keyExtractor={(_, position) => String(position)}
      renderItem={({ item, index }) => (
        <RowProject value={item}>
          <ProjectRow
            position={index}
            swiped={index === swipedAt}
            onSwipe={onSwipe}
            onDelete={
              index === swipedAt ? () => confirmDelete(item) : undefined
            }
            {...actions}
          />
        </RowProject>
      )}
      ListHeaderComponent={importing ? ImportingRow : null}
      windowSize={WINDOW_SCREENS}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
