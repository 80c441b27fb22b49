import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../app/hooks';
import type { ScreenProps } from '../app/routes';
import {
  analysisDequeued,
  analysisQueued,
  selectProject,
  selectStatus,
} from '../library/librarySlice';
import { AnalysisFailure } from '../library/ui/AnalysisFailure';
import { AnalysisProgress } from '../library/ui/AnalysisProgress';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Opening it queues the project. Going back leaves the job running. */
export function AnalysisScreen({
  navigation,
  route,
}: ScreenProps<'Analysis'>): ReactElement {
  const { projectId } = route.params;
  const dispatch = useAppDispatch();
  const project = useAppSelector(state => selectProject(state, projectId));
  const status = useAppSelector(
    state => project && selectStatus(state, project),
  );

  useLayoutEffect(() => {
    dispatch(analysisQueued(projectId));
  }, [dispatch, projectId]);

  useEffect(() => {
    if (status === 'done' && navigation.isFocused()) {
      navigation.replace('Player', { projectId });
    }
  }, [navigation, projectId, status]);

  function cancel(): void {
    dispatch(analysisDequeued(projectId));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={project?.name ?? ''} onBack={navigation.goBack} />
      {project && status === 'failed' ? (
        <AnalysisFailure project={project} />
      ) : (
        <>
          <AnalysisProgress status={status} />
          <Button label="Cancel" onPress={cancel} />
        </>
      )}
    </Screen>
  );
}
