import { createContext, memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { sizes, spacing, useColors } from '../../theme/tokens';
import { speak } from '../../theory/spoken';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { selectStatus } from '../librarySlice';
import { prepareProject } from '../openProject';
import type { Project } from '../types';
import type { Prompt } from './ProjectPrompt';
import { badgeOf, detailsOf, retryHintOf } from './rowText';
import { SwipeToDelete } from './SwipeToDelete';

/** With less room than this beside it, the badge moves under the words. */
const MIN_WORDS_WIDTH_DP = 150;

export type RowActions = {
  onOpen: (project: Project) => void;
  onPrompt: (prompt: Prompt) => void;
};

/** Handed past the row's gesture, which then need not render when a search changes the project. */
export const RowProject = createContext<Project | null>(null);

type Props = RowActions & {
  position: number;
  swiped: boolean;
  onSwipe: (position: number, open: boolean) => void;
  /** Only the swiped row needs it. */
  onDelete?: () => void;
};

export const ProjectRow = memo(function Row({
  position,
  swiped,
  onSwipe,
  onDelete,
  ...actions
}: Props): ReactElement {
  return (
    <SwipeToDelete
      open={swiped}
      onOpenChange={open => onSwipe(position, open)}
      onDelete={onDelete}
    >
      <RowContent disabled={swiped} {...actions} />
    </SwipeToDelete>
  );
});

function RowContent({
  disabled,
  onOpen,
  onPrompt,
}: RowActions & { disabled: boolean }): ReactElement {
  const project = useContext(RowProject)!;
  const colors = useColors();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectStatus(state, project));
  const badge = useAppSelector(state =>
    badgeOf(status, state.library.progress.percent),
  );
  const details = detailsOf(project, new Date());
  const hint =
    status === 'failed' &&
    project.failureReason !== null &&
    retryHintOf(project.failureReason);

  return (
    <View style={[styles.row, { borderColor: colors.rule }]}>
      <Touchable
        aria-label={[project.name, speak(details), badge, hint]
          .filter(Boolean)
          .join(', ')}
        disabled={disabled}
        onTouchStart={() =>
          status === 'done' && dispatch(prepareProject(project.id))
        }
        onPress={() =>
          status === 'failed'
            ? onPrompt({ kind: 'retry', project })
            : onOpen(project)
        }
        style={styles.summary}
      >
        <View style={styles.words}>
          <Text variant="name" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="caption" tone="pencil">
            {details}
          </Text>
          {hint && (
            <Text variant="caption" numberOfLines={3}>
              {hint}
            </Text>
          )}
        </View>
        <Text
          variant="label"
          tone={status === 'done' ? 'pencil' : 'ink'}
          style={
            status !== 'done' && [styles.boxed, { borderColor: colors.ink }]
          }
        >
          {badge}
        </Text>
      </Touchable>
      <Button
        kind="bare"
        icon="more"
        label={`Options for ${project.name}`}
        disabled={disabled}
        onPress={() => onPrompt({ kind: 'options', project })}
        style={styles.options}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: sizes.hairline },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_WORDS_WIDTH_DP, gap: 2 },
  boxed: {
    borderWidth: sizes.hairline,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  options: {
    alignItems: 'flex-end',
    marginLeft: -spacing.sm,
    paddingRight: spacing.xs,
  },
});
