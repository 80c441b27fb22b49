import type { ReactElement } from 'react';
import { useAppDispatch } from '../../app/hooks';
import { Dialog } from '../../ui/Dialog';
import { MenuRow } from '../../ui/MenuRow';
import { Sheet } from '../../ui/Sheet';
import { deleteProject } from '../deleteProject';
import type { Project } from '../types';
import { RenameDialog } from './RenameDialog';
import { useRetry } from './useRetry';

export type Prompt = {
  kind: 'options' | 'rename' | 'delete' | 'retry';
  project: Project;
};

const WHAT_DELETING_COSTS = {
  import: 'and its chords will be removed. Your original file is not touched.',
  recording:
    'and its chords will be removed. This is the only copy of the recording.',
};

type Props = {
  prompt: Prompt;
  onChange: (prompt: Prompt | null) => void;
  onRetrying: (projectId: string) => void;
};

/** The menu and dialogs that a Library row opens. */
export function ProjectPrompt({
  prompt: { kind, project },
  onChange,
  onRetrying,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const retry = useRetry(project);
  const close = (): void => onChange(null);

  function confirmDelete(): void {
    void dispatch(deleteProject(project));
    close();
  }

  // The dialog stays up meanwhile: iOS would dismiss a file picker along with it.
  async function confirmRetry(): Promise<void> {
    const started = await retry.start();
    close();
    if (started) {
      onRetrying(project.id);
    }
  }

  switch (kind) {
    case 'options':
      return (
        <Sheet title={project.name} onClose={close}>
          <MenuRow
            label="Rename"
            onPress={() => onChange({ kind: 'rename', project })}
          />
          <MenuRow
            destructive
            label="Delete"
            onPress={() => onChange({ kind: 'delete', project })}
          />
        </Sheet>
      );
    case 'rename':
      return <RenameDialog project={project} onClose={close} />;
    case 'delete':
      return (
        <Dialog
          title="Delete this song?"
          message={`“${project.name}” ${WHAT_DELETING_COSTS[project.sourceType]}`}
          action={{
            label: 'Delete',
            destructive: true,
            onPress: confirmDelete,
          }}
          onClose={close}
        />
      );
    case 'retry':
      return (
        <Dialog
          title="Analysis failed"
          message={project.failureReason ?? undefined}
          action={{ label: retry.label, onPress: confirmRetry }}
          onClose={close}
        />
      );
  }
}
