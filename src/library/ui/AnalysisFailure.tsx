import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import type { Project } from '../types';
import { useRetry } from './useRetry';

export function AnalysisFailure({
  project,
}: {
  project: Project;
}): ReactElement {
  const retry = useRetry(project);
  return (
    <Notice title="Analysis failed" message={project.failureReason ?? ''}>
      <Button kind="primary" label={retry.label} onPress={retry.start} />
    </Notice>
  );
}
